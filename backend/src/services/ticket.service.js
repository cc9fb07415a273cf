import {
  canChangeAssignee,
  canChangeStatus,
  canDeleteTickets,
  canDismissWait,
  canEditTicketContent,
  canSetRequester,
  canTakeTicket,
  canTriageTickets,
  CLOSED_TICKET_STATUSES,
  isStaff,
  SOCKET_EVENTS,
} from '@kwitek/common';
import { omit } from 'es-toolkit';
import { db, runTransaction } from '../config/database.js';
import { applyAwaitingEvent, computeAwaitingParty } from '../domain/awaitingParty.js';
import { assertNoEditConflict } from '../domain/editConflicts.js';
import { clearSignOffs } from '../domain/signOff.js';
import * as awaitingModel from '../models/awaiting.model.js';
import { publishEvent } from '../models/event.model.js';
import * as fieldChangeModel from '../models/fieldChange.model.js';
import * as messageModel from '../models/message.model.js';
import * as projectModel from '../models/project.model.js';
import * as statusChangeModel from '../models/statusChange.model.js';
import * as ticketModel from '../models/ticket.model.js';
import { hasAnyField, pickChangedFields } from '../utils/changes.js';
import { assertAllowed, assertValidField, requireRecord } from '../utils/errors.js';
import { toSinglePage } from '../utils/pagination.js';
import { isStaffMember } from './access.service.js';
import { withdrawPendingApproval } from './approvalWithdrawal.service.js';
import { replacePhotosAndFiles, toRequestFields } from './attachment.service.js';
import { publishChange } from './event.service.js';
import { unassignFormerStaff } from './handover.service.js';
import { createRecordOnce } from './idempotency.service.js';
import { lockWritableProject, lockWritableRow } from './lock.service.js';
import { updateCounters } from './ticketCounters.service.js';
import { moveTicket } from './ticketMove.service.js';
import {
  notifyDueDateChanged,
  notifyStatusChanged,
  notifyTicketAssigned,
  notifyTicketCreated,
} from './ticketNotification.service.js';

const CONTENT_FIELDS = ['title', 'description', 'photoUrls', 'files'];
const TRIAGE_FIELDS = ['priority', 'category', 'dueAt'];
const HISTORY_FIELDS = ['assigneeId', ...TRIAGE_FIELDS];
const TICKET_DEFAULTS = {
  description: '',
  status: 'new',
  priority: 'normal',
  assigneeId: null,
  dueAt: null,
  awaitingParty: null,
};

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

async function assertAssignable(transaction, { panelId, assigneeId }) {
  const isAssignable = await isStaffMember(transaction, { panelId, userId: assigneeId });
  assertValidField(isAssignable, 'assigneeId', 'assignee_not_staff');
}

function replaceTicketAttachments(transaction, membership, ticket, changes) {
  const owner = { projectId: ticket.projectId, ticketId: ticket.id };
  return replacePhotosAndFiles(transaction, membership, { record: ticket, changes, owner });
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

async function propagateStatusChange(transaction, membership, updatedTicket, fromStatus) {
  const { panelId, projectId, assigneeId, status } = updatedTicket;
  // A closed ticket keeps an assignee who is no longer staff; a reopened one must not.
  if (assigneeId && CLOSED_TICKET_STATUSES.includes(fromStatus)) {
    await unassignFormerStaff(transaction, membership, { panelId, userId: assigneeId });
  }
  await updateCounters(transaction, projectId, { from: fromStatus, to: status });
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
  if (toStatus)
    await propagateStatusChange(transaction, membership, { ...ticket, ...changes }, ticket.status);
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

/** Runs every step of creating the ticket `id`, from the project's lock to the event. */
export async function insertTicket(transaction, membership, { id, photoUrls, files, ...fields }) {
  const { panelId, userId: authorId } = membership;
  const isFromClient = !isStaff(membership);
  const ticket = { ...TICKET_DEFAULTS, ...fields, id, panelId, authorId, isFromClient };
  await lockWritableProject(transaction, membership, ticket.projectId);
  if (ticket.assigneeId || ticket.dueAt) assertAllowed(canTriageTickets(membership));
  if (ticket.assigneeId) await assertAssignable(transaction, ticket);
  const requesterId = await resolveRequesterId(transaction, membership, ticket);
  const awaitingParty = computeAwaitingParty(ticket, { isFromClient });

  const number = await ticketModel.incrementTicketSequence(transaction, panelId);
  await ticketModel.insertTicket(transaction, { ...ticket, number, requesterId, awaitingParty });
  await updateCounters(transaction, ticket.projectId, { from: null, to: ticket.status });
  await replaceTicketAttachments(transaction, membership, ticket, { photoUrls, files });
  await notifyTicketCreated(transaction, membership, ticket);
  if (ticket.assigneeId) await notifyTicketAssigned(transaction, membership, ticket);
  await publishChange(transaction, 'ticket', ticket);
}

export async function createTicket(membership, { idempotencyKey, ...fields }) {
  const ticketId = await createRecordOnce(membership, idempotencyKey, (transaction, id) =>
    insertTicket(transaction, membership, { ...fields, id }),
  );
  return getVisibleTicket(membership, ticketId);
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
  });
  return getVisibleTicket(membership, ticketId);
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
