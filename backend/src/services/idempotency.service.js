import { v7 as createUuid } from 'uuid';
import { runTransaction } from '../config/database.js';
import { claimIdempotencyKey } from '../models/idempotencyKey.model.js';

/**
 * Calls `insertRecord(transaction, id)` with a new id and returns that id. If the user has used
 * `idempotencyKey` before, it writes nothing and returns the first id.
 */
export function createRecordOnce({ userId }, idempotencyKey, insertRecord) {
  return runTransaction(async (transaction) => {
    const resourceId = createUuid();
    const claimedId = idempotencyKey
      ? await claimIdempotencyKey(transaction, { userId, idempotencyKey, resourceId })
      : resourceId;
    if (claimedId === resourceId) await insertRecord(transaction, resourceId);
    return claimedId;
  });
}
