import assert from 'node:assert/strict';
import { test } from 'node:test';
import { pick } from 'es-toolkit';
import {
  createProjectMeeting,
  createTestMeeting,
  createTestSeries,
  getTestMeeting,
  listOccurrences,
  shiftInstant,
  START_AT,
  updateTestMeeting,
} from '../helpers/meetings.js';
import { addTestMembership, createOtherProject, createTestPanel } from '../helpers/members.js';
import { createTestTicket, readBody, updateTestProject } from '../helpers/records.js';
import { connectTestSocket } from '../helpers/sockets.js';

test('lets a team member edit their own meeting', async () => {
  const { team } = await createTestPanel();
  const meeting = await createTestMeeting(team);

  assert.equal((await updateTestMeeting(team, meeting, { title: 'Demo' })).title, 'Demo');
});

for (const method of ['patch', 'delete']) {
  test(`returns 403 for a team member's ${method} of another organizer's meeting`, async () => {
    const panel = await createTestPanel();
    const meeting = await createProjectMeeting(panel);

    const response = await panel.team[method](`/meetings/${meeting.id}`).send({ title: 'Demo' });

    assert.equal(response.status, 403);
  });
}

test('keeps both of two concurrent edits to different fields', async () => {
  const { admin, team } = await createTestPanel();
  const meeting = await createTestMeeting(team);

  await Promise.all([
    updateTestMeeting(admin, meeting, { title: 'Demo' }),
    updateTestMeeting(team, meeting, { location: 'Room 2' }),
  ]);

  const { title, location } = await getTestMeeting(admin, meeting);
  assert.deepEqual([title, location], ['Demo', 'Room 2']);
});

test('clears optional texts with an empty string or null', async () => {
  const { admin } = await createTestPanel();
  const meeting = await createTestMeeting(admin, {
    location: 'Room 2',
    callUrl: 'example.com',
    notes: 'Logo',
  });

  const updated = await updateTestMeeting(admin, meeting, { location: '', callUrl: ' ', notes: null });

  assert.deepEqual([updated.location, updated.callUrl, updated.notes], [null, null, null]);
});

test('rejects a startAt after the stored endAt', async () => {
  const { admin } = await createTestPanel();
  const meeting = await createTestMeeting(admin);

  const response = await admin.patch(`/meetings/${meeting.id}`).send({ startAt: shiftInstant(START_AT, 90) });

  assert.deepEqual(response.body.fields, { endAt: { code: 'end_not_after_start' } });
});

test('keeps the organizer when participantIds omits them', async () => {
  const { admin, team } = await createTestPanel();
  const meeting = await createTestMeeting(team);

  const updated = await updateTestMeeting(admin, meeting, { participantIds: [admin.id] });

  assert.deepEqual(updated.participantIds, [team.id, admin.id]);
});

test('edits the participants of a meeting whose organizer was removed from the panel', async () => {
  const { admin, team } = await createTestPanel();
  const meeting = await createTestMeeting(team);
  await readBody(admin.delete(`/members/${team.id}`));

  const updated = await updateTestMeeting(admin, meeting, { participantIds: [admin.id] });

  assert.deepEqual(updated.participantIds, [admin.id]);
});

test('edits a past meeting with a participant who has lost access since', async () => {
  const panel = await createTestPanel();
  const meeting = await createProjectMeeting(panel, { startAt: '2020-01-06T09:00:00Z' });
  await updateTestProject(panel.admin, panel.project, { clientIds: [] });

  const updated = await updateTestMeeting(panel.admin, meeting, { notes: 'Minutes' });

  assert.deepEqual(updated.participantIds, meeting.participantIds);
});

test('rejects a project that a participating client cannot see', async () => {
  const panel = await createTestPanel();
  const { otherProject } = await createOtherProject(panel.admin);
  const meeting = await createProjectMeeting(panel);

  const response = await panel.admin.patch(`/meetings/${meeting.id}`).send({ projectId: otherProject.id });

  assert.deepEqual(response.body.fields, { participantIds: { code: 'participant_without_access' } });
});

test('returns 409 for a move to an archived project', async () => {
  const { admin, project } = await createTestPanel();
  const meeting = await createTestMeeting(admin);
  await updateTestProject(admin, project, { archived: true });

  const response = await admin.patch(`/meetings/${meeting.id}`).send({ projectId: project.id });

  assert.equal(response.status, 409);
});

test('clears the agenda when the meeting leaves its project', async () => {
  const { admin, project } = await createTestPanel();
  const ticket = await createTestTicket(admin, project);
  const meeting = await createTestMeeting(admin, { projectId: project.id, ticketIds: [ticket.id] });

  const updated = await updateTestMeeting(admin, meeting, { projectId: null });

  assert.deepEqual(pick(updated, ['projectId', 'ticketIds']), { projectId: null, ticketIds: [] });
});

test('replaces the agenda in the order of ticketIds', async () => {
  const { admin, project } = await createTestPanel();
  const ticketIds = [
    (await createTestTicket(admin, project)).id,
    (await createTestTicket(admin, project)).id,
  ];
  const meeting = await createTestMeeting(admin, { projectId: project.id, ticketIds });

  const updated = await updateTestMeeting(admin, meeting, { ticketIds: ticketIds.toReversed() });

  assert.deepEqual(updated.ticketIds, ticketIds.toReversed());
});

test('replaces the participants of the following occurrences', async () => {
  const panel = await createTestPanel();
  const [first, , third] = await createTestSeries(panel);

  await updateTestMeeting(panel.admin, third, { participantIds: [] }, 'following');

  const occurrences = await listOccurrences(panel.admin, first);
  const participantCounts = occurrences.map((occurrence) => occurrence.participantIds.length);
  assert.deepEqual(participantCounts, [3, 3, 1, 1]);
});

test('publishes one change for a series edit, also to the participant that it removes', async () => {
  const panel = await createTestPanel();
  const [first] = await createTestSeries(panel);
  const socket = await connectTestSocket(panel.client);

  await updateTestMeeting(panel.admin, first, { participantIds: [] }, 'following');

  assert.deepEqual(await socket.readPayloads('resource.changed'), [
    { resource: 'meeting', id: first.id, projectId: panel.project.id },
  ]);
});

test("publishes nothing to the project's client who is not a participant", async () => {
  const panel = await createTestPanel();
  const socket = await connectTestSocket(panel.client);

  await createProjectMeeting(panel, { participantIds: [panel.team.id] });

  assert.deepEqual(await socket.readFrames(), []);
});

test("publishes a project's archival once to a participant who is signed in to another panel", async () => {
  const panel = await createTestPanel();
  await createProjectMeeting(panel);
  await createProjectMeeting(panel);
  const { panelId } = await createTestPanel();
  const socket = await connectTestSocket(await addTestMembership(panel.client, { panelId, role: 'client' }));

  await updateTestProject(panel.admin, panel.project, { archived: true });

  assert.deepEqual(await socket.readPayloads('resource.changed'), [
    { resource: 'project', id: panel.project.id, projectId: panel.project.id },
  ]);
});
