import assert from 'node:assert/strict';
import { test } from 'node:test';
import { range } from 'es-toolkit';
import { db } from '../../src/config/database.js';
import { sendDueReminders } from '../../src/services/reminder.service.js';
import {
  buildInterval,
  createProjectMeeting,
  createTestMeeting,
  createTestSeries,
  deleteTestMeeting,
  listMeetingNotifications,
  shiftInstant,
  START_AT,
  updateTestAttendance,
  updateTestMeeting,
} from '../helpers/meetings.js';
import { createTestPanel } from '../helpers/members.js';
import { listPushes } from '../helpers/notifications.js';
import { readBody, updateTestProject } from '../helpers/records.js';

/** Runs one scan at each of `minuteOffsets` from `START_AT`. */
async function runScans(...minuteOffsets) {
  for (const minutes of minuteOffsets) await sendDueReminders(new Date(shiftInstant(START_AT, minutes)));
}

async function listReminderTexts(member) {
  return (await listMeetingNotifications(member, 'meeting_reminder')).map(({ text }) => text).reverse();
}

async function createPanelWithMeeting(fields) {
  const panel = await createTestPanel();
  return { ...panel, meeting: await createProjectMeeting(panel, fields) };
}

test('reminds every participant once', async () => {
  const { admin, team, client } = await createPanelWithMeeting();

  await runScans(-16, -15, -15, -14, 0);

  for (const member of [admin, team, client]) {
    assert.deepEqual(await listReminderTexts(member), ['Design review starts in 15 minutes']);
  }
});

test('pushes a reminder with the values that identify its alarm', async () => {
  const { admin } = await createTestPanel();
  const meeting = await createTestMeeting(admin);

  await runScans(-15);

  const pushes = await listPushes(admin, 'meeting');
  assert.deepEqual(
    pushes.map(({ data }) => [data.targetId, data.params.startAt, data.params.reminderMinutes]),
    [[meeting.id, START_AT, 15]],
  );
});

for (const [reminderMinutes, expectedText] of [
  [0, 'Design review starts now'],
  [1440, 'Design review starts in 24 hours'],
]) {
  test(`reminds at a personal offset of ${reminderMinutes} minutes`, async () => {
    const { client, meeting } = await createPanelWithMeeting();
    await updateTestAttendance(client, meeting, { reminderMinutes });

    await runScans(-1500, -1440, -15, 0);

    assert.deepEqual(await listReminderTexts(client), [expectedText]);
  });
}

test('reminds at the start of the minute when startAt has seconds', async () => {
  const { client } = await createPanelWithMeeting({ startAt: shiftInstant(START_AT, 0.75) });

  await runScans(-16, -15);

  assert.deepEqual(await listReminderTexts(client), ['Design review starts in 15 minutes']);
});

test('reminds of each occurrence of a series', async () => {
  const panel = await createTestPanel();
  await createTestSeries(panel, { recurrence: { frequency: 'daily', occurrenceCount: 3 } });

  await runScans(-15, 24 * 60 - 15);

  assert.equal((await listReminderTexts(panel.client)).length, 2);
});

test('reminds once for concurrent scans', async () => {
  const { client } = await createPanelWithMeeting();

  await Promise.all(range(8).map(() => runScans(-15)));

  assert.equal((await listReminderTexts(client)).length, 1);
});

test('reminds of other meetings while a transaction is deleting one', async () => {
  const { admin } = await createTestPanel();
  const deletedMeeting = await createTestMeeting(admin, { title: 'Demo' });
  await createTestMeeting(admin);

  await db.transaction(async (transaction) => {
    await transaction('meetings').where('id', deletedMeeting.id).delete();
    await runScans(-15);
  });

  assert.deepEqual(await listReminderTexts(admin), ['Design review starts in 15 minutes']);
});

test('never reminds of a cancelled meeting', async () => {
  const { admin, meeting } = await createPanelWithMeeting();
  await deleteTestMeeting(admin, meeting);

  await runScans(-15);

  assert.deepEqual(await listPushes(admin, 'meeting'), []);
});

test('reminds of a moved meeting only for its new time', async () => {
  const { admin, client, meeting } = await createPanelWithMeeting();
  const startAt = shiftInstant(START_AT, 120);
  await updateTestMeeting(admin, meeting, buildInterval(startAt));

  await runScans(-15, 105);

  const reminders = await listMeetingNotifications(client, 'meeting_reminder');
  assert.deepEqual(
    reminders.map(({ params }) => [params.startAt, params.remainingMinutes]),
    [[startAt, 15]],
  );
});

test('reminds again when a meeting moves after its reminder', async () => {
  const { admin, client, meeting } = await createPanelWithMeeting();
  await runScans(-15);
  await updateTestMeeting(admin, meeting, buildInterval(shiftInstant(START_AT, 120)));

  await runScans(105);

  assert.equal((await listReminderTexts(client)).length, 2);
});

for (const [reminderMinutes, expectedCount] of [
  [5, 2],
  [30, 1],
]) {
  test(`sends ${expectedCount} in total when the offset changes to ${reminderMinutes} after the reminder`, async () => {
    const { client, meeting } = await createPanelWithMeeting();
    await runScans(-15);
    await updateTestAttendance(client, meeting, { reminderMinutes });

    await runScans(-14, -5);

    assert.equal((await listReminderTexts(client)).length, expectedCount);
  });
}

for (const [minuteOffset, expectedTexts] of [
  [-4, ['Design review starts in 4 minutes']],
  [0, ['Design review starts now']],
  [59, ['Design review started 59 minutes ago']],
  [60, []],
]) {
  test(`sends ${expectedTexts.length} late reminders at minute ${minuteOffset} of a 60-minute meeting`, async () => {
    const { client } = await createPanelWithMeeting();

    await runScans(minuteOffset);

    assert.deepEqual(await listReminderTexts(client), expectedTexts);
  });
}

test('does not repeat the reminder on the last day of a 7-day meeting', async () => {
  const durationMinutes = 7 * 24 * 60;
  const { client } = await createPanelWithMeeting(buildInterval(START_AT, durationMinutes));

  await runScans(-15, durationMinutes - 2, durationMinutes - 1);

  assert.equal((await listReminderTexts(client)).length, 1);
});

test('does not remind a participant who declined', async () => {
  const { client, meeting } = await createPanelWithMeeting();
  await updateTestAttendance(client, meeting, { rsvpStatus: 'declined' });

  await runScans(-15);

  assert.deepEqual(await listReminderTexts(client), []);
});

test('does not remind a participant who muted meetings', async () => {
  const { client } = await createPanelWithMeeting();
  await readBody(client.patch('/me/notification-settings').send({ meetings: false }));

  await runScans(-15);

  assert.deepEqual(await listReminderTexts(client), []);
});

test('does not remind of a meeting of an archived project', async () => {
  const { admin, client, project } = await createPanelWithMeeting();
  await updateTestProject(admin, project, { archived: true });

  await runScans(-15);

  assert.deepEqual(await listReminderTexts(client), []);
});

test('does not remind a client who was taken off the project', async () => {
  const { admin, client, project } = await createPanelWithMeeting();
  await updateTestProject(admin, project, { clientIds: [] });

  await runScans(-15);

  assert.deepEqual(await listReminderTexts(client), []);
});

test('does not remind a removed member', async () => {
  const { admin, team } = await createPanelWithMeeting();
  await readBody(admin.delete(`/members/${team.id}`));

  await runScans(-15);

  assert.deepEqual(await db('notifications').where('userId', team.id), []);
});
