import { screen } from '@testing-library/react-native';
import SettingsScreen from '../../src/screens/settings/SettingsScreen';
import { selectIsSignedIn } from '../../src/store/auth/session.slice';
import { messageQueued } from '../../src/store/messages/offlineQueue.slice';
import { runAndSettle } from '../helpers/deviceEvents';
import { enterText, pressButton, pressControl } from '../helpers/interactions';
import { listRequests, mockApi } from '../helpers/mockApi';
import { buildAccount, buildComment } from '../helpers/records';
import { renderApp } from '../helpers/renderApp';
import { getCurrentRoute, renderScreen } from '../helpers/renderScreen';

const ADMIN_LABELS = ['Members and invites', 'Workspaces', 'Plan', 'Rename panel'];

async function openSettingsTab() {
  const runtime = await renderApp();
  await pressButton(/^Settings/);
  return runtime;
}

test.each([
  [/^Profile/, 'Profile'],
  [/Notifications/, 'NotificationSettings'],
  [/Device calendar/, 'DeviceCalendar'],
  [/Members and invites/, 'Members'],
  [/Workspaces/, 'Workspaces'],
  [/Plan/, 'Plan'],
  [/Panels/, 'Panels'],
])('opens the route of the row %s', async (rowName, routeName) => {
  await renderScreen(SettingsScreen);

  await pressButton(rowName);

  expect(getCurrentRoute().name).toBe(routeName);
});

test.each(['team', 'client'])('hides the admin rows from the role %s', async (role) => {
  await renderScreen(SettingsScreen, { role });

  expect(screen.getByText('Your role')).toBeOnTheScreen();
  expect(ADMIN_LABELS.filter((label) => screen.queryByText(label))).toEqual([]);
});

describe('a chosen language', () => {
  beforeEach(async () => {
    await renderScreen(SettingsScreen);
    await pressButton(/Language/);
    await pressControl('radio', /Polski/);
  });

  test('applies to the open screen', () => {
    expect(screen.getByText('Ustawienia')).toBeOnTheScreen();
  });

  test('is sent to the server', () => {
    expect(listRequests('PATCH', '/me')[0].body).toEqual({ language: 'pl', chosenLanguage: 'pl' });
  });
});

test('renames the panel', async () => {
  mockApi.onPatch('/panel').reply(200, {});
  await renderScreen(SettingsScreen);

  await pressButton(/Rename panel/);
  await enterText('Panel name', 'Northline');
  await pressButton('Save');

  expect(listRequests('PATCH', '/panel')[0].body).toEqual({ name: 'Northline' });
});

test("counts only other panels' unread notifications", async () => {
  const panels = [
    { id: 'panel-1', name: 'Northline Studio', role: 'admin', isOwner: true, unreadCount: 7 },
    { id: 'panel-2', name: 'Fable Print', role: 'client', isOwner: false, unreadCount: 2 },
  ];

  await renderScreen(SettingsScreen, { account: buildAccount({ panels }) });

  expect(screen.getByText('2 new')).toBeOnTheScreen();
});

test('signs out without confirmation when no message is unsent', async () => {
  await openSettingsTab();

  await pressButton(/Sign out/);

  expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});

describe('a sign-out with an unsent message', () => {
  let store;

  beforeEach(async () => {
    ({ store } = await openSettingsTab());
    const message = buildComment({ authorId: 'user-1', panelId: 'panel-1', deliveryStatus: 'failed' });
    await runAndSettle(() => store.dispatch(messageQueued(message)));
    await pressButton(/Sign out/);
  });

  test('requires confirmation', () => {
    expect(screen.getByText(/drafts and unsent messages \(1\)/)).toBeOnTheScreen();
    expect(selectIsSignedIn(store.getState())).toBe(true);
  });

  test('ends the session once confirmed', async () => {
    await pressButton('Sign out');

    expect(selectIsSignedIn(store.getState())).toBe(false);
  });
});
