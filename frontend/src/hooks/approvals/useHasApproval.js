import { useListApprovalsQuery } from '../../api/approval.api';

/** Returns whether the ticket has an approval with `status`, and false until its approvals have loaded. */
export function useHasApproval(ticketId, status) {
  const { currentData: approvals = [] } = useListApprovalsQuery(ticketId);
  return approvals.some((approval) => approval.status === status);
}
