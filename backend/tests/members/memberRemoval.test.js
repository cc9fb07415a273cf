import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sendDueReminders } from '../../src/services/reminder.service.js';
import {
  createProjectMeeting,
  getTestMeeting,
  shiftInstant,
  updateTestAttendance,
} from '../helpers/meetings.js';
import { addTestMembership, createTestPanel } from '../helpers/members.js';
import { listPushes } from '../helpers/notifications.js';
import {
  createTestComment,
  createTestTicket,
  listItems,
  readBody,
  updateTestTicket,
} from '../helpers/records.js';
import { connectTestSocket } from '../helpers/sockets.js';

function removeMember(admin, member) {
  return readBody(admin.delete(`/members/${member.id}`));
}

async function joinOtherPanel(member) {
  const { panelId } = await createTestPanel();
  return addTestMembership(member, { panelId, role: 'team' });
}

async function countReminderPushes(member) {
  const pushes = await listPushes(member, 'meeting');
  return pushes.filter((push) => push.data.template === 'meeting_reminder').length;
}

test("closes a removed member's socket", async () => {
  const { admin, team } = await createTestPanel();
  const socket = await connectTestSocket(team);

  await removeMember(admin, team);

  assert.equal(await socket.waitForCloseCode(), 4401);
});

test("revokes a removed member's token", async () => {
  const { admin, team } = await createTestPanel();

  await removeMember(admin, team);

  assert.equal((await team.get('/projects')).status, 401);
});

test("keeps a removed member's sign-in to another panel", async () => {
  const { admin, team } = await createTestPanel();
  const otherSession = await joinOtherPanel(team);

  await removeMember(admin, team);

  const { panels } = await readBody(otherSession.get('/me'));
  assert.deepEqual(
    panels.map(({ id }) => id),
    [otherSession.panelId],
  );
});

test("keeps a removed member's comments under their name", async () => {
  const { admin, team, project } = await createTestPanel();
  const ticket = await createTestTicket(admin, project);
  await createTestComment(team, ticket);

  await removeMember(admin, team);

  const [comment] = await listItems(admin, `/tickets/${ticket.id}/comments`);
  assert.equal(comment.author.name, 'Marek');
});

test("unassigns only a removed member's open tickets", async () => {
  const { admin, team, project } = await createTestPanel();
  const openTicket = await createTestTicket(admin, project, { assigneeId: team.id });
  const doneTicket = await createTestTicket(admin, project, { assigneeId: team.id });
  await updateTestTicket(admin, doneTicket, { status: 'done' });

  await removeMember(admin, team);

  assert.equal((await readBody(admin.get(`/tickets/${openTicket.id}`))).assigneeId, null);
  assert.equal((await readBody(admin.get(`/tickets/${doneTicket.id}`))).assigneeId, team.id);
});

test("unassigns a removed member's done ticket when it is reopened", async () => {
  const { admin, team, project } = await createTestPanel();
  const ticket = await createTestTicket(admin, project, { assigneeId: team.id });
  await updateTestTicket(admin, ticket, { status: 'done' });
  await removeMember(admin, team);

  const { assigneeId } = await updateTestTicket(admin, ticket, { status: 'in_progress' });

  assert.equal(assigneeId, null);
});

test('takes a removed member off future meetings', async () => {
  const panel = await createTestPanel();
  const { admin, team, client } = panel;
  const meeting = await createProjectMeeting(panel);

  await removeMember(admin, client);

  const { participantIds } = await getTestMeeting(admin, meeting);
  assert.deepEqual(participantIds.toSorted(), [admin.id, team.id].sort());
});

test('sends a removed member no reminder, even on a phone that is signed in to another panel', async () => {
  const panel = await createTestPanel();
  const { admin, team, client } = panel;
  const otherSession = await joinOtherPanel(client);
  const meeting = await createProjectMeeting(panel);

  await removeMember(admin, client);
  await sendDueReminders(new Date(shiftInstant(meeting.startAt, -meeting.reminderMinutes)));

  assert.equal(await countReminderPushes(team), 1);
  assert.equal(await countReminderPushes(otherSession), 0);
});

test('does not notify a removed organizer who rejoins as a client of a decline', async () => {
  const panel = await createTestPanel();
  const { admin, team, client, project, panelId } = panel;
  const meeting = await createProjectMeeting({ ...panel, admin: team });
  await removeMember(admin, team);
  const formerOrganizer = await addTestMembership(team, {
    panelId,
    role: 'client',
    projectIds: [project.id],
  });

  await updateTestAttendance(client, meeting, { rsvpStatus: 'declined' });

  assert.deepEqual(await listItems(formerOrganizer, '/notifications'), []);
});
