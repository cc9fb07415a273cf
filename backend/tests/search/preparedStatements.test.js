import assert from 'node:assert/strict';
import { test } from 'node:test';
import { range } from 'es-toolkit';
import { db } from '../../src/config/database.js';
import { prepareStatement } from '../../src/models/query.js';
import '../helpers/testServer.js';

test('keeps 100 prepared statements on a connection that has run 300 different ones', async () => {
  const preparedStatements = await db.transaction(async (transaction) => {
    for (const index of range(300)) await prepareStatement(transaction.raw(`select ${index}`));
    return transaction('pgPreparedStatements').select('name');
  });

  assert.equal(preparedStatements.length, 100);
});
