import assert from 'node:assert/strict';
import { test } from 'node:test';
import { updateTestProject } from '../helpers/records.js';
import { callRoute } from '../helpers/routeRequests.js';
import { ROUTE_TABLE } from '../helpers/routeTable.js';
import { createScenario } from '../helpers/scenario.js';

const ROUTES = Object.keys(ROUTE_TABLE);
const ADMIN_READ_ROUTES = ROUTES.filter(
  (route) => route.startsWith('GET') && ROUTE_TABLE[route].access.admin === 'ok',
);

async function createArchivedScenario() {
  const scenario = await createScenario();
  await updateTestProject(scenario.admin, scenario.project, { archived: true });
  return scenario;
}

for (const route of ROUTES.filter((name) => ROUTE_TABLE[name].isProjectWrite)) {
  test(`${route} returns 409 until the project is restored`, async () => {
    const scenario = await createArchivedScenario();
    const { admin, project } = scenario;

    const archivedResponse = await callRoute(admin, route, scenario);
    await updateTestProject(admin, project, { archived: false });
    const restoredResponse = await callRoute(admin, route, scenario);

    assert.deepEqual([archivedResponse.status, restoredResponse.ok], [409, true]);
  });
}

test('an archived project can leave its workspace, which can then be deleted', async () => {
  const { admin, project, params } = await createArchivedScenario();

  const { archived } = await updateTestProject(admin, project, { workspaceId: params.workspaceId });

  const response = await admin.delete(`/workspaces/${project.workspaceId}`);
  assert.deepEqual([archived, response.status], [true, 204]);
});

test('every read succeeds on an archived project', async () => {
  const scenario = await createArchivedScenario();
  const failedRoutes = [];

  for (const route of ADMIN_READ_ROUTES) {
    const response = await callRoute(scenario.admin, route, scenario);
    if (!response.ok) failedRoutes.push(route);
  }

  assert.deepEqual(failedRoutes, []);
});
