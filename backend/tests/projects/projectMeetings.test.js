import assert from 'node:assert/strict';
import { test } from 'node:test';
import { range } from 'es-toolkit';
import { listMails } from '../helpers/accounts.js';
import { createProjectMeeting, shiftInstant, START_AT } from '../helpers/meetings.js';
import { createPanelWithMeetings } from '../helpers/meetingScenario.js';
import { createTestPanel } from '../helpers/members.js';
import { listNotifications } from '../helpers/notifications.js';
import { deleteTestProject, readBody, updateTestProject } from '../helpers/records.js';

const EXPECTED_PREVIEW =
  'Design review (4 meetings from Monday, 9 January, 09:00); Launch (Tuesday, 10 January, 12:00)';

function archiveProject({ admin, project }) {
  return updateTestProject(admin, project, { archived: true });
}

function deleteProject({ admin, project }) {
  return deleteTestProject(admin, project);
}

async function listProjectNotifications(member) {
  const notifications = await listNotifications(member, 'meeting');
  return notifications
    .filter(({ template }) => template !== 'meeting_invited')
    .map(({ text, preview }) => ({ text, preview }));
}

for (const closeProject of [archiveProject, deleteProject]) {
  test(`${closeProject.name} notifies a client once of their own upcoming meetings`, async () => {
    const panel = await createPanelWithMeetings();

    await closeProject(panel);

    assert.deepEqual(await listProjectNotifications(panel.client), [
      { text: 'Olga cancelled 5 upcoming meetings', preview: EXPECTED_PREVIEW },
    ]);
  });

  test(`${closeProject.name} mails a client only the titles and times`, async () => {
    const panel = await createPanelWithMeetings();

    await closeProject(panel);

    const mails = await listMails(panel.client);
    assert.equal(mails.length, 1);
    assert.ok(mails[0].text.includes('Design review (4 meetings from Monday, 9 January, 09:00 UTC)'));
    assert.ok(mails[0].text.includes('Launch (Tuesday, 10 January, 12:00 UTC)'));
    assert.doesNotMatch(mails[0].text, new RegExp(`Budget|Room 2|Pricing|${panel.project.name}`));
  });
}

test('notifies and mails again when the project is restored', async () => {
  const panel = await createPanelWithMeetings();
  await archiveProject(panel);

  await updateTestProject(panel.admin, panel.project, { archived: false });

  const [notification] = await listProjectNotifications(panel.client);
  assert.deepEqual(notification, { text: 'Olga restored 5 upcoming meetings', preview: EXPECTED_PREVIEW });
  assert.equal((await listMails(panel.client)).length, 2);
});

test('keeps one notification when a project is archived twice and then deleted', async () => {
  const panel = await createPanelWithMeetings();

  await archiveProject(panel);
  await archiveProject(panel);
  await deleteProject(panel);

  assert.equal((await listProjectNotifications(panel.client)).length, 1);
});

test('names ten meetings and counts the rest', async () => {
  const panel = await createTestPanel();
  for (const index of range(12))
    await createProjectMeeting(panel, { startAt: shiftInstant(START_AT, index) });

  await archiveProject(panel);

  const [notification] = await listProjectNotifications(panel.client);
  assert.match(notification.preview, /09:09\); 2 more meetings$/);
});

test('counts the upcoming meetings that the caller may see', async () => {
  const { admin, client, project } = await createPanelWithMeetings();

  const projects = await Promise.all(
    [admin, client].map((member) => readBody(member.get(`/projects/${project.id}`))),
  );

  assert.deepEqual(
    projects.map(({ upcomingMeetingCount }) => upcomingMeetingCount),
    [6, 5],
  );
});
