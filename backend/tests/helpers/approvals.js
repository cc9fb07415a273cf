import { createPanelWithTicket } from './members.js';
import { readBody } from './records.js';

export const APPROVAL = { text: 'Form and export', amountMinorUnits: 240050, currency: 'PLN' };

export function postApproval(member, ticket, fields) {
  return member.post(`/tickets/${ticket.id}/approvals`).send({ ...APPROVAL, ...fields });
}

export function createTestApproval(member, ticket, fields) {
  return readBody(postApproval(member, ticket, fields));
}

export async function createPanelWithApproval() {
  const panel = await createPanelWithTicket();
  return { ...panel, approval: await createTestApproval(panel.admin, panel.ticket) };
}

export function postDecision(member, approval, status, reason) {
  return member.post(`/approvals/${approval.id}/decision`).send({ status, reason });
}
