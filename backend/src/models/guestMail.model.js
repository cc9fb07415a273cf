import { db } from '../config/database.js';

const MAX_WITHHELD_BATCH_SIZE = 100;

/** `conditions` is `{meetingId}` or `{panelId}`. */
export function lockGuestMails(transaction, conditions) {
  return transaction('guestMails').where(conditions).orderBy('id').forUpdate();
}

export async function listPanelIdsWithWithheldMails(connection) {
  const rows = await connection('guestMails').where('status', 'rate_limited').distinct('panelId');
  return rows.map(({ panelId }) => panelId);
}

/** Returns the mails of the earliest meetings first. */
export function lockWithheldMails(transaction, panelId) {
  return transaction('guestMails')
    .where({ panelId, status: 'rate_limited' })
    .orderByRaw(`event->>'startAt', id`)
    .limit(MAX_WITHHELD_BATCH_SIZE)
    .forUpdate()
    .skipLocked();
}

/** Replaces the guest's previous mail, if any. Returns the row's id. */
export async function saveGuestMail(transaction, mail) {
  const [{ id }] = await transaction('guestMails')
    .insert(mail)
    .onConflict(['meetingId', 'email'])
    .merge(['sequence', 'kind', 'status', 'event'])
    .returning('id');
  return id;
}

/** Returns the pending mail and records its event as mailed, unless a later `sequence` has replaced it. */
export async function claimPendingMail(connection, { id, sequence }) {
  const [mail] = await connection('guestMails')
    .where({ id, sequence, status: 'pending' })
    .update({ mailedEvent: db.ref('event') })
    .returning('*');
  return mail;
}

export async function setDeliveryStatus(transaction, { id, sequence }, status) {
  const [mail] = await transaction('guestMails')
    .where({ id, sequence })
    .update({ status })
    .returning(['meetingId', 'panelId']);
  return mail;
}

export async function clearMailedEvent(transaction, id) {
  await transaction('guestMails').where({ id }).update({ mailedEvent: null });
}

export async function deleteFinishedMailsWithoutMeeting(connection) {
  await connection('guestMails')
    .whereIn('status', ['sent', 'failed', 'skipped'])
    .whereNotExists(db('meetings').whereRaw('meetings.id = meeting_id'))
    .delete();
}
