import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { createTestPanel } from './helpers/members.js';
import { listRouteFields, sendRouteField } from './helpers/routeRequests.js';
import { ROUTE_TABLE } from './helpers/routeTable.js';
import { createScenario } from './helpers/scenario.js';

const SEED = 1207;
const RUNS_PER_FIELD = 12;

/** No field of any route accepts these. */
const INVALID_VALUES = {
  params: ['a\0b'],
  query: ['a\0b', ['new', 'new']],
  body: ['password\0', 'password\ud800', { toString: 1 }, [['new']], -1.5],
};

const edgeCaseStrings = fc.constantFrom(
  ...['2027-02-30T10:00:00Z', '2027-W05', '0000-01-01T00:00:00Z', '2999-12-31T23:59:59-14:00'],
  ...['1970-01-01T00:00:00Z', '2027-01-01T24:00:00Z', '2027-01-01T10:00:60Z', '2027-01-01T10:00:00+00:99'],
  ...["'; drop table tickets; --", '?', '\\?', ':panelId', '$1', '__proto__', '%', '1e99', 'x'.repeat(6000)],
);
const strings = fc.oneof(
  edgeCaseStrings,
  fc.string({ unit: 'binary', minLength: 1 }),
  fc.uuid(),
  fc.base64String({ minLength: 4 }),
);
const ARBITRARIES = {
  params: strings,
  query: fc.oneof(strings, fc.array(strings, { maxLength: 2 })),
  body: fc.oneof(strings, fc.jsonValue({ maxDepth: 2 }), fc.array(strings, { maxLength: 3 })),
};

const sharedScenario = await createScenario();

for (const route of Object.keys(ROUTE_TABLE)) {
  const fields = listRouteFields(route, sharedScenario);
  if (fields.length === 0) continue;

  test(`${route} names each field that has an invalid value`, async () => {
    for (const field of fields) {
      for (const value of INVALID_VALUES[field.location]) {
        const { status, body } = await sendRouteField(sharedScenario, route, field, value);

        assert.deepEqual(
          { value, status, names: Object.keys(body.fields ?? {}) },
          { value, status: 400, names: [field.name] },
        );
      }
    }
  });

  test(`${route} returns no 5xx for arbitrary values`, async () => {
    const scenario = route.startsWith('GET') ? sharedScenario : await createScenario();
    const fieldValues = fc.oneof(
      ...fields.map((field) => fc.tuple(fc.constant(field), ARBITRARIES[field.location])),
    );

    const property = fc.asyncProperty(fieldValues, async ([field, value]) => {
      const { status } = await sendRouteField(scenario, route, field, value);
      assert.ok(status < 500, `received status ${status}`);
    });

    await fc.assert(property, { seed: SEED, numRuns: fields.length * RUNS_PER_FIELD });
  });
}

for (const [description, body, expectedStatus] of [
  ['truncated JSON', '{"title": "a', 400],
  ['a JSON array', '[]', 400],
  ['JSON null', 'null', 400],
  ['deeply nested JSON', `{"title":${'['.repeat(50_000)}${']'.repeat(50_000)}}`, 400],
  ['a body over 256 kB', JSON.stringify({ title: 'x'.repeat(300_000) }), 413],
]) {
  test(`returns ${expectedStatus} for ${description}`, async () => {
    const { admin } = await createTestPanel();

    const response = await admin.post('/tickets').type('json').send(body);

    assert.equal(response.status, expectedStatus);
  });
}

test('returns 400 for a malformed percent-encoding in the path', async () => {
  const { admin } = await createTestPanel();

  const response = await admin.get('/tickets/%E0%A4%A');

  assert.equal(response.status, 400);
});

test('returns 400 for a multipart body without a boundary', async () => {
  const { admin } = await createTestPanel();

  const response = await admin.post('/media').type('multipart/form-data').send('x');

  assert.equal(response.status, 400);
});

test('returns 400 for a multipart body that is cut at any offset', async () => {
  const { admin } = await createTestPanel();
  const part = '--b\r\nContent-Disposition: form-data; name="file"; filename="a.txt"\r\n\r\ncontent\r\n--b';

  const property = fc.asyncProperty(fc.integer({ min: 1, max: part.length }), async (length) => {
    const request = admin.post('/media?mediaType=file').type('multipart/form-data; boundary=b');
    assert.equal((await request.send(part.slice(0, length))).status, 400);
  });

  await fc.assert(property, { seed: SEED, numRuns: 40 });
});
