import * as approvalModel from '../models/approval.model.js';

/**
 * Withdraws the ticket's pending approval and returns the instant. Its notifications are deleted, so that no
 * later mail asks for an answer. The caller updates the ticket's `awaitingParty`.
 */
export async function withdrawPendingApproval(transaction, ticketId, { decidedById, reason } = {}) {
  const decision = { status: 'withdrawn', decidedById, reason };
  const { id, decidedAt } = await approvalModel.updatePendingApproval(transaction, ticketId, decision);
  await approvalModel.deleteApprovalNotifications(transaction, { ticketId, approvalId: id });
  return decidedAt;
}

export async function withdrawApprovalsWithoutClient(transaction, panelId) {
  const ticketIds = await approvalModel.listUnanswerableTicketIds(transaction, panelId);
  for (const ticketId of ticketIds) await withdrawPendingApproval(transaction, ticketId);
}
