import {
  canChangeStatus,
  canDeleteTickets,
  canEditTicketContent,
  canTriageTickets,
  CLOSED_TICKET_STATUSES,
  isStaff,
  OPEN_TICKET_STATUSES,
  STAFF_ROLES,
} from '@kwitek/common';
import { difference } from 'es-toolkit';
import { db, runTransaction } from '../config/database.js';
import * as accessModel from '../models/access.model.js';
import * as memberModel from '../models/member.model.js';
import * as projectModel from '../models/project.model.js';
import { awaitStatements } from '../models/query.js';
import * as statusChangeModel from '../models/statusChange.model.js';
import * as ticketModel from '../models/ticket.model.js';
import { hasAnyField, pickChangedFields } from '../utils/changes.js';
import { assertAllowed, assertValidField, requireRecord } from '../utils/errors.js';
import { toSinglePage } from '../utils/pagination.js';
import { assertProjectVisible, lockWritableProjectShared, lockWritableTicket } from './access.service.js';
import { replaceAttachments } from './attachment.service.js';
import { publishRecordEvent, publishResourceChange } from './event.service.js';
import { createRecordOnce } from './idempotency.service.js';
import {
  notifyStatusChanged,
  notifyTicketAssigned,
  notifyTicketCreated,
} from './ticketNotification.service.js';

const CONTENT_FIELDS = ['title', 'description', 'photoUrls'];
const TRIAGE_FIELDS = ['priority', 'category', 'assigneeId', 'dueAt'];
const TICKET_DEFAULTS = {
  description: '',
  status: 'new',
  priority: 'normal',
  photoUrls: [],
  assigneeId: null,
  dueAt: null,
};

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

function replacePhotos(transaction, membership, ticket, previousUrls) {
  const owner = { projectId: ticket.projectId, ticketId: ticket.id };
  return replaceAttachments(transaction, membership, {
    field: 'photoUrls',
    urls: ticket.photoUrls,
    previousUrls,
    owner,
  });
}

async function recordStatusChange(transaction, membership, ticket, fromStatus) {
  const { id: ticketId, projectId, status: toStatus } = ticket;
  const statusChange = { ticketId, fromStatus, toStatus, byId: membership.userId };
  // A closed ticket keeps an assignee who is no longer staff; a reopened one must not.
  if (ticket.assigneeId && CLOSED_TICKET_STATUSES.includes(fromStatus)) {
    await accessModel.unassignOpenTicketsOfNonStaff(transaction, ticket.panelId, [ticket.assigneeId]);
  }
  await awaitStatements([
    notifyStatusChanged(transaction, membership, ticket),
    statusChangeModel.insertStatusChange(transaction, statusChange),
    publishRecordEvent(transaction, 'ticket.status', ticket),
  ]);
  // Last, because the project's other status changes wait from here until the commit.
  await updateCounters(transaction, projectId, { from: fromStatus, to: toStatus });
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

export async function getVisibleTicket(membership, ticketId) {
  return requireRecord(await ticketModel.findVisibleTicket(db, membership, ticketId));
}

export async function getVisibleTicketKeys(membership, ticketId) {
  return requireRecord(await ticketModel.findVisibleTicketKeys(db, membership, ticketId));
}

export async function listStatusChanges(membership, ticketId) {
  await getVisibleTicketKeys(membership, ticketId);
  return toSinglePage(await statusChangeModel.listStatusChanges(db, ticketId));
}

export async function createTicket(membership, { idempotencyKey, ...fields }) {
  await assertProjectVisible(membership, fields.projectId);
  if (fields.assigneeId || fields.dueAt) assertAllowed(canTriageTickets(membership));
  const { panelId, userId: authorId } = membership;
  const isFromClient = !isStaff(membership);

  const ticketId = await createRecordOnce(membership, idempotencyKey, async (transaction, id) => {
    const ticket = { ...TICKET_DEFAULTS, ...fields, id, panelId, authorId, isFromClient };
    await lockWritableProjectShared(transaction, ticket.projectId);
    if (ticket.assigneeId) await assertAssignable(transaction, ticket);
    await awaitStatements([
      publishResourceChange(transaction, 'ticket', ticket),
      notifyTicketCreated(transaction, membership, ticket),
      ticket.assigneeId && notifyTicketAssigned(transaction, membership, ticket),
      // As late as possible, because the panel's other creates wait from here until the commit.
      ticketModel.insertTicket(transaction, ticket),
      updateCounters(transaction, ticket.projectId, { from: null, to: ticket.status }),
    ]);
    await replacePhotos(transaction, membership, ticket, []);
  });
  return getVisibleTicket(membership, ticketId);
}

export async function updateTicket(membership, ticketId, fields) {
  const visibleTicket = await getVisibleTicket(membership, ticketId);
  assertCanUpdate(membership, visibleTicket, fields);

  await runTransaction(async (transaction) => {
    await lockWritableTicket(transaction, visibleTicket);
    // Read again under the lock: history and counters depend on the status that is being replaced.
    const ticket = requireRecord(await ticketModel.findVisibleTicket(transaction, membership, ticketId));
    const changes = pickChangedFields(ticket, fields);
    if (!hasAnyField(changes)) return;

    const updatedTicket = { ...ticket, ...changes };
    if (changes.assigneeId) await assertAssignable(transaction, updatedTicket);
    await ticketModel.updateTicket(transaction, ticket, changes);
    await replacePhotos(transaction, membership, updatedTicket, ticket.photoUrls);

    if (changes.assigneeId) await notifyTicketAssigned(transaction, membership, updatedTicket);
    if (hasAnyField(changes, [...CONTENT_FIELDS, ...TRIAGE_FIELDS])) {
      await publishResourceChange(transaction, 'ticket', ticket);
    }
    if (changes.status) await recordStatusChange(transaction, membership, updatedTicket, ticket.status);
  });
  return getVisibleTicket(membership, ticketId);
}

export async function deleteTicket(membership, ticketId) {
  const ticket = await getVisibleTicketKeys(membership, ticketId);
  assertAllowed(canDeleteTickets(membership));

  await runTransaction(async (transaction) => {
    await lockWritableTicket(transaction, ticket);
    const { status } = requireRecord(await ticketModel.deleteTicket(transaction, ticketId));
    await updateCounters(transaction, ticket.projectId, { from: status, to: null });
    await publishResourceChange(transaction, 'ticket', ticket);
  });
}
