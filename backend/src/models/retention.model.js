const ROWS_PER_BATCH = 5000;

/** Batches keep each statement within its timeout, however many rows are due. */
async function deleteInBatches(connection, table, applyCondition) {
  let rowCount;
  do {
    const ids = connection(table).where(applyCondition).select('id').limit(ROWS_PER_BATCH);
    rowCount = await connection(table).whereRaw('id = any(array ?)', [ids.forUpdate().skipLocked()]).delete();
  } while (rowCount === ROWS_PER_BATCH);
}

export function deleteReadNotificationsCreatedBefore(connection, cutoff) {
  return deleteInBatches(connection, 'notifications', (query) =>
    query.whereRaw('read').where('createdAt', '<', cutoff),
  );
}

export function deleteInvitesExpiredBefore(connection, cutoff) {
  return deleteInBatches(connection, 'invites', (query) => query.where('expiresAt', '<', cutoff));
}

export async function deleteInviteCodesRevokedBefore(connection, cutoff) {
  await connection('revokedInviteCodes').where('revokedAt', '<', cutoff).delete();
}
