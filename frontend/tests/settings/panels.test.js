import { screen } from '@testing-library/react-native';
import JoinPanelScreen from '../../src/screens/settings/JoinPanelScreen';
import PanelsScreen from '../../src/screens/settings/PanelsScreen';
import { enterText, pressButton, pressControl } from '../helpers/interactions';
import { listRequests, mockApi } from '../helpers/mockApi';
import { buildAccount } from '../helpers/records';
import { renderScreen } from '../helpers/renderScreen';

const panels = [
  { id: 'panel-1', name: 'Northline Studio', role: 'admin', isOwner: true, unreadCount: 0 },
  { id: 'panel-2', name: 'Fable Print', role: 'client', isOwner: false, unreadCount: 2 },
];

function renderPanels() {
  return renderScreen(PanelsScreen, { account: buildAccount({ panels }) });
}

async function submitInviteCode() {
  await renderScreen(JoinPanelScreen);
  await enterText('Invite code', 'K7MQ-4XRD');
  await enterText('Current password', 'old password');
  await pressButton('Accept invite');
}

test('switches to the pressed panel', async () => {
  const account = buildAccount({ role: 'client', panel: { id: 'panel-2', name: 'Fable Print' }, panels });
  mockApi
    .onPost('/auth/switch-panel', { panelId: 'panel-2' })
    .reply(200, { token: 'next-token', ...account });
  await renderPanels();
  mockApi.onGet('/me').reply(200, account);

  await pressControl('radio', /Fable Print/);

  expect(screen.getByRole('radio', { name: /Fable Print/ })).toBeChecked();
});

test('sends no request for the current panel', async () => {
  await renderPanels();

  await pressControl('radio', /Northline Studio/);

  expect(listRequests('POST', '/auth/switch-panel')).toEqual([]);
});

test('allows another attempt after a failed switch', async () => {
  mockApi.onPost('/auth/switch-panel').networkError();
  await renderPanels();

  await pressControl('radio', /Fable Print/);

  expect(screen.getByRole('radio', { name: /Northline Studio/ })).toBeChecked();
  expect(screen.getByRole('radio', { name: /Fable Print/ })).toBeEnabled();
});

test("sends an invite code with the account's own address", async () => {
  await submitInviteCode();

  expect(listRequests('POST', '/auth/invite/accept')[0].body).toMatchObject({
    code: 'K7MQ-4XRD',
    password: 'old password',
    email: 'olga@example.com',
  });
});

test('shows an expired invite under the code field', async () => {
  mockApi.onPost('/auth/invite/accept').reply(403, { code: 'invite_expired' });

  await submitInviteCode();

  expect(screen.getByRole('alert', { name: 'Invite expired, ask for a new one' })).toBeOnTheScreen();
});

test.each([
  ['unknown', /Check it for typos/],
  ['used', /already been used/],
  ['revoked', /cancelled or replaced/],
  ['other_address', /sent to another e-mail address/],
  ['reason_of_a_newer_server', /This invite code is not valid/],
])('explains an invalid code with the reason %s', async (reason, expectedPattern) => {
  mockApi.onPost('/auth/invite/accept').reply(403, { code: 'invite_invalid', reason });

  await submitInviteCode();

  expect(screen.getByRole('alert', { name: expectedPattern })).toBeOnTheScreen();
});
