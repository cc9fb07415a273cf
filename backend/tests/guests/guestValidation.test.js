import assert from 'node:assert/strict';
import { test } from 'node:test';
import { range } from 'es-toolkit';
import { createTestEmail } from '../helpers/emails.js';
import { createProjectMeeting, createTestSeries, postMeeting } from '../helpers/meetings.js';
import { createTestPanel } from '../helpers/members.js';

test('guestEmails is normalized and deduplicated', async () => {
  const meeting = await createProjectMeeting(await createTestPanel(), {
    guestEmails: [' Ewa@Example.com', 'Ewa <ewa@example.com>'],
  });

  assert.deepEqual(meeting.guestEmails, ['ewa@example.com']);
});

for (const [expectedCode, fields] of [
  ['invalid_email', { guestEmails: ['ewa@example.com\r\nBcc: jan@example.com'] }],
  ['invalid', { guestEmails: [7] }],
  ['too_many', { guestEmails: range(11).map(createTestEmail) }],
  [
    'guests_in_series',
    { guestEmails: ['ewa@example.com'], recurrence: { frequency: 'daily', occurrenceCount: 2 } },
  ],
]) {
  test(`guestEmails is rejected with ${expectedCode}`, async () => {
    const { admin } = await createTestPanel();

    const { body } = await postMeeting(admin, fields);

    assert.equal(body.fields.guestEmails.code, expectedCode);
  });
}

test('guestEmails is rejected with scope=following', async () => {
  const panel = await createTestPanel();
  const [meeting] = await createTestSeries(panel);

  const { body } = await panel.admin
    .patch(`/meetings/${meeting.id}?scope=following`)
    .send({ guestEmails: [createTestEmail()] });

  assert.equal(body.fields.guestEmails.code, 'guests_in_series');
});
