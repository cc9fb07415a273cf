import { chunk } from 'es-toolkit';
import { runPreparedSql } from './query.js';

export const EVENT_CHANNEL = 'kwitek_events';
// A trigger publishes this event, because cascades delete sessions too. It never reaches the app.
export const SESSION_ENDED_EVENT = 'session.ended';

// This many ids keep a message under the 8,000-byte limit of NOTIFY.
const MAX_USER_IDS_PER_MESSAGE = 150;

/**
 * Sends an event to every server process when `transaction` commits. It reaches the members signed in to
 * `panelId` who may read `projectId` and have one of `roles`, and the users in `userIds` in any panel.
 */
export async function publishEvent(transaction, event, payload, { panelId, projectId, roles, userIds = [] }) {
  const userIdBatches = userIds.length > 0 ? chunk(userIds, MAX_USER_IDS_PER_MESSAGE) : [[]];
  for (const userIdBatch of userIdBatches) {
    const message = { event, payload, audience: { panelId, projectId, roles, userIds: userIdBatch } };
    await runPreparedSql(transaction, 'select pg_notify(?, ?)', [EVENT_CHANNEL, JSON.stringify(message)]);
  }
}
