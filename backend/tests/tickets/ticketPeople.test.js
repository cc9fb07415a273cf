import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  createOtherProject,
  createPanelWithTicket,
  createTestMember,
  createTestPanel,
} from '../helpers/members.js';
import { listNotifications } from '../helpers/notifications.js';
import { createTestTicket, listItems, postTicket, updateTestTicket } from '../helpers/records.js';

function patchAssignee(member, ticket, assigneeId) {
  return member.patch(`/tickets/${ticket.id}`).send({ assigneeId });
}

test("lists a client's own tickets and those filed for them by requesterId", async () => {
  const { team, client, project } = await createPanelWithTicket();
  await createTestTicket(team, project);
  await createTestTicket(team, project, { requesterId: client.id });

  const tickets = await listItems(client, '/tickets', { requesterId: client.id });

  assert.deepEqual(
    tickets.map(({ number, requester }) => `${number} ${requester.name}`),
    ['3 Anna', '1 Anna'],
  );
});

test('accepts null as requesterId', async () => {
  const { team, project } = await createTestPanel();

  const { requester } = await createTestTicket(team, project, { requesterId: null });

  assert.equal(requester, null);
});

test('notifies the requester of a status change', async () => {
  const { admin, client, project } = await createTestPanel();
  const ticket = await createTestTicket(admin, project, { requesterId: client.id });

  await updateTestTicket(admin, ticket, { status: 'done' });

  assert.equal((await listNotifications(client, 'status')).length, 1);
});

test('returns 400 for a requester who is not a client of the project', async () => {
  const { admin, team, project } = await createTestPanel();
  const { otherClient } = await createOtherProject(admin);

  for (const { id } of [team, otherClient]) {
    const { body } = await postTicket(admin, project, { requesterId: id });

    assert.deepEqual(body.fields, { requesterId: { code: 'unavailable' } });
  }
});

test('returns 403 when a client names another requester', async () => {
  const { panelId, client, project } = await createTestPanel();
  const otherClient = await createTestMember(panelId, 'client', { projectIds: [project.id] });

  await postTicket(client, project, { requesterId: otherClient.id }).expect(403);
});

test('assigns a ticket to one of two team members who take it at once', async () => {
  const { panelId, team, ticket } = await createPanelWithTicket();
  const members = [team, await createTestMember(panelId, 'team')];

  const responses = await Promise.all(members.map((member) => patchAssignee(member, ticket, member.id)));

  assert.deepEqual(responses.map(({ status }) => status).sort(), [200, 403]);
});

test('returns 403 when a team member assigns an unassigned ticket to a colleague', async () => {
  const { admin, team, ticket } = await createPanelWithTicket();

  await patchAssignee(team, ticket, admin.id).expect(403);
});

test('lets the assignee reassign or unassign a ticket', async () => {
  const { admin, team, project } = await createTestPanel();

  for (const assigneeId of [admin.id, null]) {
    const ticket = await createTestTicket(admin, project, { assigneeId: team.id });

    assert.equal((await updateTestTicket(team, ticket, { assigneeId })).assigneeId, assigneeId);
  }
});

test('returns 409 to a team member who expected a taken ticket to be unassigned', async () => {
  const { admin, team, project } = await createTestPanel();
  const ticket = await createTestTicket(admin, project, { assigneeId: admin.id });
  const fields = { assigneeId: team.id, expectedValues: { assigneeId: null } };

  await team.patch(`/tickets/${ticket.id}`).send(fields).expect(409);
});

test("accepts a team member's repeated reassignment, and records it once", async () => {
  const { admin, team, project } = await createTestPanel();
  const ticket = await createTestTicket(admin, project, { assigneeId: team.id });
  await patchAssignee(team, ticket, admin.id).expect(200);

  await patchAssignee(team, ticket, admin.id).expect(200);

  assert.equal((await listItems(admin, `/tickets/${ticket.id}/field-changes`)).length, 1);
});
