import { skipToken } from '@reduxjs/toolkit/query';
import { findListedTicket, useGetTicketQuery } from '../../api/ticket.api';
import { useListedRecord } from '../useListedRecord';

/** Returns the ticket's query, which is skipped without a `ticketId`. */
export function useTicket(ticketId) {
  const query = useGetTicketQuery(ticketId ?? skipToken);
  return useListedRecord(query, (state) => findListedTicket(state, ticketId));
}
