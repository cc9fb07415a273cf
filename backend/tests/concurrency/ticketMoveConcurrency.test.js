import assert from 'node:assert/strict';
import { test } from 'node:test';
import { db } from '../../src/config/database.js';
import { countBlockedConnections, queueOnRowLock } from '../helpers/locks.js';
import { postMeeting } from '../helpers/meetings.js';
import { createMoveScenario, getCounters, requestMove } from '../helpers/moves.js';
import { listNotifications } from '../helpers/notifications.js';
import { updateTestProject } from '../helpers/records.js';
import { waitUntil } from '../helpers/waitUntil.js';

/** Returns the statuses of the move and of `request`, which starts before the move commits. */
function queueBehindMove(scenario, request) {
  return queueOnRowLock('tickets', scenario.ticket.id, [requestMove(scenario), request]);
}

test('counts a repeated move once', async () => {
  const scenario = await createMoveScenario();

  assert.deepEqual(await queueBehindMove(scenario, requestMove(scenario)), [200, 200]);
  assert.equal((await getCounters(scenario.admin, scenario.otherProject)).openCount, 1);
});

test("notifies only the target's clients of a concurrent comment", async () => {
  const scenario = await createMoveScenario();
  const { team, client, otherClient, ticket } = scenario;

  await queueBehindMove(scenario, team.post(`/tickets/${ticket.id}/comments`).send({ text: 'Fixed' }));

  assert.equal((await listNotifications(otherClient, 'comment')).length, 1);
  assert.deepEqual(await listNotifications(client, 'comment'), []);
});

test('returns 404 for a concurrent comment of a client who loses the ticket', async () => {
  const scenario = await createMoveScenario();
  const request = scenario.client.post(`/tickets/${scenario.ticket.id}/comments`).send({ text: 'Hello' });

  assert.deepEqual(await queueBehindMove(scenario, request), [200, 404]);
});

test('refuses a concurrent agenda link in the source project', async () => {
  const scenario = await createMoveScenario();
  const request = postMeeting(scenario.team, {
    projectId: scenario.project.id,
    ticketIds: [scenario.ticket.id],
  });

  assert.deepEqual(await queueBehindMove(scenario, request), [200, 400]);
});

test('checks the project that a ticket is in after the wait for its lock', async () => {
  const { admin, ticket, otherProject } = await createMoveScenario();
  await updateTestProject(admin, otherProject, { archived: true });
  const request = admin.post(`/tickets/${ticket.id}/comments`).send({ text: 'Fixed' });
  let statusPromise;

  await db.transaction(async (transaction) => {
    await transaction('tickets').where('id', ticket.id).update({ projectId: otherProject.id });
    statusPromise = request.then(({ status }) => status);
    await waitUntil(async () => (await countBlockedConnections()) === 1);
  });

  assert.equal(await statusPromise, 409);
});
