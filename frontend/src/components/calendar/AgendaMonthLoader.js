import { useListCalendarItemsQuery } from '../../api/calendar.api';

/** Holds the query subscription of one month, because a hook cannot subscribe to a variable number. */
export default function AgendaMonthLoader({ queryRange }) {
  useListCalendarItemsQuery(queryRange);
  return null;
}
