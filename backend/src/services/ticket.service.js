import { canDeleteTickets } from '@kwitek/common';
import { db, runTransaction } from '../config/database.js';
import * as fieldChangeModel from '../models/fieldChange.model.js';
import * as messageModel from '../models/message.model.js';
import * as statusChangeModel from '../models/statusChange.model.js';
import * as ticketModel from '../models/ticket.model.js';
import { assertAllowed, assertValidField, requireRecord } from '../utils/errors.js';
import { toSinglePage } from '../utils/pagination.js';
import { isStaffMember } from './access.service.js';
import { replacePhotosAndFiles } from './attachment.service.js';
import { publishChange } from './event.service.js';
import { lockWritableRow } from './lock.service.js';
import { updateCounters } from './ticketCounters.service.js';

export async function assertAssignable(transaction, { panelId, assigneeId }) {
  const isAssignable = await isStaffMember(transaction, { panelId, userId: assigneeId });
  assertValidField(isAssignable, 'assigneeId', 'assignee_not_staff');
}

export function replaceTicketAttachments(transaction, membership, ticket, changes) {
  const owner = { projectId: ticket.projectId, ticketId: ticket.id };
  return replacePhotosAndFiles(transaction, membership, { record: ticket, changes, owner });
}

export async function getVisibleTicket(membership, ticketId) {
  return requireRecord(await ticketModel.findVisibleTicket(db, membership, ticketId));
}

/** Starts a write to a ticket or its comments, and returns the ticket as it is under the lock. */
export async function lockWritableTicket(transaction, membership, ticketId) {
  await lockWritableRow(transaction, membership, 'tickets', ticketId);
  return requireRecord(await ticketModel.findTicketForWrite(transaction, membership, ticketId));
}

export async function listStatusChanges(membership, ticketId) {
  await getVisibleTicket(membership, ticketId);
  return toSinglePage(await statusChangeModel.listStatusChanges(db, ticketId));
}

export async function listFieldChanges(membership, ticketId) {
  await getVisibleTicket(membership, ticketId);
  return toSinglePage(await fieldChangeModel.listFieldChanges(db, ticketId));
}

export function deleteTicket(membership, ticketId) {
  return runTransaction(async (transaction) => {
    const ticket = await lockWritableTicket(transaction, membership, ticketId);
    assertAllowed(canDeleteTickets(membership));

    const sourceMessage = await messageModel.findSourceMessage(transaction, ticketId);
    await ticketModel.deleteTicket(transaction, ticketId);
    await updateCounters(transaction, ticket.projectId, { from: ticket.status, to: null });
    await publishChange(transaction, 'ticket', ticket);
    if (sourceMessage) await publishChange(transaction, 'message', sourceMessage);
  });
}
