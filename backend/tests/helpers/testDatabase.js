import { randomUUID } from 'node:crypto';
import dotenv from 'dotenv';
import pg from 'pg';

dotenv.config({ path: new URL('../../../.env', import.meta.url), quiet: true });

const SERVER_URL = process.env.DATABASE_URL ?? 'postgres://postgres:postgres@localhost:5432/postgres';

function buildDatabaseUrl(databaseName) {
  const url = new URL(SERVER_URL);
  url.pathname = databaseName;
  return url.href;
}

/** Runs `sql` on a connection of its own. */
export async function runQuery(databaseUrl, sql, values) {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  return client.query(sql, values).finally(() => client.end());
}

/** Runs `sql` in the server's maintenance database. */
export function runMaintenanceQuery(sql, values) {
  return runQuery(buildDatabaseUrl('postgres'), sql, values);
}

/** Creates an empty database on the server that `DATABASE_URL` names. */
export async function createTestDatabase() {
  const name = `kwitek_test_${randomUUID().replaceAll('-', '')}`;
  await runMaintenanceQuery(`create database ${name}`);
  return {
    name,
    url: buildDatabaseUrl(name),
    dropDatabase: () => runMaintenanceQuery(`drop database ${name} with (force)`),
  };
}
