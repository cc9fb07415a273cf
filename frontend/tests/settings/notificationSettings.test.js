import { screen } from '@testing-library/react-native';
import { createFakeServices } from '../../../dev/fakes/fakeServices';
import NotificationSettingsScreen from '../../src/screens/settings/NotificationSettingsScreen';
import { setAppState, setConnectivity } from '../helpers/deviceEvents';
import { pressButton, pressControl } from '../helpers/interactions';
import { createDeferredReply, listRequests, mockApi } from '../helpers/mockApi';
import { buildAccount } from '../helpers/records';
import { renderScreen } from '../helpers/renderScreen';

const SETTINGS_URL = '/me/notification-settings';
const DENIED_TEXT = 'Notifications are off on this phone';

function renderWithDeniedPermission() {
  const services = createFakeServices();
  services.pushService.setPermission('denied');
  return renderScreen(NotificationSettingsScreen, { services });
}

describe('switching a type off', () => {
  beforeEach(async () => {
    mockApi.onPatch(SETTINGS_URL).reply(createDeferredReply().waitForReply);
    await renderScreen(NotificationSettingsScreen);
    await pressControl('switch', 'Comments');
  });

  test('is shown before the response', () => {
    expect(screen.getByRole('switch', { name: 'Comments' })).not.toBeChecked();
  });

  test('sends only that setting', () => {
    expect(listRequests('PATCH', SETTINGS_URL)[0].body).toEqual({ comments: false });
  });
});

test('reverts the switch when the phone is offline', async () => {
  await renderScreen(NotificationSettingsScreen);
  // A completed refetch would restore the switch without the rollback.
  mockApi.onGet(SETTINGS_URL).reply(createDeferredReply().waitForReply);
  await setConnectivity('offline');

  await pressControl('switch', 'Comments');

  expect(screen.getByRole('switch', { name: 'Comments' })).toBeChecked();
  expect(screen.getByRole('alert', { name: "You're offline" })).toBeOnTheScreen();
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

test('hides the warning once the permission is granted in system settings', async () => {
  const { services } = await renderWithDeniedPermission();
  expect(screen.getByText(DENIED_TEXT)).toBeOnTheScreen();

  await setAppState('background');
  services.pushService.setPermission('granted');
  await setAppState('active');

  expect(screen.queryByText(DENIED_TEXT)).toBeNull();
});

test('promises no mail to an unconfirmed address, and offers to confirm it', async () => {
  const account = buildAccount({ user: { isEmailVerified: false } });

  await renderScreen(NotificationSettingsScreen, { account });

  expect(screen.getByText('These e-mails start once you confirm your address.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Confirm' })).toBeOnTheScreen();
});
