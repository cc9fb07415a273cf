import {
  canChangeAssignee,
  canChangeStatus,
  canDismissWait,
  canEditTicketContent,
  canTakeTicket,
  canTriageTickets,
  CLOSED_TICKET_STATUSES,
  isStaff,
  SOCKET_EVENTS,
} from '@kwitek/common';
import { omit } from 'es-toolkit';
import { runTransaction } from '../config/database.js';
import { applyAwaitingEvent } from '../domain/awaitingParty.js';
import { assertNoEditConflict } from '../domain/editConflicts.js';
import { clearSignOffs } from '../domain/signOff.js';
import * as awaitingModel from '../models/awaiting.model.js';
import { publishEvent } from '../models/event.model.js';
import * as fieldChangeModel from '../models/fieldChange.model.js';
import * as statusChangeModel from '../models/statusChange.model.js';
import * as ticketModel from '../models/ticket.model.js';
import { hasAnyField, pickChangedFields } from '../utils/changes.js';
import { assertAllowed } from '../utils/errors.js';
import { withdrawPendingApproval } from './approvalWithdrawal.service.js';
import { toRequestFields } from './attachment.service.js';
import { publishChange } from './event.service.js';
import { unassignFormerStaff } from './handover.service.js';
import {
  assertAssignable,
  getVisibleTicket,
  lockWritableTicket,
  replaceTicketAttachments,
} from './ticket.service.js';
import { updateCounters } from './ticketCounters.service.js';
import { moveTicket } from './ticketMove.service.js';
import {
  notifyDueDateChanged,
  notifyStatusChanged,
  notifyTicketAssigned,
} from './ticketNotification.service.js';

const CONTENT_FIELDS = ['title', 'description', 'photoUrls', 'files'];
const TRIAGE_FIELDS = ['priority', 'category', 'dueAt'];
const HISTORY_FIELDS = ['assigneeId', ...TRIAGE_FIELDS];

function assertCanUpdate(membership, ticket, fields) {
  if (hasAnyField(fields, CONTENT_FIELDS)) assertAllowed(canEditTicketContent(membership, ticket));
  if (hasAnyField(fields, TRIAGE_FIELDS)) assertAllowed(canTriageTickets(membership));
  if ('status' in fields) assertAllowed(canChangeStatus(membership, ticket));
  if ('awaitingParty' in fields) assertAllowed(canDismissWait(membership));
  if ('assigneeId' in fields) assertAllowed(isStaff(membership));
}

/** Applies only to a changed `assigneeId`, so that the previous assignee can repeat their request. */
function assertCanAssign(membership, ticket, assigneeId) {
  const isTaking = assigneeId === membership.userId && canTakeTicket(membership, ticket);
  assertAllowed(isTaking || canChangeAssignee(membership, ticket));
}

/** Returns the ticket's wait and sign-off fields after the change. */
async function recordStatusChange(transaction, membership, ticket, toStatus) {
  const statusChange = { ticketId: ticket.id, fromStatus: ticket.status, toStatus, byId: membership.userId };
  const at = await statusChangeModel.insertStatusChange(transaction, statusChange);
  if (ticket.hasPendingApproval && CLOSED_TICKET_STATUSES.includes(toStatus))
    await withdrawPendingApproval(transaction, ticket.id, { decidedById: membership.userId });
  return { ...applyAwaitingEvent(ticket, { ...statusChange, at }), ...clearSignOffs() };
}

function recordFieldChanges(transaction, membership, ticket, changes) {
  const serializeValue = (value) => (value instanceof Date ? value.toISOString() : value);
  const fieldChanges = HISTORY_FIELDS.filter((field) => field in changes).map((field) => ({
    ticketId: ticket.id,
    field,
    fromValue: serializeValue(ticket[field]),
    toValue: serializeValue(changes[field]),
    byId: membership.userId,
  }));
  return fieldChangeModel.insertFieldChanges(transaction, fieldChanges);
}

/** `isDismissal` says that the request clears `awaitingParty`, which takes precedence over its status change. */
async function saveTicketChanges(transaction, membership, ticket, { changes, isDismissal }) {
  const { status: toStatus } = changes;
  await ticketModel.updateTicket(transaction, ticket, {
    ...omit(changes, ['photoUrls', 'files']),
    ...(toStatus && (await recordStatusChange(transaction, membership, ticket, toStatus))),
    ...(isDismissal && applyAwaitingEvent(ticket, { isDismissal, toStatus, at: new Date() })),
  });
  if (isDismissal) await awaitingModel.saveCheckpoint(transaction, ticket.id);
  await recordFieldChanges(transaction, membership, ticket, changes);
  // A closed ticket keeps an assignee who is no longer staff; a reopened one must not.
  if (toStatus && ticket.assigneeId && CLOSED_TICKET_STATUSES.includes(ticket.status)) {
    await unassignFormerStaff(transaction, membership, {
      panelId: ticket.panelId,
      userId: ticket.assigneeId,
    });
  }
  await replaceTicketAttachments(transaction, membership, ticket, changes);
}

async function publishTicketChanges(transaction, membership, updatedTicket, changes) {
  const { id } = updatedTicket;
  if (changes.assigneeId) await notifyTicketAssigned(transaction, membership, updatedTicket);
  if (changes.status) await notifyStatusChanged(transaction, membership, updatedTicket);
  if ('dueAt' in changes) await notifyDueDateChanged(transaction, membership, updatedTicket);
  if (hasAnyField(omit(changes, ['status']))) await publishChange(transaction, 'ticket', updatedTicket);
  if (changes.status) await publishEvent(transaction, SOCKET_EVENTS.statusChanged, { id }, updatedTicket);
}

export async function updateTicket(membership, ticketId, { expectedValues, ...fields }) {
  const { projectId } = fields;

  await runTransaction(async (transaction) => {
    if (projectId) await moveTicket(transaction, membership, ticketId, { projectId, expectedValues });
    const ticket = await lockWritableTicket(transaction, membership, ticketId);
    assertCanUpdate(membership, ticket, fields);
    assertNoEditConflict(ticket, fields, expectedValues);
    const changes = pickChangedFields(toRequestFields(ticket), fields);
    const updatedTicket = { ...ticket, ...changes };
    if (!hasAnyField(changes)) return;
    if ('assigneeId' in changes) assertCanAssign(membership, ticket, changes.assigneeId);
    if (changes.assigneeId) await assertAssignable(transaction, updatedTicket);

    const isDismissal = 'awaitingParty' in fields;
    await saveTicketChanges(transaction, membership, ticket, { changes, isDismissal });
    await publishTicketChanges(transaction, membership, updatedTicket, changes);
    // The counters come last, because the project's other status changes wait from here until the commit.
    await updateCounters(transaction, ticket.projectId, { from: ticket.status, to: updatedTicket.status });
  });
  return getVisibleTicket(membership, ticketId);
}
