import ListGroup from '../ui/ListGroup';
import QueryState from '../ui/QueryState';

/** The loading or error state of a month's `query` that has no data, in one row that fits beside a grid. */
export default function PendingMonthCard({ query, style }) {
  return (
    <ListGroup style={style}>
      <QueryState query={query} isCompact />
    </ListGroup>
  );
}
