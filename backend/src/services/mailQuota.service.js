// Anyone can sign up, so mail to addresses outside a panel is limited within any 24 hours.
import { subHours } from 'date-fns/subHours';
import { db } from '../config/database.js';
import * as quotaModel from '../models/mailQuota.model.js';

const QUOTA_WINDOW_HOURS = 24;
const MAX_MAILS_PER_PANEL = 100;
const MAX_MAILS_PER_UNCONFIRMED_PANEL = 10;
const MAX_MAILS_PER_ADDRESS = 3;

/**
 * Counts one mail against the panel's limit and, if `email` is given, against that address's limit within the
 * panel. Returns false, and counts nothing, if either is reached.
 */
export async function reserveMailQuota(transaction, { panelId, email = null }) {
  await quotaModel.lockMailQuota(transaction, panelId);
  const { panelCount, addressCount } = await quotaModel.countReservationsSince(
    transaction,
    { panelId, email },
    subHours(new Date(), QUOTA_WINDOW_HOURS),
  );
  const isOwnerVerified = await quotaModel.isOwnerEmailVerified(transaction, panelId);
  const maxPanelCount = isOwnerVerified ? MAX_MAILS_PER_PANEL : MAX_MAILS_PER_UNCONFIRMED_PANEL;
  if (panelCount >= maxPanelCount || addressCount >= MAX_MAILS_PER_ADDRESS) return false;

  await quotaModel.insertReservation(transaction, { panelId, email });
  return true;
}

export function deleteExpiredMailReservations(now) {
  return quotaModel.deleteReservationsBefore(db, subHours(now, QUOTA_WINDOW_HOURS));
}
