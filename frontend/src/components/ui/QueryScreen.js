import QueryState from './QueryState';
import Screen from './Screen';
import ScreenHeader from './ScreenHeader';

/** A QueryState whose `children(data)` is a whole screen. Its other states get a header to go back with. */
export default function QueryScreen({ query, notFoundTitle, notFoundFooter, children, ...headerProps }) {
  const isNotFound = query.error?.status === 404;
  if (query.currentData !== undefined && !isNotFound) return children(query.currentData);

  return (
    <Screen header={<ScreenHeader {...headerProps} />}>
      <QueryState query={query} notFoundTitle={notFoundTitle} />
      {isNotFound && notFoundFooter}
    </Screen>
  );
}
