import assert from 'node:assert/strict';
import { test } from 'node:test';
import { listMeetingNotifications } from '../helpers/meetings.js';
import {
  createPanelWithProposal,
  deleteProposal,
  listProposals,
  PAST_TIME,
  postAcceptance,
  setStartTimes,
} from '../helpers/proposals.js';
import { readBody, updateTestProject } from '../helpers/records.js';

test('a repeated decline notifies the proposer once', async () => {
  const { team, client, proposal } = await createPanelWithProposal();

  await readBody(deleteProposal(team, proposal));
  await readBody(deleteProposal(team, proposal));

  const notifications = await listMeetingNotifications(client, 'proposal_declined');
  assert.deepEqual(
    notifications.map(({ targetId }) => targetId),
    [proposal.id],
  );
});

test('a booked proposal cannot be withdrawn', async () => {
  const { team, client, proposal } = await createPanelWithProposal();
  await readBody(postAcceptance(team, proposal));

  const { status, body } = await deleteProposal(client, proposal);

  assert.deepEqual([status, body.reason], [409, 'accepted']);
});

const ENDINGS = [
  ['a decline', 'declined', ({ team, proposal }) => deleteProposal(team, proposal)],
  ['a withdrawal', 'withdrawn', ({ client, proposal }) => deleteProposal(client, proposal)],
  ['its last time', 'expired', ({ proposal }) => setStartTimes(proposal, [PAST_TIME])],
  [
    "the proposer's removal from the panel",
    'obsolete',
    ({ admin, client }) => admin.delete(`/members/${client.id}`),
  ],
  ["the proposer's departure", 'obsolete', ({ client }) => client.delete('/me/membership')],
  [
    "the proposer's removal from the project",
    'obsolete',
    ({ admin, project }) => updateTestProject(admin, project, { clientIds: [] }),
  ],
  [
    'an archival and a restore',
    'obsolete',
    async ({ admin, project }) => {
      await updateTestProject(admin, project, { archived: true });
      await updateTestProject(admin, project, { archived: false });
    },
  ],
];

for (const [cause, expectedStatus, endProposal] of ENDINGS) {
  test(`is ${expectedStatus} after ${cause}`, async () => {
    const panel = await createPanelWithProposal();

    await endProposal(panel);

    const { status, body } = await postAcceptance(panel.admin, panel.proposal);
    assert.deepEqual([status, body.reason, await listProposals(panel.admin)], [409, expectedStatus, []]);
  });
}
