import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createPanelWithTicket } from '../helpers/members.js';
import { listNotifications } from '../helpers/notifications.js';
import { listItems, readBody, updateTestTicket } from '../helpers/records.js';

const DUE_AT = '2030-01-07T10:00:00.000Z';

test('lists the changed fields, newest first', async () => {
  const { admin, team, client, ticket } = await createPanelWithTicket();
  await updateTestTicket(team, ticket, { assigneeId: team.id });
  await updateTestTicket(admin, ticket, { priority: 'high', category: 'bug', title: 'Cart fails' });
  await updateTestTicket(admin, ticket, { category: 'idea' });
  await updateTestTicket(admin, ticket, { dueAt: DUE_AT });
  await updateTestTicket(admin, ticket, { dueAt: DUE_AT });

  const changes = await listItems(client, `/tickets/${ticket.id}/field-changes`);

  assert.deepEqual(
    changes.map(({ field, from, to, by }) => [field, from, to, by.name]),
    [
      ['dueAt', null, DUE_AT, 'Olga'],
      ['category', 'bug', 'idea', 'Olga'],
      ['priority', 'normal', 'high', 'Olga'],
      ['assigneeId', null, team.id, 'Marek'],
    ],
  );
});

test("records the handover of a removed member's ticket with both people", async () => {
  const { admin, team, ticket } = await createPanelWithTicket();
  await updateTestTicket(team, ticket, { assigneeId: team.id });

  await readBody(admin.delete(`/members/${team.id}`).query({ successorId: admin.id }));

  const [{ fromUser, toUser }] = await listItems(admin, `/tickets/${ticket.id}/field-changes`);
  assert.deepEqual([fromUser.name, toUser.name], ['Marek', 'Olga']);
});

for (const [description, expectedName, changeAccess] of [
  ['is removed', 'Olga', ({ admin, team }) => admin.delete(`/members/${team.id}`)],
  ['is demoted', 'Olga', ({ admin, team }) => admin.patch(`/members/${team.id}`).send({ role: 'client' })],
  ['leaves', 'Marek', ({ team }) => team.delete('/me/membership')],
]) {
  test(`records the unassignment when the assignee ${description}`, async () => {
    const panel = await createPanelWithTicket();
    const { admin, team, ticket } = panel;
    await updateTestTicket(team, ticket, { assigneeId: team.id });

    await readBody(changeAccess(panel));

    const [{ from, to, by }] = await listItems(admin, `/tickets/${ticket.id}/field-changes`);
    assert.deepEqual([from, to, by.name], [team.id, null, expectedName]);
  });
}

test("records the unassignment when a removed member's ticket is reopened", async () => {
  const { admin, team, ticket } = await createPanelWithTicket();
  await updateTestTicket(admin, ticket, { assigneeId: team.id, status: 'done' });
  await readBody(admin.delete(`/members/${team.id}`));

  await updateTestTicket(admin, ticket, { status: 'in_progress' });

  const [{ from, to }] = await listItems(admin, `/tickets/${ticket.id}/field-changes`);
  assert.deepEqual([from, to], [team.id, null]);
});

for (const [field, isMarked] of [
  ['description', true],
  ['title', false],
]) {
  test(`an edit of the ${field} ${isMarked ? 'sets' : 'does not set'} descriptionEditedAt`, async () => {
    const { client, ticket } = await createPanelWithTicket();

    const { descriptionEditedAt } = await updateTestTicket(client, ticket, { [field]: 'Cart fails' });

    assert.equal(descriptionEditedAt !== null, isMarked);
  });
}

test('notifies the requester and the assignee of a changed and a removed due date', async () => {
  const { admin, team, client, ticket } = await createPanelWithTicket();
  await updateTestTicket(admin, ticket, { assigneeId: team.id, dueAt: DUE_AT });
  await updateTestTicket(admin, ticket, { dueAt: null });

  for (const member of [client, team]) {
    const [removal, change] = await listNotifications(member, 'deadline');

    assert.equal(removal.text, 'Olga removed the due date of #1 in Website');
    assert.match(change.preview, /^Monday, 7 January/);
  }
});
