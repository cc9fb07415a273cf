import NetInfo from '@react-native-community/netinfo';
import { screen } from '@testing-library/react-native';
import { sendRequest } from '../../src/api/httpClient';
import OfflineBanner from '../../src/components/ui/OfflineBanner';
import { advanceTime, openSocket, runAndSettle, setAppState, setConnectivity } from '../helpers/deviceEvents';
import { emitNetworkState } from '../helpers/fakeNetInfo';
import { listRequests, mockApi } from '../helpers/mockApi';
import { renderComponent } from '../helpers/renderScreen';

const CREATE_REQUEST = { method: 'POST', url: '/tickets', data: {} };

let store;

beforeEach(async () => {
  ({ store } = await renderComponent(<OfflineBanner />));
});

test("disables NetInfo's own requests", () => {
  const [{ reachabilityShouldRun }] = NetInfo.configure.mock.lastCall;

  expect(reachabilityShouldRun()).toBe(false);
});

test('reports Wi-Fi without internet as an unreachable server', async () => {
  await setConnectivity('unreachable');

  expect(screen.getByText("Can't reach Kwitek")).toBeOnTheScreen();
});

test('keeps the banner when Android reports internet access while the server is down', async () => {
  await setConnectivity('unreachable');

  await runAndSettle(() => emitNetworkState('unreachable'));

  expect(screen.getByText("Can't reach Kwitek")).toBeOnTheScreen();
});

test('stops polling the health route when it responds', async () => {
  await setConnectivity('unreachable');

  await setConnectivity('online');
  await openSocket();
  await advanceTime(15_000);

  expect(listRequests('HEAD', '/health')).toHaveLength(2);
});

test('does not poll the health route in the background', async () => {
  await setConnectivity('unreachable');

  await setAppState('background');
  await advanceTime(60_000);

  expect(listRequests('HEAD', '/health')).toHaveLength(1);
});

test('marks the server as reachable when the socket opens', async () => {
  await setConnectivity('unreachable');

  await openSocket();

  expect(screen.queryByText("Can't reach Kwitek")).toBeNull();
});

test('checks reachability again after a request gets no response', async () => {
  mockApi.onPost('/tickets').networkError();

  await expect(store.dispatch(sendRequest(CREATE_REQUEST))).rejects.toEqual({
    status: null,
    code: 'unreachable',
  });

  await advanceTime();

  expect(listRequests('HEAD', '/health')).toHaveLength(1);
});

test('rejects a write while offline without sending it', async () => {
  await setConnectivity('offline');

  await expect(store.dispatch(sendRequest(CREATE_REQUEST))).rejects.toEqual({
    status: null,
    code: 'offline',
    isUnsent: true,
  });

  expect(listRequests('POST', '/tickets')).toEqual([]);
});

test('times a request out after 15 seconds', async () => {
  mockApi.onPost('/tickets').timeout();

  await expect(store.dispatch(sendRequest(CREATE_REQUEST))).rejects.toEqual({
    status: null,
    code: 'timeout',
  });

  expect(mockApi.history.post[0].timeout).toBe(15_000);
});

test("rejects with the code, limit and fields of the server's error", async () => {
  const details = { code: 'invalid_input', limit: 5, fields: { title: { code: 'required' } } };
  mockApi.onPost('/tickets').reply(400, { error: 'Invalid', ...details });

  await expect(store.dispatch(sendRequest(CREATE_REQUEST))).rejects.toEqual({ status: 400, ...details });
});
