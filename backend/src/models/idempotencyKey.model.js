import { runPreparedSql } from './query.js';

/** Returns the resource id that the key was first used for. A concurrent claim waits for that commit. */
export async function claimIdempotencyKey(transaction, { userId, idempotencyKey, resourceId }) {
  const [claim] = await runPreparedSql(
    transaction,
    `insert into idempotency_keys (user_id, idempotency_key, resource_id) values (?, ?, ?)
    on conflict (user_id, idempotency_key) do update set user_id = excluded.user_id
    returning resource_id`,
    [userId, idempotencyKey, resourceId],
  );
  return claim.resourceId;
}

export async function replaceResourceId(transaction, { userId, idempotencyKey }, resourceId) {
  await transaction('idempotencyKeys').where({ userId, idempotencyKey }).update({ resourceId });
}
