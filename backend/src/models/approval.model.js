import { db } from '../config/database.js';
import { getDatabaseTime, prepareStatement, selectPerson } from './query.js';
import { whereVisibleTo } from './visibility.js';

const APPROVAL_COLUMNS = [
  'id',
  'ticketId',
  'text',
  // The driver returns a bigint as a string. A double holds every permitted amount exactly.
  db.raw('amount_minor_units::double precision'),
  'currency',
  'status',
  'requestedById',
  'createdAt',
  'decidedById',
  'decidedAt',
  'reason',
  selectPerson('approvals.requestedById', 'requestedBy'),
  selectPerson('approvals.decidedById', 'decidedBy'),
];

function selectVisibleApprovals(connection, membership) {
  const visibleTicketIds = db('tickets').modify(whereVisibleTo, membership, 'tickets').select('id');
  return connection('approvals').whereIn('ticketId', visibleTicketIds).select(APPROVAL_COLUMNS);
}

export function listVisibleApprovals(connection, membership, ticketId) {
  return selectVisibleApprovals(connection, membership)
    .where({ ticketId })
    .orderBy('createdAt', 'desc')
    .modify(prepareStatement);
}

export function findVisibleApproval(connection, membership, approvalId) {
  return selectVisibleApprovals(connection, membership).where('id', approvalId).first();
}

/** Lists the panel's tickets that have a pending approval, and no client to answer it. */
export function listUnanswerableTicketIds(connection, panelId) {
  return connection('tickets')
    .where({ panelId })
    .whereIn('id', db('approvals').where('status', 'pending').select('ticketId'))
    .whereNotExists(db('projectClients').whereRaw('project_id = tickets.project_id'))
    .pluck('id');
}

/** Returns the approval's `createdAt`. */
export async function insertApproval(transaction, approval) {
  const [{ createdAt }] = await transaction('approvals').insert(approval).returning('createdAt');
  return createdAt;
}

/** Stores `{status, decidedById?, reason?}` on the ticket's pending approval, and returns `{id, decidedAt}`. */
export async function updatePendingApproval(transaction, ticketId, decision) {
  const [approval] = await transaction('approvals')
    .where({ ticketId, status: 'pending' })
    .update({ ...decision, decidedAt: getDatabaseTime() })
    .returning(['id', 'decidedAt']);
  return approval;
}

export async function deleteApprovalNotifications(transaction, { ticketId, approvalId }) {
  await transaction('notifications')
    .where({ ticketId })
    .whereRaw(`params ->> 'approvalId' = ?`, [approvalId])
    .delete();
}
