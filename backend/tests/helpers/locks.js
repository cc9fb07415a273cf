import { db } from '../../src/config/database.js';
import { waitUntil } from './waitUntil.js';

/** Ignores the brief waits of any commit with `NOTIFY` (`object`) and of any insert (`extend`). */
export async function countBlockedConnections() {
  const connections = await db.raw(`
    select from pg_stat_activity
    where datname = current_database() and wait_event_type = 'Lock' and wait_event not in ('object', 'extend')`);
  return connections.length;
}

/**
 * Queues `requests` in order on the lock of the row `id` in `table`, awaits `runWhileLocked`, releases the lock,
 * and returns the requests' statuses.
 */
export async function queueOnRowLock(table, id, requests, runWhileLocked) {
  const statusPromises = [];
  await db.transaction(async (transaction) => {
    await transaction(table).where({ id }).forUpdate();
    for (const request of requests) {
      statusPromises.push(request.then((response) => response.status));
      await waitUntil(async () => (await countBlockedConnections()) === statusPromises.length);
    }
    await runWhileLocked?.();
  });
  return Promise.all(statusPromises);
}
