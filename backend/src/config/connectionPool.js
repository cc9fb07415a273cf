import { AsyncLocalStorage } from 'node:async_hooks';
import { noop } from 'es-toolkit';
import pg from 'pg';
import { createKeyedSemaphore } from '../utils/keyedSemaphore.js';
import { CONNECTION_TIMEOUT_MS, DatabaseClient } from './databaseClient.js';

// A connection that freezes while idle is discarded within this time, unless a statement times out on it.
const IDLE_TIMEOUT_MS = 30_000;
const MAX_CONNECTION_COUNT = 10;
const CONNECTION_QUOTA = { capacity: 4, timeoutMs: 60_000 };

const quotaKeyStorage = new AsyncLocalStorage();

/** The statements that `callback` starts, also asynchronously, share the connection quota of `quotaKey`. */
export function runWithConnectionQuota(quotaKey, callback) {
  return quotaKeyStorage.run(quotaKey, callback);
}

/** A caller whose quota is exhausted waits outside the pool's queue, so it delays no other `quotaKey`. */
class QuotaPool extends pg.Pool {
  #acquirePermit = createKeyedSemaphore(CONNECTION_QUOTA);

  connect(callback) {
    const quotaKey = quotaKeyStorage.getStore();
    // Only `pool.query` passes a callback, and requests do not use it.
    return quotaKey && !callback ? this.#connectWithinQuota(quotaKey) : super.connect(callback);
  }

  async #connectWithinQuota(quotaKey) {
    const releasePermit = await this.#acquirePermit(quotaKey);
    try {
      const client = await super.connect();
      const releaseClient = client.release;
      client.release = (error) => {
        releaseClient(error);
        releasePermit();
      };
      return client;
    } catch (error) {
      releasePermit();
      throw error;
    }
  }
}

export function createConnectionPool(maxConnectionCount) {
  const pool = new QuotaPool({
    Client: DatabaseClient,
    onConnect: (client) => client.configureSession(),
    max: maxConnectionCount,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    idleTimeoutMillis: IDLE_TIMEOUT_MS,
  });
  // The pool discards an idle connection that fails, and opens another on demand.
  pool.on('error', noop);
  // Without a `connect` listener, graphile-worker warns that the clients may have no error handler.
  return pool.on('connect', noop);
}

export const connectionPool = createConnectionPool(MAX_CONNECTION_COUNT);
