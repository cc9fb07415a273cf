import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  buildInterval,
  createProjectMeeting,
  createTestSeries,
  deleteTestMeeting,
  listMeetingNotifications,
  shiftInstant,
  START_AT,
  updateTestAttendance,
  updateTestMeeting,
} from '../helpers/meetings.js';
import { createOtherProject, createTestPanel } from '../helpers/members.js';
import { listNotifications } from '../helpers/notifications.js';
import { readBody, updateTestProject } from '../helpers/records.js';
import { connectTestSocket } from '../helpers/sockets.js';

async function listTexts(member) {
  return (await listNotifications(member, 'meeting')).map(({ text, preview }) => `${text}: ${preview}`);
}

test('invites each participant but the organizer to a series once', async () => {
  const panel = await createTestPanel();

  await createTestSeries(panel);

  assert.deepEqual(await listTexts(panel.client), [
    'Olga invited you to Design review: Monday, 9 January, 09:00',
  ]);
  assert.deepEqual(await listTexts(panel.admin), []);
});

test('notifies of a moved series once, with its new time', async () => {
  const panel = await createTestPanel();
  const [, second] = await createTestSeries(panel);
  const startAt = shiftInstant(second.startAt, 60);

  await updateTestMeeting(panel.admin, second, buildInterval(startAt), 'following');

  const notifications = await listMeetingNotifications(panel.client, 'meeting_moved');
  assert.deepEqual(
    notifications.map(({ targetId, params }) => [targetId, params.startAt]),
    [[second.id, startAt]],
  );
});

test('does not notify of an edit that keeps the time', async () => {
  const panel = await createTestPanel();
  const meeting = await createProjectMeeting(panel);
  const previousTexts = await listTexts(panel.client);

  await updateTestMeeting(panel.admin, meeting, { notes: 'Bring the logo', ...buildInterval(START_AT) });

  assert.deepEqual(await listTexts(panel.client), previousTexts);
});

test('sends only an invitation to a participant who is added by a move', async () => {
  const panel = await createTestPanel();
  const [first] = await createTestSeries(panel, { participantIds: [] });

  const fields = { participantIds: [panel.client.id], ...buildInterval(shiftInstant(START_AT, 60)) };
  await updateTestMeeting(panel.admin, first, fields, 'following');

  assert.deepEqual(await listTexts(panel.client), [
    'Olga invited you to Design review: Monday, 9 January, 10:00',
  ]);
});

test('replaces the invitation of a removed participant with one notification that outlives the meeting', async () => {
  const panel = await createTestPanel();
  const [first] = await createTestSeries(panel);

  await updateTestMeeting(panel.admin, first, { participantIds: [] }, 'following');
  await deleteTestMeeting(panel.admin, first, 'following');

  assert.deepEqual(await listTexts(panel.client), [
    'Olga removed you from Design review: 4 meetings from Monday, 9 January, 09:00',
  ]);
});

test('does not reveal the new title or project to a removed participant', async () => {
  const panel = await createTestPanel();
  const { otherProject } = await createOtherProject(panel.admin);
  const meeting = await createProjectMeeting(panel);
  const socket = await connectTestSocket(panel.client);

  await updateTestMeeting(panel.admin, meeting, {
    title: 'Pricing',
    projectId: otherProject.id,
    participantIds: [],
  });

  const frames = await socket.readFrames();
  assert.equal(frames.length, 2);
  assert.doesNotMatch(JSON.stringify(frames), new RegExp(`Pricing|${otherProject.id}`));
});

test('replaces the invitation to a cancelled series with one notification', async () => {
  const panel = await createTestPanel();
  const [first] = await createTestSeries(panel);

  await deleteTestMeeting(panel.admin, first, 'following');

  assert.deepEqual(await listTexts(panel.client), [
    'Olga cancelled Design review: 4 meetings from Monday, 9 January, 09:00',
  ]);
});

test('moves the invitation to the next occurrence when only the first is cancelled', async () => {
  const panel = await createTestPanel();
  const [first, second] = await createTestSeries(panel);

  await deleteTestMeeting(panel.admin, first, 'this');

  const invitations = await listMeetingNotifications(panel.client, 'meeting_invited');
  assert.deepEqual(
    invitations.map(({ targetId, params }) => [targetId, params.startAt]),
    [[second.id, second.startAt]],
  );
});

test('deletes the invitation of a participant who takes part in no later occurrence', async () => {
  const panel = await createTestPanel();
  const [first, second] = await createTestSeries(panel);
  await updateTestMeeting(panel.admin, second, { participantIds: [] }, 'following');

  await deleteTestMeeting(panel.admin, first, 'this');

  assert.deepEqual(await listMeetingNotifications(panel.client, 'meeting_invited'), []);
});

test('does not move an invitation to a past occurrence in a project that the client has left', async () => {
  const panel = await createTestPanel();
  const { otherProject } = await createOtherProject(panel.admin);
  const [first, second, third] = await createTestSeries(panel);
  await updateTestProject(panel.admin, otherProject, { clientIds: [panel.client.id] });
  const fields = { projectId: otherProject.id, ...buildInterval('2020-01-06T09:00:00.000Z') };
  await updateTestMeeting(panel.admin, second, fields, 'this');
  await updateTestProject(panel.admin, otherProject, { clientIds: [] });

  await deleteTestMeeting(panel.admin, first, 'this');

  const [invitation] = await listMeetingNotifications(panel.client, 'meeting_invited');
  assert.equal(invitation.targetId, third.id);
});

test('notifies only the organizer of a decline', async () => {
  const panel = await createTestPanel();
  const [first] = await createTestSeries(panel);

  await updateTestAttendance(panel.client, first, { rsvpStatus: 'declined' }, 'following');

  assert.deepEqual(await listTexts(panel.admin), [
    'Anna declined Design review: 4 meetings from Monday, 9 January, 09:00',
  ]);
  assert.deepEqual(await listMeetingNotifications(panel.team, 'meeting_declined'), []);
});

test('does not notify again of a repeated decline', async () => {
  const panel = await createTestPanel();
  const [first] = await createTestSeries(panel);

  await updateTestAttendance(panel.client, first, { rsvpStatus: 'declined' }, 'following');
  await updateTestAttendance(panel.client, first, { rsvpStatus: 'declined' }, 'following');

  assert.equal((await listMeetingNotifications(panel.admin, 'meeting_declined')).length, 1);
});

test('does not notify the organizer of an acceptance', async () => {
  const panel = await createTestPanel();
  const meeting = await createProjectMeeting(panel);

  await updateTestAttendance(panel.client, meeting, { rsvpStatus: 'accepted' });

  assert.deepEqual(await listTexts(panel.admin), []);
});

test('moves the notifications of a meeting to its new project', async () => {
  const panel = await createTestPanel();
  const { otherProject } = await createOtherProject(panel.admin);
  const meeting = await createProjectMeeting(panel, { participantIds: [panel.team.id] });

  await updateTestMeeting(panel.admin, meeting, { projectId: otherProject.id });

  const [invitation] = await listNotifications(panel.team, 'meeting');
  assert.equal(invitation.projectId, otherProject.id);
});

for (const [language, expectedPreview] of [
  ['pl', 'poniedziałek, 9 stycznia, 00:00'],
  ['ru', 'понедельник, 9 января, 00:00'],
]) {
  test(`formats startAt in the language ${language} and the reader's time zone`, async () => {
    const panel = await createTestPanel();
    await readBody(panel.client.patch('/me').send({ language, timeZone: 'America/Anchorage' }));

    await createProjectMeeting(panel);

    const [{ preview }] = await listNotifications(panel.client, 'meeting');
    assert.equal(preview, expectedPreview);
  });
}
