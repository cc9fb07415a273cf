import { isStaff } from '@kwitek/common';
import { useIsFocused } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { useGetTicketCountsQuery } from '../../api/ticket.api';
import { selectIsForeground } from '../../store/appStatus.slice';
import { OVERDUE_POLLING_INTERVAL_MS } from '../../utils/tickets/ticketViews';
import { useMembership } from '../useMembership';

/** Returns the query of the queue's counts. It polls while the overdue count, which only staff have, is shown. */
export function useTicketCounts() {
  const membership = useMembership();
  const isFocused = useIsFocused();
  const isForeground = useSelector(selectIsForeground);
  const isPolling = isStaff(membership) && isFocused && isForeground;
  return useGetTicketCountsQuery(undefined, { pollingInterval: isPolling ? OVERDUE_POLLING_INTERVAL_MS : 0 });
}
