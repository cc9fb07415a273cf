import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createApp } from '../src/app.js';
import { createTestInvite } from './helpers/accounts.js';
import { createApiClient } from './helpers/members.js';
import { readBody } from './helpers/records.js';
import { callRoute } from './helpers/routeRequests.js';
import { ROUTE_TABLE } from './helpers/routeTable.js';
import { createOutsiders, createScenario } from './helpers/scenario.js';
import { connectTestSocket } from './helpers/sockets.js';
import { sentPushes, waitForJobs } from './helpers/testServer.js';

function listRoutes(router) {
  return router.stack.flatMap(({ route, handle }) => {
    if (route) return Object.keys(route.methods).map((method) => `${method.toUpperCase()} ${route.path}`);
    return handle.stack ? listRoutes(handle) : [];
  });
}

async function createScenarioWithCallers() {
  const scenario = await createScenario();
  return { ...scenario, ...(await createOutsiders(scenario)), anonymous: createApiClient() };
}

/** Returns the scenario's ids, names and addresses that occur anywhere in `value`. */
function findLeaks(value, { params, project, client }) {
  const secrets = [...Object.values(params), project.name, client.name, client.email];
  return secrets.filter((secret) => JSON.stringify(value).includes(secret));
}

const readOnlyScenario = await createScenarioWithCallers();

test('the route table has a row for every route', () => {
  assert.deepEqual(Object.keys(ROUTE_TABLE).sort(), listRoutes(createApp({}).router).sort());
});

for (const [route, { access }] of Object.entries(ROUTE_TABLE)) {
  const isRead = route.startsWith('GET');
  const authorizedRole = ['admin', 'team', 'client'].find((role) => access[role] === 'ok');

  test(`${route} returns the expected status to each caller`, async () => {
    const statuses = {};
    const scenario = isRead ? readOnlyScenario : await createScenarioWithCallers();

    for (const callerName of Object.keys(access)) {
      const response = await callRoute(scenario[callerName], route, scenario);
      statuses[callerName] = response.ok ? 'ok' : response.status;
      // An invite can be accepted only once.
      if (route === 'POST /auth/invite/accept')
        scenario.invite = await createTestInvite(scenario.admin, { role: 'client' });
    }

    assert.deepEqual(statuses, access);
  });

  if (isRead) {
    test(`${route} reveals nothing of the project to outsiders`, async () => {
      const { otherAdmin, otherClient, removedMember } = readOnlyScenario;

      const responses = await Promise.all(
        [otherAdmin, otherClient, removedMember].map((caller) => callRoute(caller, route, readOnlyScenario)),
      );

      assert.deepEqual(
        findLeaks(
          responses.map((response) => response.body),
          readOnlyScenario,
        ),
        [],
      );
    });
  } else if (authorizedRole) {
    test(`${route} sends outsiders no event or push about the project`, async () => {
      const scenario = await createScenarioWithCallers();
      const { otherAdmin, otherClient, removedMember } = scenario;
      const sockets = await Promise.all([otherAdmin, otherClient].map(connectTestSocket));

      await readBody(callRoute(scenario[authorizedRole], route, scenario));

      await waitForJobs();
      const pushTokens = [otherAdmin, otherClient, removedMember].map((member) => member.pushToken);
      const pushes = sentPushes.filter((push) => pushTokens.includes(push.token));
      const frames = await Promise.all(sockets.map((socket) => socket.readFrames()));
      assert.deepEqual(findLeaks([frames, pushes], scenario), []);
    });
  }
}
