import assert from 'node:assert/strict';
import { test } from 'node:test';
import { range } from 'es-toolkit';
import { db } from '../src/config/database.js';
import { setPushTransport } from '../src/services/push.service.js';
import { createTestInvite } from './helpers/accounts.js';
import { createTestGoal } from './helpers/goals.js';
import { createProjectMeeting } from './helpers/meetings.js';
import { createTestMember } from './helpers/members.js';
import {
  createTestComment,
  createTestMessage,
  createTestProject,
  createTestTicket,
  createTestWorkspace,
  readBody,
  updateTestTicket,
} from './helpers/records.js';
import { createTestRelease } from './helpers/releases.js';
import { callRoute } from './helpers/routeRequests.js';
import { ROUTE_TABLE } from './helpers/routeTable.js';
import { createScenario } from './helpers/scenario.js';
import { waitForJobs } from './helpers/testServer.js';

function addRowToEveryList(scenario, index) {
  const { admin, client, panelId, project, params } = scenario;
  const ticket = { id: params.ticketId };
  return Promise.all([
    createTestMember(panelId, 'client'),
    createTestInvite(admin),
    createTestWorkspace(admin, 'Retainers'),
    createTestProject(admin),
    createTestTicket(client, project),
    updateTestTicket(admin, ticket, { status: index % 2 === 0 ? 'done' : 'new' }),
    createTestComment(client, ticket),
    createTestMessage(client, project),
    createTestGoal(admin, project),
    createProjectMeeting(scenario, { ticketIds: [ticket.id] }),
    createTestRelease(admin, project, { files: [], links: ['example.com'] }),
    callRoute(client, 'GET /releases/:releaseId/files/:fileName', scenario),
  ]);
}

function isAuthenticatedRead(route) {
  return route.startsWith('GET') && ROUTE_TABLE[route].access.anonymous === 401;
}

async function countStatements(route, scenario) {
  const statements = [];
  const recordStatement = (statement) => statements.push(statement);
  db.on('query', recordStatement);
  await readBody(callRoute(scenario.admin, route, scenario));
  db.off('query', recordStatement);
  return statements.length;
}

// Without a transport there are no push jobs, whose statements would be counted too.
setPushTransport(null);
const smallScenario = await createScenario();
const largeScenario = await createScenario({ plan: 'pro' });
for (const index of range(100)) await addRowToEveryList(largeScenario, index);
await waitForJobs();

for (const route of Object.keys(ROUTE_TABLE).filter(isAuthenticatedRead)) {
  test(`${route} runs as many statements with 100 more rows`, async () => {
    const expectedCount = await countStatements(route, smallScenario);

    assert.ok(expectedCount > 0);
    assert.equal(await countStatements(route, largeScenario), expectedCount);
  });
}
