import { screen } from '@testing-library/react-native';
import { createFakeServices } from '../../../dev/fakes/fakeServices';
import NotificationSettingsScreen from '../../src/screens/settings/NotificationSettingsScreen';
import { setAppState, setConnectivity } from '../helpers/deviceEvents';
import { pressButton, pressControl } from '../helpers/interactions';
import { createDeferredReply, listRequests, mockApi } from '../helpers/mockApi';
import { renderScreen } from '../helpers/renderScreen';

const SETTINGS_URL = '/me/notification-settings';
const DENIED_TEXT = 'Notifications are off on this phone';

function renderWithDeniedPermission() {
  const services = createFakeServices();
  services.pushService.setPermission('denied');
  return renderScreen(NotificationSettingsScreen, { services });
}

test('switches a type off before the response and sends only that setting', async () => {
  mockApi.onPatch(SETTINGS_URL).reply(createDeferredReply().waitForReply);
  await renderScreen(NotificationSettingsScreen);

  await pressControl('switch', 'Comments');

  expect(screen.getByRole('switch', { name: 'Comments' })).not.toBeChecked();
  expect(listRequests('PATCH', SETTINGS_URL)[0].body).toEqual({ comments: false });
});

test('restores the switch when the phone is offline', async () => {
  await renderScreen(NotificationSettingsScreen);
  await setConnectivity('offline');

  await pressControl('switch', 'Comments');

  expect(screen.getByRole('switch', { name: 'Comments' })).toBeChecked();
});

test.each([
  { role: 'team', shownLabel: 'Assigned to me', hiddenLabel: 'New releases' },
  { role: 'client', shownLabel: 'New releases', hiddenLabel: 'Assigned to me' },
])('offers only the types that the role $role receives', async ({ role, shownLabel, hiddenLabel }) => {
  await renderScreen(NotificationSettingsScreen, { role });

  expect(screen.getByRole('switch', { name: shownLabel })).toBeOnTheScreen();
  expect(screen.queryByRole('switch', { name: hiddenLabel })).toBeNull();
});

test('opens system settings when the permission is denied', async () => {
  const { services } = await renderWithDeniedPermission();

  await pressButton(/Open settings/);

  expect(services.systemActions.openedSettingsCount).toBe(1);
});

test('hides the notice once the permission is granted in system settings', async () => {
  const { services } = await renderWithDeniedPermission();
  expect(screen.getByText(DENIED_TEXT)).toBeOnTheScreen();

  await setAppState('background');
  services.pushService.setPermission('granted');
  await setAppState('active');

  expect(screen.queryByText(DENIED_TEXT)).toBeNull();
});
