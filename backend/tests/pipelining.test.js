import assert from 'node:assert/strict';
import { test } from 'node:test';
import { noop } from 'es-toolkit';
import { runTransaction } from '../src/config/database.js';
import { awaitStatements } from '../src/models/query.js';
import './helpers/testServer.js';

const DIVISION_BY_ZERO = '22012';

test('rejects with the error that aborted the transaction, also if a later statement rejects first', async () => {
  const result = runTransaction((transaction) => {
    const failingStatement = transaction.raw('select 1 / 0').then(noop);
    const laterStatement = transaction.raw('select 1').then(noop);
    return awaitStatements([laterStatement, failingStatement.finally(() => laterStatement.catch(noop))]);
  });

  await assert.rejects(result, { code: DIVISION_BY_ZERO });
});

test('rolls back only after every statement has finished', async () => {
  let rows;

  const result = runTransaction((transaction) => {
    async function runTwoStatements() {
      await transaction.raw('select 1');
      rows = await transaction.raw('select 2 as value');
    }
    return awaitStatements([Promise.reject(new Error('Refused')), runTwoStatements()]);
  });

  await assert.rejects(result, { message: 'Refused' });
  assert.deepEqual(rows, [{ value: 2 }]);
});
