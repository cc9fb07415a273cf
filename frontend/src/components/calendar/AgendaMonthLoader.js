import { useCalendarMonth } from '../../hooks/useCalendarMonth';
import QueryState from '../ui/QueryState';

/** Holds the query subscription of one month, because a hook cannot subscribe to a variable number. */
export default function AgendaMonthLoader({ month, projectId, isStateVisible }) {
  const { query } = useCalendarMonth(month, projectId);
  return isStateVisible && <QueryState query={query}>{() => null}</QueryState>;
}
