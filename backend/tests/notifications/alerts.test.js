import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { addHours } from 'date-fns/addHours';
import { subHours } from 'date-fns/subHours';
import { db } from '../../src/config/database.js';
import { createTestGoal } from '../helpers/goals.js';
import { addTestMembership, createPanelWithTicket, createTestPanel } from '../helpers/members.js';
import {
  createTestComment,
  createTestTicket,
  listItems,
  readBody,
  updateTestProject,
  updateTestTicket,
} from '../helpers/records.js';

async function listAlerts(member, field) {
  await db('sessions').where('userId', member.id).update({ pushToken: null });
  return (await listItems(member, '/notifications/alerts')).map((alert) => alert[field]);
}

test("lists the unread notifications of all the user's panels, newest first", async () => {
  const { team, client, project } = await createPanelWithTicket();
  const otherPanel = await createTestPanel();
  await addTestMembership(team, { panelId: otherPanel.panelId, role: 'team' });
  await readBody(team.post('/notifications/read-all'));

  await createTestTicket(client, project, { title: 'First' });
  await createTestTicket(otherPanel.client, otherPanel.project, { title: 'Second' });

  assert.deepEqual(await listAlerts(team, 'preview'), ['Second', 'First']);
});

test('lists nothing for a session that receives pushes', async () => {
  const { team } = await createPanelWithTicket();

  assert.deepEqual(await listItems(team, '/notifications/alerts'), []);
  assert.deepEqual(await listAlerts(team, 'template'), ['ticket_new']);
});

test('lists no internal note for a client', async () => {
  const { admin, client, ticket } = await createPanelWithTicket();
  await createTestComment(admin, ticket, { text: 'Reply' });

  await createTestComment(admin, ticket, { text: 'Note', isInternal: true });

  assert.deepEqual(await listAlerts(client, 'preview'), ['Reply']);
});

test('lists nothing of a project that a client has lost', async () => {
  const { admin, client, project, ticket } = await createPanelWithTicket();
  await createTestComment(admin, ticket);

  await updateTestProject(admin, project, { clientIds: [] });

  assert.deepEqual(await listAlerts(client, 'preview'), []);
});

describe('a deadline notification that was stored 21 hours ago', () => {
  async function createNotifiedDeadline(createTarget) {
    const { admin, project } = await createTestPanel();
    const deadline = addHours(new Date(), 3);
    const target = await createTarget(admin, project, deadline.toISOString());
    await db('notifications').insert({
      userId: admin.id,
      panelId: admin.panelId,
      projectId: project.id,
      targetId: target.id,
      type: 'deadline',
      params: { title: target.title, remainingMinutes: 24 * 60 },
      ...(target.dueAt
        ? { template: 'ticket_due', ticketId: target.id }
        : { template: 'goal_due', goalId: target.id }),
    });
    return { admin, target };
  }

  const createDueTicket = (admin, project, dueAt) => createTestTicket(admin, project, { dueAt });
  const createDueGoal = (admin, project, deadline) => createTestGoal(admin, project, { deadline });

  for (const [createTarget, expectedText] of [
    [createDueTicket, '#1 in Website is due in 3 hours'],
    [createDueGoal, 'Public launch in Website is due in 3 hours'],
  ]) {
    test(`reads "${expectedText}"`, async () => {
      const { admin } = await createNotifiedDeadline(createTarget);

      assert.deepEqual(await listAlerts(admin, 'text'), [expectedText]);
    });
  }

  for (const [state, changes] of Object.entries({
    done: { status: 'done' },
    overdue: { dueAt: subHours(new Date(), 1).toISOString() },
    postponed: { dueAt: addHours(new Date(), 48).toISOString() },
  })) {
    test(`is left out once the ticket is ${state}`, async () => {
      const { admin, target } = await createNotifiedDeadline(createDueTicket);

      await updateTestTicket(admin, target, changes);

      assert.deepEqual(await listAlerts(admin, 'text'), []);
    });
  }
});
