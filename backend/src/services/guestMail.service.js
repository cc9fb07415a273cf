import { STAFF_ROLES } from '@kwitek/common';
import { db, runTransaction } from '../config/database.js';
import { buildGuestEvent, getRequestKind, isMailNeeded, listAffectedGuests } from '../domain/guestMails.js';
import { composeGuestMail } from '../mail/guestMail.js';
import * as guestMailModel from '../models/guestMail.model.js';
import { enqueueJobs } from '../models/job.model.js';
import * as memberModel from '../models/member.model.js';
import * as panelModel from '../models/panel.model.js';
import * as userModel from '../models/user.model.js';
import { publishChange } from './event.service.js';
import { reserveMailQuota } from './mailQuota.service.js';

function publishStatusChange(transaction, { meetingId, panelId }) {
  return publishChange(transaction, 'meeting', { id: meetingId, panelId }, { roles: STAFF_ROLES });
}

/** A cancellation is exempt from the quota: there is at most one for each mail that was counted. */
async function resolveMailStatus(transaction, mail) {
  if (!isMailNeeded(mail)) return 'skipped';
  if (mail.kind === 'cancellation') return 'pending';
  return (await reserveMailQuota(transaction, { panelId: mail.panelId })) ? 'pending' : 'rate_limited';
}

/** Stores `mail`, queues it if it may be sent now, and returns its status. */
async function submitMail(transaction, mail) {
  const { sequence, kind } = mail;
  const status = await resolveMailStatus(transaction, mail);
  const id = await guestMailModel.saveGuestMail(transaction, { ...mail, status });
  if (status === 'pending') await enqueueJobs(transaction, 'sendGuestMail', [{ id, sequence, kind }]);
  return status;
}

/** A cancellation names the event as the guest knows it, which a withheld update has not changed. */
async function submitCancellations(transaction, previousMails) {
  for (const mail of previousMails.filter(({ kind }) => kind !== 'cancellation')) {
    const event = mail.mailedEvent ?? mail.event;
    await submitMail(transaction, { ...mail, kind: 'cancellation', sequence: mail.sequence + 1, event });
  }
}

/** A guest keeps the language of the member who first added them. */
async function submitRequests(transaction, actor, { meeting, emails, previousMails }) {
  const { id: meetingId, panelId } = meeting;
  const { language } = await userModel.findUser(transaction, actor.userId);
  const panel = await panelModel.findPanel(transaction, panelId);
  const event = buildGuestEvent(meeting, panel.name);

  for (const email of emails) {
    const previousMail = previousMails.find((mail) => mail.email === email);
    const mail = previousMail
      ? { ...previousMail, sequence: previousMail.sequence + 1 }
      : { meetingId, panelId, email, language, sequence: 0 };
    await submitMail(transaction, { ...mail, kind: getRequestKind(previousMail), event });
  }
}

export async function mailAffectedGuests(transaction, actor, edits) {
  for (const edit of edits) {
    const { requestEmails: emails, cancellationEmails } = listAffectedGuests(edit);
    if (emails.length + cancellationEmails.length === 0) continue;

    const meeting = edit.updated ?? edit.previous;
    const previousMails = await guestMailModel.lockGuestMails(transaction, { meetingId: meeting.id });
    const cancelledMails = previousMails.filter(({ email }) => cancellationEmails.includes(email));
    await submitCancellations(transaction, cancelledMails);
    if (emails.length > 0) await submitRequests(transaction, actor, { meeting, emails, previousMails });
  }
}

export async function cancelPanelGuests(transaction, panelId) {
  const mails = await guestMailModel.lockGuestMails(transaction, { panelId });
  const openMails = mails.filter((mail) => mail.status === 'rate_limited' || isMailNeeded(mail));
  await submitCancellations(transaction, openMails);
}

export async function releaseWithheldGuestMails() {
  for (const panelId of await guestMailModel.listPanelIdsWithWithheldMails(db)) {
    await runTransaction(async (transaction) => {
      for (const mail of await guestMailModel.lockWithheldMails(transaction, panelId)) {
        if ((await submitMail(transaction, mail)) === 'rate_limited') return;
        await publishStatusChange(transaction, mail);
      }
    });
  }
}

/** The event counts as mailed from here on, because a delivery that reports an error may still arrive. */
export async function prepareGuestMail(payload) {
  const mail = await guestMailModel.claimPendingMail(db, payload);
  if (!mail) return null;

  // Only admins may know members' addresses, so membership affects no response, status or quota.
  return composeGuestMail(mail, { isMember: await memberModel.isMemberEmail(db, mail) });
}

export function recordGuestDelivery(payload, status) {
  return runTransaction(async (transaction) => {
    const mail = await guestMailModel.setDeliveryStatus(transaction, payload, status);
    if (payload.kind === 'cancellation') await guestMailModel.clearMailedEvent(transaction, payload.id);
    else if (mail) await publishStatusChange(transaction, mail);
  });
}

export function deleteOrphanedGuestMails() {
  return guestMailModel.deleteFinishedMailsWithoutMeeting(db);
}
