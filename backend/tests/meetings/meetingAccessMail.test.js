import assert from 'node:assert/strict';
import { test } from 'node:test';
import { up as runMigration } from '../../migrations/032_inaccessible_participants.js';
import { db } from '../../src/config/database.js';
import { prepareMeetingAccessMail } from '../../src/services/meetingAccess.service.js';
import { deleteAccount, listMails } from '../helpers/accounts.js';
import { buildInterval, createProjectMeeting, getTestMeeting } from '../helpers/meetings.js';
import { createPanelWithMeetings } from '../helpers/meetingScenario.js';
import { createTestPanel } from '../helpers/members.js';
import { readBody, updateTestProject } from '../helpers/records.js';

function deletePanel({ admin }) {
  return readBody(deleteAccount(admin, { confirmName: 'Studio' }));
}

function removeFromPanel({ admin, client }) {
  return readBody(admin.delete(`/members/${client.id}`));
}

function removeFromProject({ admin, project }) {
  return updateTestProject(admin, project, { clientIds: [] });
}

function clearProjectIds({ admin, client }) {
  return readBody(admin.patch(`/members/${client.id}`).send({ projectIds: [] }));
}

for (const revokeAccess of [deletePanel, removeFromPanel, removeFromProject, clearProjectIds]) {
  test(`${revokeAccess.name} mails a client the titles and times of their upcoming meetings`, async () => {
    const panel = await createPanelWithMeetings();

    await revokeAccess(panel);

    const [mail, ...otherMails] = await listMails(panel.client);
    assert.deepEqual([mail?.subject, otherMails], ['You no longer take part in 5 upcoming meetings', []]);
    assert.ok(mail.text.includes('Design review (4 meetings from Monday, 9 January, 09:00 UTC)'));
    assert.ok(mail.text.includes('Launch (Tuesday, 10 January, 12:00 UTC)'));
    assert.doesNotMatch(mail.text, /Budget|Room 2|Pricing|Kickoff|Website/);
  });
}

test("does not repeat the cancellation of an archived project's meetings", async () => {
  const panel = await createPanelWithMeetings();
  await updateTestProject(panel.admin, panel.project, { archived: true });
  const previousMails = await listMails(panel.client);

  await deletePanel(panel);

  assert.deepEqual(await listMails(panel.client), previousMails);
});

for (const settingName of ['meetings', 'emailDigest']) {
  test(`mails no member who has turned ${settingName} off`, async () => {
    const panel = await createPanelWithMeetings();
    await readBody(panel.client.patch('/me/notification-settings').send({ [settingName]: false }));

    await deletePanel(panel);

    assert.deepEqual(await listMails(panel.client), []);
  });
}

test('omits a meeting that the user rejoined while the mail was queued', async () => {
  const panel = await createTestPanel();
  const meetings = [await createProjectMeeting(panel)];

  const mail = await prepareMeetingAccessMail({ userId: panel.client.id, panelName: 'Studio', meetings });

  assert.equal(mail, null);
});

test('mails no member who leaves the panel', async () => {
  const { client } = await createPanelWithMeetings();

  await readBody(client.delete('/me/membership'));

  assert.deepEqual(await listMails(client), []);
});

async function createPastMeetingWithFormerClient() {
  const panel = await createTestPanel();
  const meeting = await createProjectMeeting(panel, { startAt: '2020-01-06T09:00:00.000Z' });
  await removeFromProject(panel);
  return { ...panel, meeting, futureInterval: buildInterval('2090-01-10T12:00:00.000Z') };
}

test('refuses to move a past meeting to the future with a participant who lost access', async () => {
  const { admin, meeting, futureInterval } = await createPastMeetingWithFormerClient();

  const { body } = await admin.patch(`/meetings/${meeting.id}`).send(futureInterval);

  assert.deepEqual(body.fields, { participantIds: { code: 'participant_without_access' } });
});

test('the migration removes only the participants who may not read an upcoming meeting', async () => {
  const { admin, client, meeting, futureInterval } = await createPastMeetingWithFormerClient();
  await db('meetings').where('id', meeting.id).update(futureInterval);

  await runMigration(db);

  const expectedIds = meeting.participantIds.filter((userId) => userId !== client.id);
  assert.deepEqual((await getTestMeeting(admin, meeting)).participantIds, expectedIds);
});
