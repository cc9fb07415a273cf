import { useMemo } from 'react';
import { useListApprovalsQuery } from '../../api/approval.api';
import { useListTicketMeetingsQuery } from '../../api/meeting.api';
import { useListFieldChangesQuery, useListStatusChangesQuery } from '../../api/ticket.api';
import { hasMeetingEnded } from '../../utils/meetings/meetings';
import { buildActivityItems } from '../../utils/messages/threadItems';

/** Merges the `messages` of a ticket's thread with its changes, approvals and meetings that ended before `now`. */
export function useTicketActivity(ticketId, { messages, query }, now) {
  const { currentData: statusChanges, refetch: refetchStatusChanges } = useListStatusChangesQuery(ticketId);
  const { currentData: fieldChanges, refetch: refetchFieldChanges } = useListFieldChangesQuery(ticketId);
  const { currentData: approvals, refetch: refetchApprovals } = useListApprovalsQuery(ticketId);
  const { currentData: meetings, refetch: refetchMeetings } = useListTicketMeetingsQuery(ticketId);

  const items = useMemo(
    () =>
      buildActivityItems({
        comments: messages,
        changes: [...(fieldChanges ?? []), ...(statusChanges ?? [])],
        approvals,
        meetings: meetings?.filter((meeting) => hasMeetingEnded(meeting, now)),
        hasOlderComments: query.hasNextPage,
      }),
    [messages, query.hasNextPage, fieldChanges, statusChanges, approvals, meetings, now],
  );

  function refetchActivity() {
    return Promise.all([
      query.refetch(),
      refetchStatusChanges(),
      refetchFieldChanges(),
      refetchApprovals(),
      refetchMeetings(),
    ]);
  }

  return { items, pendingApproval: approvals?.find(({ status }) => status === 'pending'), refetchActivity };
}
