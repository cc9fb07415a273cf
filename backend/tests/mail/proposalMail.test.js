import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createTestPanel } from '../helpers/members.js';
import { listMailsAfter } from '../helpers/notifications.js';
import { createTestProposal, postAcceptance } from '../helpers/proposals.js';
import { readBody } from '../helpers/records.js';

test('mails an unread request with its times and a link to it', async () => {
  const panel = await createTestPanel();
  const proposal = await createTestProposal(panel);

  const [{ subject, text }] = await listMailsAfter(15, panel.admin);

  assert.equal(subject, 'Anna asked for a call in Website: Spring campaign');
  assert.match(text, new RegExp(`10 January, 09:00.*11 January, 13:30.*#proposal.*${proposal.id}`, 's'));
});

test('mails the booking, and no longer the request', async () => {
  const panel = await createTestPanel();
  await readBody(postAcceptance(panel.team, await createTestProposal(panel)));

  const mails = [...(await listMailsAfter(15, panel.admin)), ...(await listMailsAfter(15, panel.client))];

  assert.deepEqual(
    mails.map(({ subject }) => subject),
    ['Marek booked your call: Spring campaign'],
  );
});
