import { useSelector } from 'react-redux';
import { selectCachedApprovals } from '../../api/approval.api';

/** Says whether the ticket has an approval with `status`. It reads the list that the ticket's thread fetches. */
export function useHasApproval(ticketId, status) {
  return useSelector((state) =>
    selectCachedApprovals(state, ticketId).some((approval) => approval.status === status),
  );
}
