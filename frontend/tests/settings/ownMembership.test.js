import { screen } from '@testing-library/react-native';
import PanelsScreen from '../../src/screens/settings/PanelsScreen';
import { selectPanelId } from '../../src/store/auth/session.slice';
import { navigationRef } from '../../src/utils/navigationRef';
import { runAndSettle } from '../helpers/deviceEvents';
import { enterText, pressButton } from '../helpers/interactions';
import { listRequests, mockApi } from '../helpers/mockApi';
import { buildAccount } from '../helpers/records';
import { renderApp } from '../helpers/renderApp';
import { renderScreen } from '../helpers/renderScreen';

const STUDIO = { id: 'panel-1', name: 'Northline Studio', role: 'client', isOwner: false, unreadCount: 0 };
const OWN_PANEL = { id: 'panel-2', name: 'Fable Print', role: 'admin', isOwner: true, unreadCount: 0 };
const OWN_PANEL_ACCOUNT = buildAccount({ panel: OWN_PANEL, panels: [STUDIO, OWN_PANEL] });
const OWN_PANEL_SIGN_IN = { token: 'next-token', ...OWN_PANEL_ACCOUNT };

async function openPanelsAsClient(panels) {
  const runtime = await renderApp({ account: buildAccount({ role: 'client', panels }) });
  await runAndSettle(() => navigationRef.navigate('Panels'));
  return runtime;
}

async function leaveStudio() {
  await pressButton('Leave “Northline Studio”');
  await pressButton('Leave panel');
}

test('creates and opens a panel of the client’s own', async () => {
  mockApi.onPost('/panels', { name: 'Fable Print' }).reply(201, OWN_PANEL_SIGN_IN);
  const { store } = await openPanelsAsClient([STUDIO]);
  mockApi.onGet('/me').reply(200, OWN_PANEL_ACCOUNT);

  await pressButton(/Create my own panel/);
  await enterText('Panel name', 'Fable Print');
  await pressButton('Save');

  expect(selectPanelId(store.getState())).toBe('panel-2');
});

test('offers an owner neither to create nor to leave', async () => {
  await renderScreen(PanelsScreen);

  expect(screen.queryByRole('button', { name: /Create|Leave/ })).toBeNull();
});

test('stays signed in to another panel after leaving', async () => {
  mockApi.onPost('/auth/switch-panel').reply(200, OWN_PANEL_SIGN_IN);
  mockApi.onDelete('/me/membership').reply(204);
  const { store } = await openPanelsAsClient([STUDIO, OWN_PANEL]);
  mockApi.onGet('/me').reply(200, OWN_PANEL_ACCOUNT);

  await leaveStudio();

  expect(listRequests('DELETE', '/me/membership')[0].params).toEqual({ panelId: 'panel-1' });
  expect(selectPanelId(store.getState())).toBe('panel-2');
});

test.each([
  [204, null],
  [500, 'panel-1'],
])(
  'after the status %i for leaving the only panel, the current panel is %s',
  async (status, expectedPanelId) => {
    mockApi.onDelete('/me/membership').reply(status, { code: 'internal_error' });
    const { store } = await openPanelsAsClient([STUDIO]);

    await leaveStudio();

    expect(selectPanelId(store.getState())).toBe(expectedPanelId);
  },
);

test('confirms leaving the only panel on a retry after a lost response', async () => {
  mockApi.onDelete('/me/membership').timeoutOnce();
  mockApi.onDelete('/me/membership').reply(401, { code: 'unauthenticated' });
  await openPanelsAsClient([STUDIO]);
  mockApi.onGet('/me').timeout();
  await leaveStudio();

  await pressButton('Leave panel');

  expect(screen.getByText('You left “Northline Studio”')).toBeOnTheScreen();
  expect(screen.queryByText(/Sign in again/)).toBeNull();
});
