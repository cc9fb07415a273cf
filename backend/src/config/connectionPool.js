import { hash } from 'node:crypto';
import { memoize, noop } from 'es-toolkit';
import pg from 'pg';
import { getDatabaseUrl } from './environment.js';

const CONNECTION_TIMEOUT_MS = 10_000;
const IDLE_TIMEOUT_MS = 300_000;
const MAX_CONNECTION_COUNT = 10;

const getStatementName = memoize((sql) => hash('sha1', sql));

export function getConnectionOptions() {
  return {
    connectionString: getDatabaseUrl(),
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
  };
}

class PreparingClient extends pg.Client {
  constructor() {
    super(getConnectionOptions());
    // A lost connection is reported by the statements that fail on it.
    this.on('error', noop);
  }

  /** Names a statement that `prepareStatement` has marked, which makes pg prepare it on first use. */
  query(statement, ...otherArguments) {
    const { text, values, isPrepared } = statement;
    return super.query(
      isPrepared ? { text, values, name: getStatementName(text) } : statement,
      ...otherArguments,
    );
  }
}

export function createConnectionPool(maxConnectionCount) {
  const pool = new pg.Pool({
    Client: PreparingClient,
    max: maxConnectionCount,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    idleTimeoutMillis: IDLE_TIMEOUT_MS,
  });
  // The pool discards an idle connection that fails, and opens another on demand.
  return pool.on('error', noop);
}

export const connectionPool = createConnectionPool(MAX_CONNECTION_COUNT);
