import { mockApi } from '../helpers/mockApi';
import { buildPage } from '../helpers/records';
import { CLIENT, renderTicketDetail, TEAM_MEMBER, TICKET_URL } from '../tickets/ticketFixtures';

export const APPROVALS_URL = `${TICKET_URL}/approvals`;
export const DECISION_URL = '/approvals/approval-1/decision';

export function buildApproval({ status = 'pending', ...fields } = {}) {
  const isPending = status === 'pending';
  return {
    id: 'approval-1',
    ticketId: 'ticket-1',
    text: 'Form and export',
    amountMinorUnits: 240050,
    currency: 'PLN',
    status,
    requestedBy: TEAM_MEMBER,
    createdAt: '2027-01-05T12:00:00.000Z',
    decidedBy: isPending ? null : CLIENT,
    decidedAt: isPending ? null : '2027-01-06T08:14:00.000Z',
    reason: null,
    ...fields,
  };
}

export function renderTicketWithApprovals(approvals, options) {
  mockApi.onGet(APPROVALS_URL).reply(200, buildPage(approvals));
  return renderTicketDetail({ project: { clients: [CLIENT] }, ...options });
}
