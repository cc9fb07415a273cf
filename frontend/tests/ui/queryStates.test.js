import { fireEvent, screen } from '@testing-library/react-native';
import AppText from '../../src/components/ui/AppText';
import PagedList from '../../src/components/ui/PagedList';
import Screen from '../../src/components/ui/Screen';
import { setConnectivity } from '../helpers/deviceEvents';
import { pressButton } from '../helpers/interactions';
import { buildPage } from '../helpers/records';
import { renderComponent } from '../helpers/renderScreen';

const CACHED_DATA = { pages: [buildPage([{ id: 'first' }], 'cursor')] };
const SERVER_FAILURE = { isError: true, error: { status: 503, code: 'service_unavailable' } };

async function renderList(queryFields) {
  const query = { refetch: jest.fn(), fetchNextPage: jest.fn(), ...queryFields };
  await renderComponent(
    <Screen>
      <PagedList query={query} renderItem={({ item }) => <AppText>{item.id}</AppText>} />
    </Screen>,
  );
  return query;
}

test('shows a spinner before the first response', async () => {
  await renderList({ isFetching: true });

  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
});

test('refetches on Retry after an error', async () => {
  const query = await renderList(SERVER_FAILURE);

  await pressButton('Retry');

  expect(query.refetch).toHaveBeenCalledTimes(1);
});

test('shows the offline state when nothing is cached', async () => {
  await renderList({ error: { status: null, code: 'offline' } });

  await setConnectivity('offline');

  expect(screen.getByText('No connection')).toBeOnTheScreen();
});

test.each([
  ['offline', "You're offline"],
  ['unreachable', "Can't reach Kwitek"],
])('shows cached data under a banner while %s', async (connectivity, expectedBanner) => {
  await renderList({ currentData: CACHED_DATA, error: { status: null, code: connectivity } });

  await setConnectivity(connectivity);

  expect(screen.getByText(expectedBanner)).toBeOnTheScreen();
  expect(screen.getByText('first')).toBeOnTheScreen();
});

test('hides cached data after a 404', async () => {
  await renderList({ currentData: CACHED_DATA, error: { status: 404, code: 'not_found' } });

  expect(screen.getByText('No longer available')).toBeOnTheScreen();
  expect(screen.queryByText('first')).toBeNull();
});

test('renders an item that is in two pages once', async () => {
  await renderList({ currentData: { pages: [...CACHED_DATA.pages, ...CACHED_DATA.pages] } });

  expect(screen.getAllByText('first')).toHaveLength(1);
});

test('fetches the next page at the end of the list', async () => {
  const query = await renderList({ currentData: CACHED_DATA, hasNextPage: true });

  fireEvent(screen.getByText('first'), 'endReached');

  expect(query.fetchNextPage).toHaveBeenCalledTimes(1);
});

test('fetches the next page only on request after an error', async () => {
  const query = await renderList({ currentData: CACHED_DATA, hasNextPage: true, ...SERVER_FAILURE });

  fireEvent(screen.getByText('first'), 'endReached');
  expect(query.fetchNextPage).not.toHaveBeenCalled();

  await pressButton('Load more');
  expect(query.fetchNextPage).toHaveBeenCalledTimes(1);
});
