import { useSelector } from 'react-redux';

/** Fills the `data` of a record's `query` from a cached list until its own response arrives. */
export function useListedRecord(query, findListedRecord) {
  const data = useSelector((state) => query.currentData ?? findListedRecord(state));
  return { ...query, data, currentData: data, isLoading: query.isFetching && data === undefined };
}
