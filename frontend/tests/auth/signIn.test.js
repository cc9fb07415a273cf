import { screen } from '@testing-library/react-native';
import { selectIsSignedIn } from '../../src/store/auth/session.slice';
import { enterText, pressButton } from '../helpers/interactions';
import { listRequests, mockApi } from '../helpers/mockApi';
import { getCurrentRoute } from '../helpers/renderScreen';
import { mockAuthentication, renderAuthScreen } from './authFixtures';

const CREDENTIALS = { email: 'olga@example.com', password: ' pass phrase ' };

async function submitCredentials() {
  const runtime = await renderAuthScreen('SignIn');
  await enterText('E-mail', CREDENTIALS.email);
  await enterText('Password', CREDENTIALS.password);
  await pressButton('Sign in');
  return runtime;
}

test('signs in with the untrimmed password', async () => {
  mockAuthentication('/auth/login');

  const { store } = await submitCredentials();

  expect(listRequests('POST', '/auth/login')[0].body).toEqual(CREDENTIALS);
  expect(selectIsSignedIn(store.getState())).toBe(true);
});

test('validates both fields before sending', async () => {
  await renderAuthScreen('SignIn');

  await enterText('E-mail', 'olga@');
  await pressButton('Sign in');

  expect(screen.getByText('Enter a valid e-mail address')).toBeOnTheScreen();
  expect(screen.getByText('Fill this in')).toBeOnTheScreen();
  expect(listRequests('POST', '/auth/login')).toEqual([]);
});

test('shows the error for invalid credentials and keeps the form', async () => {
  mockApi.onPost('/auth/login').reply(401, { code: 'invalid_credentials' });

  await submitCredentials();

  expect(screen.getByText('Wrong e-mail or password')).toBeOnTheScreen();
  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue(CREDENTIALS.email);
});

test('reveals the password on request', async () => {
  await renderAuthScreen('SignIn');
  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', true);

  await pressButton('Show password');
  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
});

describe('account without a panel', () => {
  beforeEach(() => {
    mockApi.onPost('/auth/login').reply(403, { code: 'no_panel' });
  });

  test('creates a panel with the typed credentials', async () => {
    mockAuthentication('/auth/signup');
    await submitCredentials();

    await pressButton('Create my own panel');

    expect(listRequests('POST', '/auth/signup')[0].body).toMatchObject(CREDENTIALS);
  });

  test('opens the invite form for an existing account', async () => {
    await submitCredentials();

    await pressButton('Enter an invite code');

    expect(getCurrentRoute()).toMatchObject({ name: 'AcceptInvite', params: { hasAccount: true } });
  });
});
