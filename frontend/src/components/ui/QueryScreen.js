import QueryState from './QueryState';
import Screen from './Screen';
import ScreenHeader from './ScreenHeader';

/** A QueryState whose `children(data)` is a whole screen. Its other states get a header to go back with. */
export default function QueryScreen({ query, notFoundTitle, children, ...headerProps }) {
  if (query.currentData !== undefined && query.error?.status !== 404) return children(query.currentData);

  return (
    <Screen header={<ScreenHeader {...headerProps} />}>
      <QueryState query={query} notFoundTitle={notFoundTitle} />
    </Screen>
  );
}
