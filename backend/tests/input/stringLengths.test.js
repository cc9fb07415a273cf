import assert from 'node:assert/strict';
import { test } from 'node:test';
import { listRouteFields, sendRouteField } from '../helpers/routeRequests.js';
import { ROUTE_TABLE } from '../helpers/routeTable.js';
import { createScenario } from '../helpers/scenario.js';

// Unicode normalization reorders combining marks of alternating classes, in quadratic time.
const MARK_PAIR = '\u0301\u0316';
// A URL must fit in Node's 16 kB of headers.
const OVERSIZED_STRINGS = {
  params: MARK_PAIR.repeat(1000),
  query: MARK_PAIR.repeat(1000),
  body: MARK_PAIR.repeat(60_000),
};

const scenario = await createScenario();

for (const route of Object.keys(ROUTE_TABLE)) {
  for (const field of listRouteFields(route, scenario)) {
    test(`${route} rejects an oversized ${field.name} before normalizing it`, async (context) => {
      const { mock } = context.mock.method(String.prototype, 'normalize');

      const { status, body } = await sendRouteField(
        scenario,
        route,
        field,
        OVERSIZED_STRINGS[field.location],
      );

      assert.deepEqual([status, Object.keys(body.fields ?? {})], [400, [field.name]]);
      assert.equal(mock.calls.filter((call) => call.this.includes(MARK_PAIR)).length, 0);
    });
  }
}

for (const [route, name, value, limit] of [
  ['POST /tickets', 'title', 'Cart'.padEnd(100_000), 120],
  ['POST /projects/:projectId/releases', 'links', ['example.com'.padEnd(100_000)], 2000],
]) {
  test(`${route} checks the length of ${name} before trimming`, async () => {
    const { body } = await sendRouteField(scenario, route, { location: 'body', name }, value);

    assert.deepEqual(body.fields, { [name]: { code: 'too_long', limit } });
  });
}
