import { fileURLToPath } from 'node:url';
import { camelCase, isPlainObject, memoize, retry, snakeCase } from 'es-toolkit';
import { runMigrations } from 'graphile-worker';
import knex from 'knex';
import pg from 'pg';
import { jobLogger } from '../utils/logger.js';
import { connectionPool } from './connectionPool.js';
import { getDatabaseUrl } from './environment.js';

const DEADLOCK_DETECTED = '40P01';
const MAX_DEADLOCK_RETRY_COUNT = 2;

const toColumnName = memoize((identifier) => (identifier === '*' ? identifier : snakeCase(identifier)));
const toPropertyName = memoize(camelCase);

/** Returns `rows` with camelCase keys. Plucked values and row counts have none, and stay as they are. */
function toRecords(rows) {
  if (!isPlainObject(rows[0])) return rows;

  const columnNames = Object.keys(rows[0]);
  const propertyNames = columnNames.map((columnName) => toPropertyName(columnName));
  // V8 serializes copies of one template faster than wide objects that have grown key by key.
  const template = Object.fromEntries(propertyNames.map((propertyName) => [propertyName, null]));
  return rows.map((row) => {
    const record = { ...template };
    for (const [index, columnName] of columnNames.entries()) record[propertyNames[index]] = row[columnName];
    return record;
  });
}

function createKnex(pool) {
  return knex({
    client: 'pg',
    connectionPool: pool,
    // Keeps bound values, such as codes and password hashes, out of logged error messages.
    compileSqlOnError: false,
    migrations: { directory: fileURLToPath(new URL('../../migrations', import.meta.url)) },
    wrapIdentifier: (identifier, quoteIdentifier) => quoteIdentifier(toColumnName(identifier)),
    postProcessResponse: (result) => {
      const rows = result?.rows ?? result;
      return Array.isArray(rows) ? toRecords(rows) : toRecords([rows])[0];
    },
  });
}

/** Identifiers are camelCase in the query builder and in results, and snake_case in raw SQL. */
export const db = createKnex(connectionPool);

/**
 * Calls `runStatements(transaction)`, and again if PostgreSQL aborts it to resolve a deadlock: cascades and
 * foreign key checks take locks in no fixed order. `runStatements` must have no effect outside the database.
 */
export function runTransaction(runStatements) {
  return retry(() => db.transaction(runStatements), {
    retries: MAX_DEADLOCK_RETRY_COUNT,
    shouldRetry: (error) => error.code === DEADLOCK_DETECTED,
  });
}

/** Returns the names of the applied migrations. They may take any time, so their pool has no timeouts. */
export async function migrateDatabase() {
  await runMigrations({ connectionString: getDatabaseUrl(), logger: jobLogger });
  const pool = new pg.Pool({ connectionString: getDatabaseUrl() });
  const [, migrationNames] = await createKnex(pool)
    .migrate.latest()
    .finally(() => pool.end());
  return migrationNames;
}

/** Knex requires a `down` function of every migration, but a database is rolled back from its backup. */
export function rejectRollback() {
  throw new Error('This migration has no down step; restore a backup instead');
}

export function closeDatabase() {
  return connectionPool.end();
}

export async function pingDatabase() {
  await db.raw('select 1');
}

export async function assertDatabaseReachable() {
  const { host } = new URL(getDatabaseUrl());
  await pingDatabase().catch((error) => {
    throw new Error(`DATABASE_URL: cannot connect to PostgreSQL at ${host} (${error.message || error.code})`);
  });
}

export async function assertDatabaseMigrated() {
  const [, pendingMigrations] = await db.migrate.list();
  if (pendingMigrations.length > 0) {
    throw new Error(`DATABASE_URL has ${pendingMigrations.length} pending migrations; run "npm run migrate"`);
  }
}
