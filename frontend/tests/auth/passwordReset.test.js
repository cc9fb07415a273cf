import { screen } from '@testing-library/react-native';
import { enterText, pressButton } from '../helpers/interactions';
import { listRequests, mockApi } from '../helpers/mockApi';
import { getCurrentRoute } from '../helpers/renderScreen';
import { renderAuthScreen } from './authFixtures';

const EMAIL = 'olga@example.com';
const CODE_LABEL = '6-digit code';

async function renderWithCode(code) {
  await renderAuthScreen('PasswordResetConfirm', { email: EMAIL });
  await enterText(CODE_LABEL, code);
}

async function submitNewPassword(code = '481902') {
  await renderWithCode(code);
  await enterText('New password', 'new password');
  await pressButton('Set new password');
}

beforeEach(() => {
  mockApi.onPost('/auth/reset/request').reply(204);
});

test('requests a code for the address typed on Sign in', async () => {
  await renderAuthScreen('SignIn');
  await enterText('E-mail', ' Olga@Example.com ');

  await pressButton('Forgot password?');
  await pressButton('Send code');

  expect(getCurrentRoute()).toMatchObject({ name: 'PasswordResetConfirm', params: { email: EMAIL } });
});

test('opens the code screen without replacing a code that the user already has', async () => {
  await renderAuthScreen('PasswordResetRequest', { email: ' Olga@Example.com ' });

  await pressButton('I already have a code');

  expect(getCurrentRoute()).toMatchObject({ name: 'PasswordResetConfirm', params: { email: EMAIL } });
  expect(listRequests('POST', '/auth/reset/request')).toEqual([]);
});

test('says how long the pause after too many codes lasts', async () => {
  mockApi
    .onPost('/auth/reset/request')
    .reply(429, { code: 'rate_limited', reason: 'codes', retryAfterMinutes: 40 });
  await renderAuthScreen('PasswordResetRequest', { email: EMAIL });

  await pressButton('Send code');

  expect(screen.getByRole('alert')).toHaveTextContent(/a new one in 40 min/);
});

test('names the limit of wrong attempts', async () => {
  mockApi
    .onPost('/auth/reset/confirm')
    .reply(403, { code: 'reset_code_invalid', reason: 'attempts', limit: 5 });

  await submitNewPassword();

  expect(screen.getByRole('alert')).toHaveTextContent(/^After 5 wrong attempts/);
});

test.each(['481 902', ' 481-902\n', 'Code: 481902', '４８１９０２', '4819027'])(
  'extracts six digits from %j',
  async (text) => {
    await renderWithCode(text);

    expect(screen.getByLabelText(CODE_LABEL)).toHaveDisplayValue('481902');
  },
);

test('replaces typed digits with a pasted complete code', async () => {
  await renderWithCode('12');

  await enterText(CODE_LABEL, '12481902');

  expect(screen.getByLabelText(CODE_LABEL)).toHaveDisplayValue('481902');
});

test('does not send an incomplete code', async () => {
  await submitNewPassword('4819');

  expect(screen.getByRole('alert')).toHaveTextContent('Enter all six digits');
  expect(listRequests('POST', '/auth/reset/confirm')).toEqual([]);
});

test('shows reset_code_invalid as a field error', async () => {
  mockApi.onPost('/auth/reset/confirm').reply(403, { code: 'reset_code_invalid' });

  await submitNewPassword();

  expect(screen.getByRole('alert')).toHaveTextContent('This code is wrong or has expired');
});

test('sends a backup code after the six digits were refused', async () => {
  mockApi.onPost('/auth/reset/confirm').reply(403, { code: 'reset_code_invalid' });
  await submitNewPassword();

  await pressButton('My e-mail has a backup code');
  await enterText('Backup code', 'K7M2PQ9XWD');
  await pressButton('Set new password');

  expect(listRequests('POST', '/auth/reset/confirm').at(-1).body).toEqual({
    email: EMAIL,
    code: 'K7M2PQ9XWD',
    password: 'new password',
  });
});

test('returns to Sign in with the address filled in', async () => {
  mockApi.onPost('/auth/reset/confirm').reply(204);

  await submitNewPassword();

  expect(getCurrentRoute().name).toBe('SignIn');
  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue(EMAIL);
});

describe('Send a new code', () => {
  beforeEach(async () => {
    await renderWithCode('481902');
    await pressButton('Send a new code');
  });

  test('requests a code for the same address', () => {
    expect(listRequests('POST', '/auth/reset/request')[0].body).toEqual({ email: EMAIL });
  });

  test('clears the invalidated code', () => {
    expect(screen.getByLabelText(CODE_LABEL)).toHaveDisplayValue('');
  });
});
