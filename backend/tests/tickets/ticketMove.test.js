import assert from 'node:assert/strict';
import { test } from 'node:test';
import { mapValues } from 'es-toolkit';
import { getStatusAndCode } from '../helpers/accounts.js';
import { createTestApproval, postDecision } from '../helpers/approvals.js';
import { createProjectMeeting, getTestMeeting } from '../helpers/meetings.js';
import { createTestMember, createTestPanel } from '../helpers/members.js';
import { createMoveScenario, getCounters, requestMove } from '../helpers/moves.js';
import { listNotifications } from '../helpers/notifications.js';
import {
  createTestComment,
  createTestMessage,
  createTestProject,
  createTestTicket,
  deleteTestProject,
  listItems,
  readBody,
  updateTestProject,
  updateTestTicket,
  uploadTestPhoto,
} from '../helpers/records.js';
import { connectTestSocket } from '../helpers/sockets.js';

test('keeps the number and the thread', async () => {
  const scenario = await createMoveScenario();
  const { admin, ticket, otherClient } = scenario;
  const comment = await createTestComment(admin, ticket);

  const { number, projectName } = await readBody(requestMove(scenario));

  assert.deepEqual([number, projectName], [ticket.number, 'Online shop']);
  assert.deepEqual(await listItems(otherClient, `/tickets/${ticket.id}/comments`), [comment]);
});

test('fixes both counters when the same request changes the status', async () => {
  const scenario = await createMoveScenario();

  await readBody(requestMove(scenario, { status: 'done' }));

  assert.deepEqual(await getCounters(scenario.admin, scenario.project), { openCount: 0, doneCount: 0 });
  assert.deepEqual(await getCounters(scenario.admin, scenario.otherProject), { openCount: 0, doneCount: 1 });
});

for (const [owner, attachPhotos] of [
  ['ticket', updateTestTicket],
  ['comment', createTestComment],
]) {
  test(`moves the photo of a ${owner} to the target project`, async () => {
    const scenario = await createMoveScenario();
    const { admin, client, otherClient, project, ticket } = scenario;
    const { url } = await uploadTestPhoto(admin);
    await attachPhotos(admin, ticket, { photoUrls: [url] });

    await readBody(requestMove(scenario));

    assert.equal((await client.get(url)).status, 404);
    await deleteTestProject(admin, project);
    assert.equal((await otherClient.get(url)).status, 200);
  });
}

test('deletes the notifications of a client who loses the ticket', async () => {
  const scenario = await createMoveScenario();
  await createTestComment(scenario.admin, scenario.ticket);

  await readBody(requestMove(scenario));

  assert.deepEqual(await listItems(scenario.client, '/notifications'), []);
});

test('keeps the notifications of staff, under the target project', async () => {
  const scenario = await createMoveScenario();

  await readBody(requestMove(scenario));

  const [notification] = await listNotifications(scenario.admin, 'ticket_new');
  assert.equal(notification.projectId, scenario.otherProject.id);
});

test('removes the ticket from agendas', async () => {
  const scenario = await createMoveScenario();
  const meeting = await createProjectMeeting(scenario, { ticketIds: [scenario.ticket.id] });

  await readBody(requestMove(scenario));

  assert.deepEqual((await getTestMeeting(scenario.client, meeting)).ticketIds, []);
});

test('refuses to move a ticket away from the client who approved it', async () => {
  const scenario = await createMoveScenario();
  const approval = await createTestApproval(scenario.admin, scenario.ticket);
  await readBody(postDecision(scenario.client, approval, 'approved'));

  const { body } = await requestMove(scenario);

  assert.equal(body.code, 'client_outside_project');
});

test('withdraws a pending approval when the target has no client', async () => {
  const { admin, ticket } = await createMoveScenario();
  await createTestApproval(admin, ticket);

  await readBody(requestMove({ admin, ticket, otherProject: await createTestProject(admin) }));

  const [{ status }] = await listItems(admin, `/tickets/${ticket.id}/approvals`);
  assert.equal(status, 'withdrawn');
});

test('ends a wait for the client when the target has no client', async () => {
  const { admin, ticket } = await createMoveScenario();
  await updateTestTicket(admin, ticket, { status: 'unclear' });

  const movedTicket = await updateTestTicket(admin, ticket, {
    projectId: (await createTestProject(admin)).id,
  });

  assert.equal(movedTicket.awaitingParty, null);
});

test("sends each project's clients an event that names only their project", async () => {
  const scenario = await createMoveScenario();
  const sockets = await Promise.all([scenario.client, scenario.otherClient].map(connectTestSocket));

  await readBody(requestMove(scenario));

  const payloads = await Promise.all(sockets.map((socket) => socket.readPayloads('resource.changed')));
  assert.deepEqual(
    payloads.map((changes) => changes.map(({ projectId }) => projectId)),
    [[scenario.project.id], [scenario.otherProject.id]],
  );
});

for (const [appearance, createAppearance] of Object.entries({
  created: ({ client, project }) => createTestTicket(client, project),
  requested: ({ admin, client, project }) => createTestTicket(admin, project, { requesterId: client.id }),
  'commented on': ({ client, ticket }) => createTestComment(client, ticket),
  'was on the staff when they created': async ({ admin, team, ticket }) => {
    await readBody(admin.patch(`/members/${team.id}`).send({ role: 'client' }));
    return ticket;
  },
  'is mentioned in the source message of': async ({ admin, client, project }) => {
    const message = await createTestMessage(admin, project, { text: '@Anna', mentionedUserIds: [client.id] });
    return createTestTicket(admin, project, { messageId: message.id });
  },
  'is mentioned in': ({ admin, client, ticket }) =>
    createTestComment(admin, ticket, { text: '@Anna', mentionedUserIds: [client.id] }),
})) {
  test(`returns 409 while a client who ${appearance} the ticket is not on the target`, async () => {
    const scenario = await createMoveScenario();
    const record = await createAppearance(scenario);

    const response = await requestMove({ ...scenario, ticket: { id: record.ticketId ?? record.id } });

    assert.deepEqual(getStatusAndCode(response), [409, 'client_outside_project']);
  });
}

test('moves a ticket whose client is on both projects', async () => {
  const scenario = await createMoveScenario();
  await createTestComment(scenario.client, scenario.ticket);
  await updateTestProject(scenario.admin, scenario.otherProject, { clientIds: [scenario.client.id] });

  assert.equal((await requestMove(scenario)).status, 200);
});

for (const projectKey of ['project', 'otherProject']) {
  test(`returns 409 when ${projectKey} is archived`, async () => {
    const scenario = await createMoveScenario();
    await updateTestProject(scenario.admin, scenario[projectKey], { archived: true });

    assert.deepEqual(getStatusAndCode(await requestMove(scenario)), [409, 'project_archived']);
  });
}

test("returns 403 for a team member's own ticket", async () => {
  const scenario = await createMoveScenario();

  assert.equal((await requestMove({ ...scenario, admin: scenario.team })).status, 403);
});

test("accepts the ticket's own projectId in a team member's edit", async () => {
  const { team, project, ticket } = await createMoveScenario();

  const { title } = await updateTestTicket(team, ticket, { projectId: project.id, title: 'Cart' });

  assert.equal(title, 'Cart');
});

test("returns 404 for another panel's project", async () => {
  const { project } = await createTestPanel();

  assert.equal((await requestMove(await createMoveScenario(), { projectId: project.id })).status, 404);
});

test('returns 409 when the ticket has left the expected project', async () => {
  const scenario = await createMoveScenario();
  await readBody(requestMove(scenario, { projectId: (await createTestProject(scenario.admin)).id }));

  const response = await requestMove(scenario, { expectedValues: { projectId: scenario.project.id } });

  assert.deepEqual(getStatusAndCode(response), [409, 'edit_conflict']);
});

test('previews who gains, loses and blocks the ticket, and its former clients', async () => {
  const { admin, client, panelId, project, otherProject, ticket } = await createMoveScenario();
  const formerClient = await createTestMember(panelId, 'client', { name: 'Ewa', projectIds: [project.id] });
  await createTestMember(panelId, 'client', { name: 'Jan', projectIds: [project.id] });
  await createTestMember(panelId, 'client', { name: 'Zofia', projectIds: [project.id, otherProject.id] });
  await createTestComment(client, ticket);
  await createTestComment(formerClient, ticket);
  await readBody(admin.delete(`/members/${formerClient.id}`));

  const preview = await readBody(
    admin.get(`/tickets/${ticket.id}/move-preview?projectId=${otherProject.id}`),
  );

  assert.deepEqual(
    mapValues(preview, (people) => people.map(({ name }) => name)),
    {
      gainingClients: ['Tomasz'],
      losingClients: ['Anna', 'Jan'],
      blockingClients: ['Anna'],
      formerClients: ['Ewa'],
    },
  );
});
