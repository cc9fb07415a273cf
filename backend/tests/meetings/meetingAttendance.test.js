import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  buildInterval,
  createProjectMeeting,
  createTestMeeting,
  createTestSeries,
  getTestMeeting,
  listOccurrences,
  shiftInstant,
  START_AT,
  updateTestAttendance,
  updateTestMeeting,
} from '../helpers/meetings.js';
import { createTestPanel } from '../helpers/members.js';
import { listItems, readBody } from '../helpers/records.js';

async function listAttendanceValues(member, meeting, field) {
  return (await listOccurrences(member, meeting)).map(({ attendance }) => attendance[field]);
}

async function listSyncChoices(member) {
  return (await listItems(member, '/me/meetings')).map(({ attendance }) => attendance.syncToDevice);
}

function setSyncAllMeetings(member, syncAllMeetings) {
  return readBody(member.patch('/me').send({ syncAllMeetings }));
}

test("stores the caller's attendance and no one else's", async () => {
  const panel = await createTestPanel();
  const meeting = await createProjectMeeting(panel);
  const attendance = { rsvpStatus: 'tentative', reminderMinutes: 0, syncToDevice: true };

  const updated = await updateTestAttendance(panel.client, meeting, attendance);

  assert.deepEqual(updated.attendance, attendance);
  assert.deepEqual((await getTestMeeting(panel.team, meeting)).attendance, {
    rsvpStatus: null,
    reminderMinutes: 15,
    syncToDevice: false,
  });
});

test('returns 403 to staff who are not participants', async () => {
  const { admin, team } = await createTestPanel();
  const meeting = await createTestMeeting(team);

  const response = await admin.patch(`/meetings/${meeting.id}/attendance`).send({ rsvpStatus: 'accepted' });

  assert.equal(response.status, 403);
});

for (const [field, value, defaultValue] of [
  ['rsvpStatus', 'accepted', null],
  ['reminderMinutes', 60, 15],
  ['syncToDevice', true, false],
]) {
  test(`applies ${field} to the following occurrences`, async () => {
    const panel = await createTestPanel();
    const [first, second] = await createTestSeries(panel);

    await updateTestAttendance(panel.client, second, { [field]: value }, 'following');

    assert.deepEqual(await listAttendanceValues(panel.client, first, field), [
      defaultValue,
      value,
      value,
      value,
    ]);
  });
}

test('applies an RSVP to one occurrence by default', async () => {
  const panel = await createTestPanel();
  const [first] = await createTestSeries(panel);

  await updateTestAttendance(panel.client, first, { rsvpStatus: 'declined' });

  assert.deepEqual(await listAttendanceValues(panel.client, first, 'rsvpStatus'), [
    'declined',
    null,
    null,
    null,
  ]);
});

test("keeps a personal offset when the meeting's reminderMinutes changes", async () => {
  const panel = await createTestPanel();
  const meeting = await createProjectMeeting(panel);
  await updateTestAttendance(panel.client, meeting, { reminderMinutes: 5 });

  await updateTestMeeting(panel.admin, meeting, { reminderMinutes: 60 });

  assert.equal((await getTestMeeting(panel.client, meeting)).attendance.reminderMinutes, 5);
  assert.equal((await getTestMeeting(panel.team, meeting)).attendance.reminderMinutes, 60);
});

test("follows the meeting's reminderMinutes again after a personal offset is cleared", async () => {
  const { admin } = await createTestPanel();
  const meeting = await createTestMeeting(admin);
  const { ownReminderMinutes } = await updateTestAttendance(admin, meeting, { reminderMinutes: 15 });
  await updateTestAttendance(admin, meeting, { reminderMinutes: null });

  const updated = await updateTestMeeting(admin, meeting, { reminderMinutes: 60 });

  assert.deepEqual([ownReminderMinutes, updated.ownReminderMinutes], [15, null]);
  assert.equal(updated.attendance.reminderMinutes, 60);
});

test('keeps a declined series declined when it is shortened', async () => {
  const panel = await createTestPanel();
  const [first] = await createTestSeries(panel);
  await updateTestAttendance(panel.client, first, { rsvpStatus: 'declined' }, 'following');

  await updateTestMeeting(panel.admin, first, buildInterval(START_AT, 45), 'following');

  assert.deepEqual(await listItems(panel.client, '/me/meetings'), []);
});

test("resets the others' RSVPs when the start changes", async () => {
  const panel = await createTestPanel();
  const meeting = await createProjectMeeting(panel);
  await updateTestAttendance(panel.team, meeting, { rsvpStatus: 'accepted' });
  await updateTestAttendance(panel.client, meeting, { rsvpStatus: 'declined' });

  const updated = await updateTestMeeting(panel.admin, meeting, buildInterval(shiftInstant(START_AT, 60)));

  const rsvpStatuses = updated.participants.map((participant) => participant.rsvpStatus);
  assert.deepEqual(rsvpStatuses, ['accepted', null, null]);
});

test('keeps the RSVPs when an edit repeats the time and the participants', async () => {
  const panel = await createTestPanel();
  const meeting = await createProjectMeeting(panel);
  await updateTestAttendance(panel.client, meeting, { rsvpStatus: 'accepted' });

  const { participantIds } = meeting;
  await updateTestMeeting(panel.admin, meeting, {
    title: 'Demo',
    participantIds,
    ...buildInterval(START_AT),
  });

  assert.equal((await getTestMeeting(panel.client, meeting)).attendance.rsvpStatus, 'accepted');
});

test('keeps the RSVP for an occurrence that a series edit does not move', async () => {
  const panel = await createTestPanel();
  const [first, second] = await createTestSeries(panel);
  await updateTestMeeting(panel.admin, second, buildInterval(shiftInstant(second.startAt, 30)));
  await updateTestAttendance(panel.client, first, { rsvpStatus: 'accepted' }, 'following');

  await updateTestMeeting(panel.admin, first, buildInterval(shiftInstant(START_AT, 60)), 'following');

  assert.deepEqual(await listAttendanceValues(panel.client, first, 'rsvpStatus'), [
    null,
    'accepted',
    null,
    null,
  ]);
});

test('turns sync on for every meeting with syncAllMeetings', async () => {
  const { admin, team } = await createTestPanel();
  await createTestMeeting(team, { syncToDevice: false });

  await setSyncAllMeetings(team, true);
  await createTestMeeting(admin, { participantIds: [team.id] });

  assert.deepEqual(await listSyncChoices(team), [true, true]);
});

test('excludes one meeting from syncAllMeetings', async () => {
  const { admin } = await createTestPanel();
  await setSyncAllMeetings(admin, true);
  const meeting = await createTestMeeting(admin);

  await updateTestAttendance(admin, meeting, { syncToDevice: false });

  assert.deepEqual(await listSyncChoices(admin), [false]);
});

test('keeps only the individually chosen meetings when syncAllMeetings is turned off', async () => {
  const { admin } = await createTestPanel();
  await createTestMeeting(admin, { syncToDevice: true });
  await createTestMeeting(admin, { startAt: shiftInstant(START_AT, 60) });
  await setSyncAllMeetings(admin, true);

  await setSyncAllMeetings(admin, false);

  assert.deepEqual(await listSyncChoices(admin), [true, false]);
});

test('clears rsvpStatus with null', async () => {
  const { admin } = await createTestPanel();
  const meeting = await createTestMeeting(admin);

  const { attendance } = await updateTestAttendance(admin, meeting, { rsvpStatus: null });

  assert.equal(attendance.rsvpStatus, null);
});
