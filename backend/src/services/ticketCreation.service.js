import { canSetRequester, canTriageTickets, isStaff } from '@kwitek/common';
import { computeAwaitingParty } from '../domain/awaitingParty.js';
import * as projectModel from '../models/project.model.js';
import * as ticketModel from '../models/ticket.model.js';
import { assertAllowed, assertValidField } from '../utils/errors.js';
import { publishChange } from './event.service.js';
import { createRecordOnce } from './idempotency.service.js';
import { lockWritableProject } from './lock.service.js';
import { assertAssignable, getVisibleTicket, replaceTicketAttachments } from './ticket.service.js';
import { updateCounters } from './ticketCounters.service.js';
import { notifyTicketAssigned, notifyTicketCreated } from './ticketNotification.service.js';

const TICKET_DEFAULTS = {
  description: '',
  status: 'new',
  priority: 'normal',
  assigneeId: null,
  dueAt: null,
  awaitingParty: null,
};

/** A client is the requester of their own ticket. Staff may name a client of the project. */
async function resolveRequesterId(transaction, membership, { panelId, projectId, requesterId }) {
  if (!canSetRequester(membership)) {
    assertAllowed(!requesterId || requesterId === membership.userId);
    return membership.userId;
  }
  if (!requesterId) return null;

  const access = await projectModel.findProjectAccess(
    transaction,
    { panelId, userId: requesterId },
    projectId,
  );
  assertValidField(access?.role === 'client', 'requesterId', 'unavailable');
  return requesterId;
}

/** Runs every step of creating the ticket `id`, starting with the project's lock. */
export async function insertTicket(transaction, membership, { id, photoUrls, files, ...fields }) {
  const { panelId, userId: authorId } = membership;
  const isFromClient = !isStaff(membership);
  const ticket = { ...TICKET_DEFAULTS, ...fields, id, panelId, authorId, isFromClient };
  await lockWritableProject(transaction, membership, ticket.projectId);
  if (ticket.assigneeId || ticket.dueAt) assertAllowed(canTriageTickets(membership));
  if (ticket.assigneeId) await assertAssignable(transaction, ticket);
  const requesterId = await resolveRequesterId(transaction, membership, ticket);
  const awaitingParty = computeAwaitingParty(ticket, { isFromClient });

  await ticketModel.insertTicket(transaction, { ...ticket, requesterId, awaitingParty });
  await replaceTicketAttachments(transaction, membership, ticket, { photoUrls, files });
  await notifyTicketCreated(transaction, membership, ticket);
  if (ticket.assigneeId) await notifyTicketAssigned(transaction, membership, ticket);
  await publishChange(transaction, 'ticket', ticket);
  // The number and the counters come last, because other creates wait from here until the commit.
  await ticketModel.assignTicketNumber(transaction, ticket);
  await updateCounters(transaction, ticket.projectId, { from: null, to: ticket.status });
}

export async function createTicket(membership, { idempotencyKey, ...fields }) {
  const ticketId = await createRecordOnce(membership, idempotencyKey, (transaction, id) =>
    insertTicket(transaction, membership, { ...fields, id }),
  );
  return getVisibleTicket(membership, ticketId);
}
