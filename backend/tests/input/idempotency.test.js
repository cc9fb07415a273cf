import assert from 'node:assert/strict';
import { test } from 'node:test';
import { omit } from 'es-toolkit';
import { readBody } from '../helpers/records.js';
import { buildRouteInput, sendRouteInput } from '../helpers/routeRequests.js';
import { ROUTE_TABLE } from '../helpers/routeTable.js';
import { createScenario } from '../helpers/scenario.js';

// A background job may change these between two requests.
const JOB_UPDATED_FIELDS = ['mailStatus'];

const scenario = await createScenario();

for (const route of Object.keys(ROUTE_TABLE)) {
  const input = buildRouteInput(route, scenario);
  if (!input.body?.idempotencyKey) continue;
  const caller = ROUTE_TABLE[route].access.admin === 'ok' ? scenario.admin : scenario.client;

  test(`${route} returns the first record for a repeated idempotencyKey`, async () => {
    const record = await readBody(sendRouteInput(caller, route, input));

    const repeatedRecord = await readBody(sendRouteInput(caller, route, input));

    assert.deepEqual(omit(repeatedRecord, JOB_UPDATED_FIELDS), omit(record, JOB_UPDATED_FIELDS));
  });
}
