import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readBody } from './helpers/records.js';
import { buildRouteInput, sendRouteInput } from './helpers/routeRequests.js';
import { ROUTE_TABLE } from './helpers/routeTable.js';
import { createScenario } from './helpers/scenario.js';

const scenario = await createScenario();

for (const route of Object.keys(ROUTE_TABLE)) {
  const input = buildRouteInput(route, scenario);
  if (!input.body?.idempotencyKey) continue;

  test(`${route} returns the first record for a repeated idempotencyKey`, async () => {
    const record = await readBody(sendRouteInput(scenario.admin, route, input));

    assert.deepEqual(await readBody(sendRouteInput(scenario.admin, route, input)), record);
  });
}
