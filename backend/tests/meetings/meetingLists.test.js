import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { db } from '../../src/config/database.js';
import {
  createProjectMeeting,
  createTestMeeting,
  shiftInstant,
  updateTestAttendance,
} from '../helpers/meetings.js';
import { addTestMembership, createTestPanel } from '../helpers/members.js';
import { createTestTicket, listItems, readBody, updateTestProject } from '../helpers/records.js';

function getPastInstant(dayCount) {
  return shiftInstant(new Date(), -dayCount * 24 * 60);
}

async function listIds(member, path) {
  return (await listItems(member, path)).map((item) => item.id);
}

describe('GET /me/meetings', () => {
  test("lists the attended meetings of all the user's panels", async () => {
    const { admin, team } = await createTestPanel();
    const otherPanel = await createTestPanel();
    await addTestMembership(team, { panelId: otherPanel.panelId, role: 'team' });
    const meeting = await createTestMeeting(admin, { participantIds: [team.id] });
    const otherMeeting = await createTestMeeting(otherPanel.admin, { participantIds: [team.id] });
    await createTestMeeting(admin);

    assert.deepEqual(await listIds(team, '/me/meetings'), [meeting.id, otherMeeting.id]);
  });

  test('lists only meetings that end after windowStart, the UTC midnight 30 days ago', async () => {
    const { admin } = await createTestPanel();
    const expiredMeeting = await createTestMeeting(admin, { startAt: getPastInstant(31.1) });
    const recentMeeting = await createTestMeeting(admin, { startAt: getPastInstant(30) });

    const { items, windowStart } = await readBody(admin.get('/me/meetings'));

    assert.deepEqual(
      items.map((item) => item.id),
      [recentMeeting.id],
    );
    assert.ok(expiredMeeting.endAt < windowStart && windowStart < recentMeeting.endAt);
    assert.match(windowStart, /T00:00:00.000Z$/);
  });

  test('reports that meeting notifications are muted', async () => {
    const { admin } = await createTestPanel();
    await admin.patch('/me/notification-settings').send({ meetings: false }).expect(200);

    const { areRemindersMuted } = await readBody(admin.get('/me/meetings'));

    assert.equal(areRemindersMuted, true);
  });

  test('omits a declined meeting', async () => {
    const panel = await createTestPanel();
    const meeting = await createProjectMeeting(panel);

    await updateTestAttendance(panel.client, meeting, { rsvpStatus: 'declined' });

    assert.deepEqual(await listIds(panel.client, '/me/meetings'), []);
  });

  test('keeps only the past meetings of an archived project', async () => {
    const panel = await createTestPanel();
    const pastMeeting = await createProjectMeeting(panel, { startAt: getPastInstant(1) });
    await createProjectMeeting(panel);

    await updateTestProject(panel.admin, panel.project, { archived: true });

    assert.deepEqual(await listIds(panel.client, '/me/meetings'), [pastMeeting.id]);
  });

  test('omits a meeting whose time passed while its project was archived', async () => {
    const panel = await createTestPanel();
    await createProjectMeeting(panel, { startAt: getPastInstant(1) });
    await updateTestProject(panel.admin, panel.project, { archived: true });

    await db('projects')
      .where('id', panel.project.id)
      .update({ archivedAt: getPastInstant(2) });

    assert.deepEqual(await listIds(panel.client, '/me/meetings'), []);
  });

  test('omits all meetings of a project that was taken from the client', async () => {
    const panel = await createTestPanel();
    await createProjectMeeting(panel, { startAt: getPastInstant(1) });
    await createProjectMeeting(panel);

    await updateTestProject(panel.admin, panel.project, { clientIds: [] });

    assert.deepEqual(await listIds(panel.client, '/me/meetings'), []);
  });
});

describe('GET /tickets/:id/meetings', () => {
  test('lists the upcoming meetings that have the ticket on their agenda', async () => {
    const panel = await createTestPanel();
    const ticket = await createTestTicket(panel.client, panel.project);
    const { id, title, startAt, endAt } = await createProjectMeeting(panel, { ticketIds: [ticket.id] });
    await createProjectMeeting(panel, { ticketIds: [ticket.id], startAt: getPastInstant(1) });
    await createProjectMeeting(panel);

    const meetings = await listItems(panel.client, `/tickets/${ticket.id}/meetings`);

    assert.deepEqual(meetings, [{ id, title, startAt, endAt, seriesId: null }]);
  });

  test('hides a meeting from a client who is not a participant', async () => {
    const panel = await createTestPanel();
    const ticket = await createTestTicket(panel.client, panel.project);
    await createProjectMeeting(panel, { ticketIds: [ticket.id], participantIds: [] });

    assert.deepEqual(await listIds(panel.client, `/tickets/${ticket.id}/meetings`), []);
  });
});
