import assert from 'node:assert/strict';
import { test } from 'node:test';
import { db } from '../../src/config/database.js';
import { createProjectMeeting, getTestMeeting, updateTestAttendance } from '../helpers/meetings.js';
import { createTestMember, createTestOwner, createTestPanel } from '../helpers/members.js';
import { createTestTicket, listItems, readBody, updateTestTicket } from '../helpers/records.js';

/** `removeTeamMember()` removes the panel's `team` member, by default in favour of `successor`. */
async function createPanelWithSuccessor() {
  const panel = await createTestPanel();
  const successor = await createTestMember(panel.panelId, 'team', { name: 'Irina' });

  function removeTeamMember(successorId = successor.id) {
    return panel.admin.delete(`/members/${panel.team.id}`).query({ successorId });
  }

  return { ...panel, successor, removeTeamMember };
}

test('assigns the open tickets to the successor, and no done one', async () => {
  const { admin, team, project, successor, removeTeamMember } = await createPanelWithSuccessor();
  const openTicket = await createTestTicket(admin, project, { assigneeId: team.id });
  const doneTicket = await createTestTicket(admin, project, { assigneeId: team.id });
  await updateTestTicket(admin, doneTicket, { status: 'done' });

  await readBody(removeTeamMember());

  assert.equal((await readBody(admin.get(`/tickets/${openTicket.id}`))).assigneeId, successor.id);
  assert.equal((await readBody(admin.get(`/tickets/${doneTicket.id}`))).assigneeId, team.id);
});

test('makes the successor organizer and participant of a future meeting', async () => {
  const panel = await createPanelWithSuccessor();
  const meeting = await createProjectMeeting({ ...panel, admin: panel.team });

  await readBody(panel.removeTeamMember());

  const { organizerId, participantIds } = await getTestMeeting(panel.admin, meeting);
  assert.equal(organizerId, panel.successor.id);
  assert.deepEqual(participantIds, [panel.successor.id, panel.client.id]);
});

test("puts the successor on another organizer's meeting", async () => {
  const panel = await createPanelWithSuccessor();
  const meeting = await createProjectMeeting(panel);

  await readBody(panel.removeTeamMember());

  const { organizerId, participantIds } = await getTestMeeting(panel.admin, meeting);
  assert.equal(organizerId, panel.admin.id);
  assert.ok(participantIds.includes(panel.successor.id));
});

test("clears the successor's decline of a meeting that they take over", async () => {
  const panel = await createPanelWithSuccessor();
  const { team, successor } = panel;
  const meeting = await createProjectMeeting({ ...panel, admin: team, team: successor });
  await updateTestAttendance(successor, meeting, { rsvpStatus: 'declined' });

  await readBody(panel.removeTeamMember());

  assert.equal((await getTestMeeting(successor, meeting)).attendance.rsvpStatus, null);
});

test('leaves a past meeting unchanged', async () => {
  const panel = await createPanelWithSuccessor();
  const meeting = await createProjectMeeting({ ...panel, admin: panel.team });
  await db('meetings').where('id', meeting.id).update({ startAt: '2020-01-01', endAt: '2020-01-02' });

  await readBody(panel.removeTeamMember());

  const { organizerId, participantIds } = await getTestMeeting(panel.admin, meeting);
  assert.deepEqual([organizerId, participantIds], [meeting.organizerId, meeting.participantIds]);
});

test('notifies the successor once for several tickets', async () => {
  const { admin, team, project, successor, removeTeamMember } = await createPanelWithSuccessor();
  await createTestTicket(admin, project, { assigneeId: team.id });
  await createTestTicket(admin, project, { assigneeId: team.id });

  await readBody(removeTeamMember());

  const notifications = await listItems(successor, '/notifications');
  assert.deepEqual(
    notifications.filter(({ type }) => type === 'assigned').map(({ text }) => text),
    ['Olga handed you a former colleague’s open tickets and upcoming meetings'],
  );
});

test('refuses a client, an outsider and the removed member as successor, and removes nobody', async () => {
  const { team, client, removeTeamMember } = await createPanelWithSuccessor();

  for (const { id } of [client, await createTestOwner(), team]) {
    const { body } = await removeTeamMember(id);
    assert.deepEqual(body.fields, { successorId: { code: 'assignee_not_staff' } });
  }

  await team.get('/me').expect(200);
});
