import { subYears } from 'date-fns/subYears';
import { db } from '../config/database.js';
import * as retentionModel from '../models/retention.model.js';

const RETENTION_YEARS = 1;

export async function pruneOldRecords(now) {
  const cutoff = subYears(now, RETENTION_YEARS);
  await retentionModel.deleteReadNotificationsCreatedBefore(db, cutoff);
  await retentionModel.deleteInvitesExpiredBefore(db, cutoff);
  await retentionModel.deleteInviteCodesRevokedBefore(db, cutoff);
}
