import NotFoundState from './NotFoundState';
import QueryError from './QueryError';
import Spinner from './Spinner';

/**
 * Renders `children(data)` when the RTK Query result `query` has data for its current argument, and its
 * loading or error state otherwise. Cached data takes precedence over every error but a 404.
 */
export default function QueryState({ query, notFoundTitle, isCompact = false, RowComponent, children }) {
  const { currentData, error, isFetching, refetch } = query;

  if (error?.status === 404) return <NotFoundState title={notFoundTitle} />;
  if (currentData !== undefined) return children(currentData);
  if (!error || isFetching) return <Spinner size={isCompact ? 'small' : 'large'} />;
  return <QueryError error={error} isCompact={isCompact} RowComponent={RowComponent} onRetry={refetch} />;
}
