import { screen } from '@testing-library/react-native';
import { createFakeServices } from '../../../dev/fakes/fakeServices';
import SettingsScreen from '../../src/screens/settings/SettingsScreen';
import { openSocket, setAppState } from '../helpers/deviceEvents';
import { listRequests, mockApi } from '../helpers/mockApi';
import { buildAccount } from '../helpers/records';
import { renderComponent, renderScreen } from '../helpers/renderScreen';
import { signInAs } from '../helpers/sessionSteps';

let services;

beforeEach(() => {
  services = createFakeServices();
});

function startApp(options) {
  return renderComponent(null, { services, ...options });
}

/** Android reports the same permission before the first prompt and after its denial. */
function mockAndroidDenial() {
  const permission = { status: 'undetermined', granted: false, canAskAgain: true };
  jest.spyOn(services.pushService, 'getPermission').mockResolvedValue(permission);
  return jest.spyOn(services.pushService, 'requestPermission').mockResolvedValue(permission);
}

async function reconnectSocket() {
  await setAppState('background');
  await setAppState('active');
  await openSocket();
}

test('asks for permission after the first sign-in and not before', async () => {
  const { store } = await startApp({ account: null });
  expect(services.pushService.getPermissionStatus()).toBe('undetermined');

  await signInAs(store, buildAccount());

  expect(services.pushService.getPermissionStatus()).toBe('granted');
});

test('asks once on Android, which allows a second prompt after a denial', async () => {
  const requestPermission = mockAndroidDenial();
  const { restartApp } = await startApp();

  await restartApp();

  expect(requestPermission).toHaveBeenCalledTimes(1);
});

test('shows notifications as off in Settings after one denial on Android', async () => {
  mockAndroidDenial();

  await renderScreen(SettingsScreen, { services });

  expect(await screen.findByText('Off')).toBeOnTheScreen();
});

test('sends the push token once per sign-in', async () => {
  await startApp();

  await openSocket();
  await reconnectSocket();

  expect(listRequests('PUT', '/me/push-token')).toMatchObject([
    { body: { token: services.pushService.token } },
  ]);
});

test('sends the push token again after a failure', async () => {
  mockApi.onPut('/me/push-token').networkErrorOnce();
  await startApp();

  await openSocket();
  await reconnectSocket();

  expect(listRequests('PUT', '/me/push-token')).toHaveLength(2);
});

test('sends nothing when the device has no push token', async () => {
  services.pushService.register = async () => null;
  await startApp();

  await openSocket();

  expect(listRequests('PUT', '/me/push-token')).toEqual([]);
});
