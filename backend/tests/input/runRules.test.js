import assert from 'node:assert/strict';
import { test } from 'node:test';
import { body } from 'express-validator';
import { checkBoolean, checkQueryBoolean } from '../../src/validations/fields.js';
import {
  selectNullableBody,
  selectOptionalBody,
  selectOptionalQuery,
} from '../../src/validations/optionalFields.js';
import { runRules } from '../../src/validations/runRules.js';

const REQUIRED_RULE = checkBoolean(body('flag'));
const OPTIONAL_RULE = checkBoolean(selectOptionalBody('flag'));
const NULLABLE_RULE = checkBoolean(selectNullableBody('flag'));
const OPTIONAL_QUERY_RULE = checkQueryBoolean(selectOptionalQuery('flag'));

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

test('runRules does not run the rule of an absent optional field', async (context) => {
  const runRule = context.mock.method(OPTIONAL_RULE, 'run');

  await runRules([OPTIONAL_RULE], { body: {} });

  assert.equal(runRule.mock.callCount(), 0);
});
