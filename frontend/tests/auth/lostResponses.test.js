import { screen } from '@testing-library/react-native';
import ChangePasswordScreen from '../../src/screens/settings/ChangePasswordScreen';
import PanelsScreen from '../../src/screens/settings/PanelsScreen';
import { switchPanel } from '../../src/services/auth/session.thunks';
import { selectToken } from '../../src/store/auth/session.slice';
import { navigationRef } from '../../src/utils/navigationRef';
import { closeSocket, runAndSettle } from '../helpers/deviceEvents';
import { enterText, pressButton } from '../helpers/interactions';
import { listRequests, mockApi } from '../helpers/mockApi';
import { buildAccount } from '../helpers/records';
import { renderApp } from '../helpers/renderApp';
import { renderComponent, renderScreen } from '../helpers/renderScreen';
import { mockPanelSwitch } from '../helpers/sessionSteps';
import { renderAuthScreen } from './authFixtures';

const FIRST_PASSWORD = 'first password';

/** Mocks the routes that check a password, for an account whose password a lost request has set. */
function mockStoredAccount() {
  const account = { password: FIRST_PASSWORD };
  mockApi
    .onPost('/auth/login')
    .reply(({ data }) =>
      JSON.parse(data).password === account.password
        ? [200, { token: 'new-token', ...buildAccount() }]
        : [401, { code: 'invalid_credentials' }],
    );
  mockApi.onPut('/me/password').reply(({ data }) => {
    const { currentPassword, password } = JSON.parse(data);
    if (currentPassword !== account.password) return [401, { code: 'wrong_password' }];
    account.password = password;
    return [204];
  });
  return account;
}

/** Submits `FIRST_PASSWORD`, and then `password`. */
async function submitTwice({ label, button }, password) {
  for (const text of [FIRST_PASSWORD, password]) {
    await enterText(label, text);
    await pressButton(button);
  }
}

async function retrySignUp(password) {
  mockApi.onPost('/auth/signup').timeoutOnce();
  mockApi.onPost('/auth/signup').reply(409, { code: 'email_taken' });
  const { store } = await renderAuthScreen('SignUp', { email: 'olga@example.com' });
  await submitTwice({ label: 'Password', button: 'Sign up' }, password);
  return store;
}

async function retryReset(password) {
  mockApi.onPost('/auth/reset/confirm').timeoutOnce();
  mockApi.onPost('/auth/reset/confirm').reply(403, { code: 'reset_code_invalid' });
  await renderAuthScreen('PasswordResetConfirm', { email: 'olga@example.com' });
  await enterText('6-digit code', '481902');
  await submitTwice({ label: 'New password', button: 'Set new password' }, password);
}

describe.each([FIRST_PASSWORD, 'corrected password'])('a retry with the %s', (password) => {
  test('of a sign-up signs in', async () => {
    const account = mockStoredAccount();

    const store = await retrySignUp(password);

    expect(selectToken(store.getState())).toBe('new-token');
    expect(account).toEqual({ password });
  });

  test('of a reset succeeds, and revokes the token that it needed', async () => {
    const account = mockStoredAccount();

    await retryReset(password);

    expect(screen.getByText('Password changed. You can sign in now.')).toBeOnTheScreen();
    expect(account).toEqual({ password });
    expect(listRequests('POST', '/auth/logout')[0].headers.Authorization).toBe('Bearer new-token');
  });

  test('of a password change succeeds', async () => {
    mockApi.onPut('/me/password').timeoutOnce();
    const account = mockStoredAccount();
    await renderScreen(ChangePasswordScreen);
    await enterText('Current password', 'old password');

    await submitTwice({ label: 'New password', button: 'Set new password' }, password);

    expect(screen.getByText('Password changed')).toBeOnTheScreen();
    expect(account).toEqual({ password });
  });
});

test('a retried sign-up applies the corrected names', async () => {
  mockStoredAccount();
  mockApi.onPost('/auth/signup').timeoutOnce();
  mockApi.onPost('/auth/signup').reply(409, { code: 'email_taken' });
  mockApi.onPatch().reply(200, {});
  await renderAuthScreen('SignUp', { email: 'olga@example.com' });
  await enterText('Password', FIRST_PASSWORD);
  await pressButton('Sign up');

  await enterText('Name', 'Olga Nowak');
  await enterText('Company', 'Southline');
  await pressButton('Sign up');

  expect(listRequests('PATCH', '/me')).toMatchObject([{ body: { name: 'Olga Nowak' } }]);
  expect(listRequests('PATCH', '/panel')).toMatchObject([{ body: { name: 'Southline' } }]);
});

test("shows email_taken when a retried sign-up is for someone else's address", async () => {
  mockApi.onPost('/auth/login').reply(401, { code: 'invalid_credentials' });

  await retrySignUp(FIRST_PASSWORD);

  expect(screen.getByText('An account with this e-mail already exists')).toBeOnTheScreen();
});

test('accepts the retried reset of an account without a panel', async () => {
  mockApi.onPost('/auth/login').reply(403, { code: 'no_panel' });

  await retryReset(FIRST_PASSWORD);

  expect(screen.getByText('Password changed. You can sign in now.')).toBeOnTheScreen();
});

test('sends one of two concurrent panel switches', async () => {
  mockPanelSwitch(buildAccount({ panel: { id: 'panel-2' } }));
  const { store } = await renderComponent(null);

  await runAndSettle(() =>
    Promise.allSettled(['panel-2', 'panel-3'].map((panelId) => store.dispatch(switchPanel(panelId)))),
  );

  expect(listRequests('POST', '/auth/switch-panel')).toHaveLength(1);
});

describe('creating a panel when the account already owns one', () => {
  async function submitPanelName(name) {
    await enterText('Panel name', name);
    await pressButton('Save');
  }

  beforeEach(async () => {
    const account = buildAccount({ role: 'team' });
    const [currentPanel] = account.panels;
    const ownPanel = { ...currentPanel, id: 'panel-2', name: 'Sothline', role: 'admin', isOwner: true };
    await renderScreen(PanelsScreen, { account });
    await pressButton(/^Create/);
    mockPanelSwitch(buildAccount({ panel: { id: 'panel-2' } }));
    mockApi.onGet('/me').reply(200, { ...account, panels: [currentPanel, ownPanel] });
    mockApi.onPatch('/panel').reply(200, {});
  });

  test('opens the own panel that a lost request has created, under the corrected name', async () => {
    mockApi.onPost('/panels').timeoutOnce();
    mockApi.onPost('/panels').reply(409, { code: 'already_owner' });
    await submitPanelName('Sothline');

    await submitPanelName('Southline');

    expect(listRequests('POST', '/auth/switch-panel')[0].body).toEqual({ panelId: 'panel-2' });
    expect(listRequests('PATCH', '/panel')).toMatchObject([
      { body: { name: 'Southline' }, headers: { Authorization: 'Bearer token-panel-2' } },
    ]);
  });

  test('lists a panel from another phone without renaming it', async () => {
    mockApi.onPost('/panels').reply(409, { code: 'already_owner' });

    await submitPanelName('Southline');

    expect(listRequests('PATCH', '/panel')).toEqual([]);
    expect(screen.getByText('You already have a panel of your own')).toBeOnTheScreen();
    expect(screen.getByText('Sothline')).toBeOnTheScreen();
  });
});

test('confirms the retried deletion of an account without a panel', async () => {
  mockApi.onPost('/auth/login').reply(403, { code: 'no_panel' });
  mockApi.onPost('/auth/account/delete').timeoutOnce();
  mockApi.onPost('/auth/account/delete').reply(401, { code: 'invalid_credentials' });
  await renderAuthScreen('SignIn', { email: 'olga@example.com' });
  await enterText('Password', FIRST_PASSWORD);
  for (const name of ['Sign in', 'Delete account', 'Delete my account']) await pressButton(name);

  await pressButton('Delete my account');

  expect(screen.getByText('Account deleted')).toBeOnTheScreen();
});

describe('after an account deletion whose response is lost', () => {
  function retryDeletion(code) {
    mockApi.onDelete('/me').reply(401, { code });
    return pressButton('Delete my account');
  }

  beforeEach(async () => {
    mockApi.onDelete('/me').timeoutOnce();
    await renderApp({ role: 'client' });
    await runAndSettle(() => navigationRef.navigate('DeleteAccount'));
    mockApi.onGet('/me').timeout();
    await enterText('Password', 'old password');
    await pressButton('Delete my account');
  });

  test.each([
    ['a retry is rejected', () => retryDeletion('unauthenticated')],
    ['the socket closes', () => closeSocket(4401)],
  ])('forgets the account when %s', async (description, rejectToken) => {
    await rejectToken();

    expect(screen.getByLabelText('E-mail')).toHaveDisplayValue('');
    expect(screen.queryByText(/You were signed out|Sign in again/)).toBeNull();
  });

  test('explains a later sign-out if a retry has shown that the account exists', async () => {
    await retryDeletion('wrong_password');

    await closeSocket(4401);

    expect(screen.getByText('You were signed out')).toBeOnTheScreen();
  });
});
