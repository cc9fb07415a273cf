import assert from 'node:assert/strict';
import { readdir } from 'node:fs/promises';
import { test } from 'node:test';
import { body, query } from 'express-validator';
import { allowNull, checkBoolean, checkQueryBoolean } from '../../src/validations/fields.js';
import { runRules } from '../../src/validations/runRules.js';

const VALIDATIONS_URL = new URL('../../src/validations/', import.meta.url);

async function importAllRules() {
  const fileNames = (await readdir(VALIDATIONS_URL)).filter((name) => name.endsWith('.validation.js'));
  const modules = await Promise.all(fileNames.map((name) => import(new URL(name, VALIDATIONS_URL))));
  return modules.flatMap(Object.values).filter(Array.isArray).flat();
}

const REQUIRED_RULE = checkBoolean(body('flag'));
const OPTIONAL_RULE = checkBoolean(body('flag').optional());
const NULLABLE_RULE = checkBoolean(allowNull(body('flag')));
const OPTIONAL_QUERY_RULE = checkQueryBoolean(query('flag').optional());

for (const [description, rule, sources, expectedValues] of [
  ['an absent optional field', OPTIONAL_RULE, { body: {} }, {}],
  ['an optional field without a body', OPTIONAL_RULE, {}, {}],
  ['an optional field that is false', OPTIONAL_RULE, { body: { flag: false } }, { flag: false }],
  ['a nullable field that is null', NULLABLE_RULE, { body: { flag: null } }, { flag: null }],
  ['a field of the same name in another source', OPTIONAL_RULE, { body: {}, query: { flag: 'x' } }, {}],
]) {
  test(`runRules accepts ${description}`, async () => {
    const { values, errors } = await runRules([rule], sources);

    assert.deepEqual([values, errors.array()], [expectedValues, []]);
  });
}

for (const [description, rule, sources, expectedCode] of [
  ['an absent required field', REQUIRED_RULE, { body: {} }, 'required'],
  ['an optional field that is null', OPTIONAL_RULE, { body: { flag: null } }, 'invalid'],
  ['an empty optional query parameter', OPTIONAL_QUERY_RULE, { query: { flag: '' } }, 'invalid'],
]) {
  test(`runRules rejects ${description}`, async () => {
    const { errors } = await runRules([rule], sources);

    assert.deepEqual(errors.mapped().flag.msg, { code: expectedCode });
  });
}

test('every rule names one top-level field of one source, as runRules requires', async () => {
  const contexts = (await importAllRules()).map((rule) => rule.builder.build());

  assert.ok(contexts.length > 0);
  for (const { locations, fields } of contexts) assert.match(`${locations} ${fields}`, /^\w+ \w+$/);
});
