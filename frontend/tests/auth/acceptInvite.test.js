import { LANGUAGES } from '@kwitek/common';
import { screen } from '@testing-library/react-native';
import i18n from '../../src/locales';
import { selectIsSignedIn } from '../../src/store/auth/session.slice';
import { enterText, pressButton } from '../helpers/interactions';
import { listRequests, mockApi } from '../helpers/mockApi';
import { mockAuthentication, renderAuthScreen } from './authFixtures';

const ACCEPT_URL = '/auth/invite/accept';

async function submitInvite({ code = 'k7mq-4xrd', password = 'long enough' } = {}) {
  const runtime = await renderAuthScreen('AcceptInvite');
  await enterText('Invite code', code);
  await enterText('Name', 'Anna');
  await enterText('Password', password);
  await pressButton('Accept invite');
  return runtime;
}

async function submitInviteWithAccount() {
  await renderAuthScreen('AcceptInvite', { hasAccount: true });
  await enterText('Invite code', 'K7MQ4XRD');
  await enterText('Password', 'long enough');
  await pressButton('Accept invite');
}

function mockFieldErrors(fields) {
  mockApi.onPost(ACCEPT_URL).reply(400, { code: 'invalid_input', fields });
}

test('signs in with a code typed in lower case with a dash', async () => {
  mockAuthentication(ACCEPT_URL);

  const { store } = await submitInvite();

  expect(selectIsSignedIn(store.getState())).toBe(true);
});

test.each(LANGUAGES)('extracts the code from a pasted share text in the language %s', async (language) => {
  const translate = i18n.getFixedT(language);
  const values = { panel: 'ACME-WEST', email: 'anna@mail-host.example', code: 'K7MQ-4XRD' };
  await renderAuthScreen('AcceptInvite');

  await enterText('Invite code', translate('members.invite.shareText', values));

  expect(screen.getByLabelText('Invite code')).toHaveDisplayValue('K7MQ-4XRD');
});

test('does not count a dash towards the length of the code', async () => {
  await submitInvite({ code: 'K7MQ-4XR' });

  expect(screen.getByRole('alert')).toHaveTextContent('Use at least 8 characters');
});

describe('the error of an unknown code', () => {
  beforeEach(async () => {
    mockApi.onPost(ACCEPT_URL).reply(403, { code: 'invite_invalid' });
    await submitInvite();
  });

  test('is shown under the field', () => {
    expect(screen.getByText('This invite code is not valid')).toBeOnTheScreen();
  });

  test('is cleared when the code is edited', async () => {
    await enterText('Invite code', 'k7mq-4xr');

    expect(screen.queryByText('This invite code is not valid')).toBeNull();
  });
});

test('shows the error for an expired invite', async () => {
  mockApi.onPost(ACCEPT_URL).reply(403, { code: 'invite_expired' });

  await submitInvite();

  expect(screen.getByText('Invite expired, ask for a new one')).toBeOnTheScreen();
});

test('asks for the current password when the address has an account', async () => {
  mockApi.onPost(ACCEPT_URL).reply(401, { code: 'account_password_required' });

  await submitInvite();

  expect(screen.getByRole('alert')).toHaveTextContent(/Enter its current password/);
  expect(screen.getByRole('button', { name: 'Forgot password?' })).toBeOnTheScreen();
  expect(screen.queryByLabelText('Name')).toBeNull();
});

test('sends no name for an existing account', async () => {
  mockAuthentication(ACCEPT_URL);

  await submitInviteWithAccount();

  expect(listRequests('POST', ACCEPT_URL)[0].body).not.toHaveProperty('name');
});

test('asks for the current password after a short one when the address has an account', async () => {
  mockApi.onPost(ACCEPT_URL).reply(401, { code: 'account_password_required' });

  await submitInvite({ password: 'short' });

  expect(screen.getByRole('alert')).toHaveTextContent(/Enter its current password/);
});

test("shows the server's minimum length for a new account's password", async () => {
  mockFieldErrors({ password: { code: 'too_short', limit: 8 } });

  await submitInvite({ password: 'short' });

  expect(screen.getByRole('alert')).toHaveTextContent('Use at least 8 characters');
});

test('asks for a name when the code was sent to an address without an account', async () => {
  mockFieldErrors({ name: { code: 'required' } });

  await submitInviteWithAccount();

  expect(screen.getByLabelText('Name')).toBeOnTheScreen();
  expect(screen.getByRole('alert')).toHaveTextContent(i18n.t('fieldErrors.required'));
});
