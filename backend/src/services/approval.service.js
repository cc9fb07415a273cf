import {
  canAnswerApprovals,
  canRequestApproval,
  canWithdrawApprovals,
  OPEN_TICKET_STATUSES,
} from '@kwitek/common';
import { isEqual, pick } from 'es-toolkit';
import { db, runTransaction } from '../config/database.js';
import { applyAwaitingEvent } from '../domain/awaitingParty.js';
import * as approvalModel from '../models/approval.model.js';
import * as ticketModel from '../models/ticket.model.js';
import { ApiError, assertAllowed, assertValidField, requireRecord } from '../utils/errors.js';
import { toSinglePage } from '../utils/pagination.js';
import { withdrawPendingApproval } from './approvalWithdrawal.service.js';
import { publishChange } from './event.service.js';
import { createRecordOnce } from './idempotency.service.js';
import { getVisibleTicket, lockWritableTicket } from './ticket.service.js';
import { notifyApprovalAnswered, notifyApprovalRequested } from './ticketNotification.service.js';

const APPROVAL_DEFAULTS = { amountMinorUnits: null, currency: null };

function assertCompleteAmount({ amountMinorUnits, currency }) {
  assertValidField(currency !== null || amountMinorUnits === null, 'currency', 'required');
  assertValidField(amountMinorUnits !== null || currency === null, 'amountMinorUnits', 'required');
}

function assertAcceptsApproval({ status, hasClient, hasPendingApproval }) {
  if (!OPEN_TICKET_STATUSES.includes(status)) throw new ApiError('ticket_closed');
  if (!hasClient) throw new ApiError('no_client');
  if (hasPendingApproval) throw new ApiError('approval_pending');
}

async function getVisibleApproval(membership, approvalId, connection = db) {
  return requireRecord(await approvalModel.findVisibleApproval(connection, membership, approvalId));
}

/** An approval is guarded by its ticket's lock, so concurrent decisions run one at a time. */
async function lockWritableApproval(transaction, membership, approvalId) {
  const { ticketId } = await getVisibleApproval(membership, approvalId, transaction);
  const ticket = await lockWritableTicket(transaction, membership, ticketId);
  return { ticket, approval: await getVisibleApproval(membership, approvalId, transaction) };
}

function updateWait(transaction, ticket, { hasPendingApproval, ...event }) {
  const wait = applyAwaitingEvent({ ...ticket, hasPendingApproval }, event);
  return ticketModel.updateTicket(transaction, ticket, wait);
}

async function withdrawApproval(transaction, ticket, decision) {
  const at = await withdrawPendingApproval(transaction, ticket.id, decision);
  await updateWait(transaction, ticket, { isWithdrawal: true, hasPendingApproval: false, at });
}

async function answerApproval(transaction, membership, { ticket, approval }, decision) {
  const { decidedAt: at } = await approvalModel.updatePendingApproval(transaction, ticket.id, decision);
  await updateWait(transaction, ticket, { isFromClient: true, hasPendingApproval: false, at });
  await notifyApprovalAnswered(transaction, membership, ticket, { ...approval, ...decision });
}

export async function listApprovals(membership, ticketId) {
  const approvals = await approvalModel.listVisibleApprovals(db, membership, ticketId);
  // A ticket that is not visible also yields no rows, but requires a 404.
  if (approvals.length === 0) await getVisibleTicket(membership, ticketId);
  return toSinglePage(approvals);
}

export async function createApproval(membership, ticketId, { idempotencyKey, ...fields }) {
  const approvalId = await createRecordOnce(membership, idempotencyKey, async (transaction, id) => {
    const approval = { ...APPROVAL_DEFAULTS, ...fields, id, ticketId, requestedById: membership.userId };
    const ticket = await lockWritableTicket(transaction, membership, ticketId);
    assertAllowed(canRequestApproval(membership, ticket));
    assertCompleteAmount(approval);
    assertAcceptsApproval(ticket);

    const at = await approvalModel.insertApproval(transaction, approval);
    await updateWait(transaction, ticket, { isQuestion: true, hasPendingApproval: true, at });
    await notifyApprovalRequested(transaction, membership, ticket, approval);
    await publishChange(transaction, 'ticket', ticket);
  });
  return getVisibleApproval(membership, approvalId);
}

export async function decideApproval(membership, approvalId, { status, reason = null }) {
  const decision = { status, reason, decidedById: membership.userId };
  const isWithdrawal = status === 'withdrawn';

  await runTransaction(async (transaction) => {
    const { ticket, approval } = await lockWritableApproval(transaction, membership, approvalId);
    assertAllowed(isWithdrawal ? canWithdrawApprovals(membership) : canAnswerApprovals(membership));
    const isRepeat = isEqual(pick(approval, Object.keys(decision)), decision);
    if (isRepeat) return;
    if (approval.status !== 'pending') throw new ApiError('approval_decided', { reason: approval.status });

    if (isWithdrawal) await withdrawApproval(transaction, ticket, decision);
    else await answerApproval(transaction, membership, { ticket, approval }, decision);
    await publishChange(transaction, 'ticket', ticket);
  });
  return getVisibleApproval(membership, approvalId);
}
