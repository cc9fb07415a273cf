import { prepareStatement } from './query.js';

/** Returns the resource id that the key was first used for. A concurrent claim waits for that commit. */
export async function claimIdempotencyKey(transaction, { userId, idempotencyKey, resourceId }) {
  const [claim] = await transaction('idempotencyKeys')
    .insert({ userId, idempotencyKey, resourceId })
    .onConflict(['userId', 'idempotencyKey'])
    .merge(['userId'])
    .returning('resourceId')
    .modify(prepareStatement);
  return claim.resourceId;
}

export async function replaceResourceId(transaction, { userId, idempotencyKey }, resourceId) {
  await transaction('idempotencyKeys').where({ userId, idempotencyKey }).update({ resourceId });
}
