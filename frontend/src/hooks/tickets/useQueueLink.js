import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useDispatch } from 'react-redux';
import { prefetchTicketList } from '../../api/ticket.api';
import { getViewParameters } from '../../utils/tickets/ticketViews';

/**
 * Returns a function that opens All tickets on `view`. The view is fetched whenever its `ticketCount` changes,
 * so that it opens at once, and offline.
 */
export function useQueueLink(view, ticketCount) {
  const dispatch = useDispatch();
  const navigation = useNavigation();

  useEffect(() => {
    if (ticketCount > 0) dispatch(prefetchTicketList(getViewParameters(view)));
  }, [dispatch, ticketCount, view]);

  return () => navigation.navigate('AllTickets', { view });
}
