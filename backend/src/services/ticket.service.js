import {
  canChangeStatus,
  canDeleteTickets,
  canEditTicketContent,
  canTriageTickets,
  CLOSED_TICKET_STATUSES,
  isStaff,
  OPEN_TICKET_STATUSES,
  SOCKET_EVENTS,
  STAFF_ROLES,
} from '@kwitek/common';
import { difference, omit } from 'es-toolkit';
import { db, runTransaction } from '../config/database.js';
import { assertNoEditConflict } from '../domain/editConflicts.js';
import * as accessModel from '../models/access.model.js';
import { publishEvent } from '../models/event.model.js';
import * as memberModel from '../models/member.model.js';
import * as projectModel from '../models/project.model.js';
import * as statusChangeModel from '../models/statusChange.model.js';
import * as ticketModel from '../models/ticket.model.js';
import { hasAnyField, pickChangedFields } from '../utils/changes.js';
import { assertAllowed, assertValidField, requireRecord } from '../utils/errors.js';
import { toSinglePage } from '../utils/pagination.js';
import { assertProjectVisible } from './access.service.js';
import { replaceAttachments } from './attachment.service.js';
import { publishChange } from './event.service.js';
import { createRecordOnce } from './idempotency.service.js';
import { lockWritableProject, lockWritableRow } from './lock.service.js';
import {
  notifyStatusChanged,
  notifyTicketAssigned,
  notifyTicketCreated,
} from './ticketNotification.service.js';

const CONTENT_FIELDS = ['title', 'description', 'photoUrls'];
const TRIAGE_FIELDS = ['priority', 'category', 'assigneeId', 'dueAt'];
const TICKET_DEFAULTS = { description: '', status: 'new', priority: 'normal', assigneeId: null, dueAt: null };

function assertCanUpdate(membership, ticket, fields) {
  if (hasAnyField(fields, CONTENT_FIELDS)) assertAllowed(canEditTicketContent(membership, ticket));
  if (hasAnyField(fields, TRIAGE_FIELDS)) assertAllowed(canTriageTickets(membership));
  if ('status' in fields) assertAllowed(canChangeStatus(membership, ticket));
}

async function assertAssignable(transaction, { panelId, assigneeId }) {
  const isAssignable = await memberModel.areMembersWithRole(transaction, {
    panelId,
    userIds: [assigneeId],
    roles: STAFF_ROLES,
  });
  assertValidField(isAssignable, 'assigneeId', 'assignee_not_staff');
}

/** `from` is null for a created ticket and `to` is null for a deleted one. */
async function updateCounters(transaction, projectId, { from, to }) {
  const openCount = Number(OPEN_TICKET_STATUSES.includes(to)) - Number(OPEN_TICKET_STATUSES.includes(from));
  const doneCount = Number(to === 'done') - Number(from === 'done');
  if (openCount === 0 && doneCount === 0) return;
  await projectModel.incrementTicketCounters(transaction, projectId, { openCount, doneCount });
}

function replacePhotos(transaction, membership, ticket, urls) {
  return replaceAttachments(transaction, membership, {
    field: 'photoUrls',
    urls,
    previousUrls: ticket.photoUrls,
    owner: { projectId: ticket.projectId, ticketId: ticket.id },
  });
}

async function recordStatusChange(transaction, membership, ticket, fromStatus) {
  const { id: ticketId, panelId, projectId, assigneeId, status: toStatus } = ticket;
  const statusChange = { ticketId, fromStatus, toStatus, byId: membership.userId };
  await statusChangeModel.insertStatusChange(transaction, statusChange);
  // A closed ticket keeps an assignee who is no longer staff; a reopened one must not.
  if (assigneeId && CLOSED_TICKET_STATUSES.includes(fromStatus)) {
    await accessModel.unassignOpenTicketsOfNonStaff(transaction, { panelId, userId: assigneeId });
  }
  await updateCounters(transaction, projectId, { from: fromStatus, to: toStatus });
}

export async function getVisibleTicket(membership, ticketId, connection = db) {
  return requireRecord(await ticketModel.findVisibleTicket(connection, membership, ticketId));
}

/** Starts a write to a ticket or its comments, and returns the ticket as it is under the lock. */
export async function lockWritableTicket(transaction, membership, ticketId) {
  await lockWritableRow(transaction, membership, 'tickets', ticketId);
  return getVisibleTicket(membership, ticketId, transaction);
}

export async function listTickets(membership, filters) {
  const page = await ticketModel.listVisibleTickets(db, membership, filters);
  // A listed ticket proves that its project is visible. Any other requested project may require a 404.
  const listedProjectIds = page.items.map(({ projectId }) => projectId);
  for (const projectId of difference(filters.projectIds ?? [], listedProjectIds)) {
    await assertProjectVisible(membership, projectId);
  }
  return page;
}

export async function listStatusChanges(membership, ticketId) {
  await getVisibleTicket(membership, ticketId);
  return toSinglePage(await statusChangeModel.listStatusChanges(db, ticketId));
}

export async function createTicket(membership, { idempotencyKey, photoUrls, ...fields }) {
  const { panelId, userId: authorId } = membership;
  const isFromClient = !isStaff(membership);

  const ticketId = await createRecordOnce(membership, idempotencyKey, async (transaction, id) => {
    const ticket = { ...TICKET_DEFAULTS, ...fields, id, panelId, authorId, isFromClient };
    await lockWritableProject(transaction, membership, ticket.projectId);
    if (ticket.assigneeId || ticket.dueAt) assertAllowed(canTriageTickets(membership));
    if (ticket.assigneeId) await assertAssignable(transaction, ticket);

    const number = await ticketModel.incrementTicketSequence(transaction, panelId);
    await ticketModel.insertTicket(transaction, { ...ticket, number });
    await updateCounters(transaction, ticket.projectId, { from: null, to: ticket.status });
    await replacePhotos(transaction, membership, ticket, photoUrls);
    await notifyTicketCreated(transaction, membership, ticket);
    if (ticket.assigneeId) await notifyTicketAssigned(transaction, membership, ticket);
    await publishChange(transaction, 'ticket', ticket);
  });
  return getVisibleTicket(membership, ticketId);
}

export async function updateTicket(membership, ticketId, { expectedValues, ...fields }) {
  await runTransaction(async (transaction) => {
    const ticket = await lockWritableTicket(transaction, membership, ticketId);
    assertCanUpdate(membership, ticket, fields);
    assertNoEditConflict(ticket, fields, expectedValues);
    const changes = pickChangedFields(ticket, fields);
    const updatedTicket = { ...ticket, ...changes };
    if (!hasAnyField(changes)) return;
    if (changes.assigneeId) await assertAssignable(transaction, updatedTicket);

    await ticketModel.updateTicket(transaction, ticket, omit(changes, ['photoUrls']));
    if (changes.status) await recordStatusChange(transaction, membership, updatedTicket, ticket.status);
    await replacePhotos(transaction, membership, ticket, changes.photoUrls);

    if (changes.assigneeId) await notifyTicketAssigned(transaction, membership, updatedTicket);
    if (changes.status) await notifyStatusChanged(transaction, membership, updatedTicket);
    if (hasAnyField(omit(changes, ['status']))) await publishChange(transaction, 'ticket', ticket);
    if (changes.status)
      await publishEvent(transaction, SOCKET_EVENTS.statusChanged, { id: ticketId }, ticket);
  });
  return getVisibleTicket(membership, ticketId);
}

export function deleteTicket(membership, ticketId) {
  return runTransaction(async (transaction) => {
    const ticket = await lockWritableTicket(transaction, membership, ticketId);
    assertAllowed(canDeleteTickets(membership));

    await ticketModel.deleteTicket(transaction, ticketId);
    await updateCounters(transaction, ticket.projectId, { from: ticket.status, to: null });
    await publishChange(transaction, 'ticket', ticket);
  });
}
