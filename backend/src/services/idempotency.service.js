import { NIL as NIL_UUID, v7 as createUuid } from 'uuid';
import { runTransaction } from '../config/database.js';
import { claimIdempotencyKey, replaceResourceId } from '../models/idempotencyKey.model.js';

/**
 * Calls `insertRecord(transaction, id)` with a new id and returns that id. If the user has used
 * `idempotencyKey` before, it writes nothing and returns the first id. A callback that extends an existing
 * record instead of inserting one returns `{existingId}`, which then replaces the new id.
 */
export function createRecordOnce({ userId }, idempotencyKey, insertRecord) {
  return runTransaction(async (transaction) => {
    const resourceId = createUuid();
    const claimedId = idempotencyKey
      ? await claimIdempotencyKey(transaction, { userId, idempotencyKey, resourceId })
      : resourceId;
    if (claimedId !== resourceId) return claimedId;

    const existingId = (await insertRecord(transaction, resourceId))?.existingId;
    if (existingId && idempotencyKey)
      await replaceResourceId(transaction, { userId, idempotencyKey }, existingId);
    return existingId ?? resourceId;
  });
}

/**
 * Returns the id of the record that `idempotencyKey` created, or null. An unused key is claimed for an id that
 * no record has, so a create that is still in transit writes nothing.
 */
export function revokeIdempotencyKey({ userId }, idempotencyKey) {
  return runTransaction(async (transaction) => {
    const claimedId = await claimIdempotencyKey(transaction, {
      userId,
      idempotencyKey,
      resourceId: NIL_UUID,
    });
    return { recordId: claimedId === NIL_UUID ? null : claimedId };
  });
}
