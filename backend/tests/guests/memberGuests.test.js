import assert from 'node:assert/strict';
import { test } from 'node:test';
import { listMails } from '../helpers/accounts.js';
import { createTestEmail } from '../helpers/emails.js';
import {
  createProjectMeeting,
  deleteTestMeeting,
  getTestMeeting,
  updateTestMeeting,
} from '../helpers/meetings.js';
import { createTestPanel } from '../helpers/members.js';
import { readBody } from '../helpers/records.js';
import { waitForJobs } from '../helpers/testServer.js';

/** Returns `[subject, method]` for each mail. `method` is undefined without a calendar part. */
async function listCalendarMethods(recipient) {
  return (await listMails(recipient)).map(({ subject, icalEvent }) => [subject, icalEvent?.method]);
}

test("a team member cannot tell a participant's address from a stranger's", async () => {
  const panel = await createTestPanel();
  const { team, client } = panel;
  const guestEmails = [client.email, createTestEmail()];

  const meeting = await createProjectMeeting(
    { ...panel, admin: team },
    { participantIds: [client.id], guestEmails },
  );
  await waitForJobs();

  const expectedGuests = guestEmails.map((email) => ({ email, mailStatus: 'sent' }));
  assert.deepEqual((await getTestMeeting(team, meeting)).guests, expectedGuests);
});

test("a member's address gets each guest mail without a calendar part", async () => {
  const panel = await createTestPanel();
  const { admin, client } = panel;

  const meeting = await createProjectMeeting(panel, { participantIds: [], guestEmails: [client.email] });
  await waitForJobs();
  await updateTestMeeting(admin, meeting, { notes: 'Bring the logo' });
  await waitForJobs();
  await deleteTestMeeting(admin, meeting);

  assert.deepEqual(await listCalendarMethods(client), [
    ['Invitation: Design review', undefined],
    ['Updated: Design review', undefined],
    ['Cancelled: Design review', undefined],
  ]);
});

test('a guest who becomes a participant as a successor gets no calendar part before or after', async () => {
  const panel = await createTestPanel();
  const { admin, team } = panel;
  const meeting = await createProjectMeeting(
    { ...panel, admin: team },
    { participantIds: [], guestEmails: [admin.email] },
  );
  await waitForJobs();

  await readBody(admin.delete(`/members/${team.id}`).query({ successorId: admin.id }));
  const { participantIds } = await updateTestMeeting(admin, meeting, { notes: 'Bring the logo' });

  assert.deepEqual(participantIds, [admin.id]);
  assert.deepEqual(await listCalendarMethods(admin), [
    ['Invitation: Design review', undefined],
    ['Updated: Design review', undefined],
  ]);
});

test("another panel's member gets the calendar part", async () => {
  const { client } = await createTestPanel();

  await createProjectMeeting(await createTestPanel(), { guestEmails: [client.email] });

  assert.deepEqual(await listCalendarMethods(client), [['Invitation: Design review', 'REQUEST']]);
});
