import { screen } from '@testing-library/react-native';
import { enterText, pressButton } from '../helpers/interactions';
import { listRequests, mockApi } from '../helpers/mockApi';
import { mockAuthentication, renderAuthScreen } from './authHelpers';

async function submitSignUp({ name = '', password = 'long enough' } = {}) {
  await renderAuthScreen('SignUp', { email: 'olga@example.com' });
  await enterText('Name', name);
  await enterText('Password', password);
  await pressButton('Sign up');
}

test('omits a blank name from the request', async () => {
  mockAuthentication('/auth/signup');

  await submitSignUp({ name: '  ' });

  expect(listRequests('POST', '/auth/signup')[0].body).toEqual({
    email: 'olga@example.com',
    password: 'long enough',
    language: 'en',
    timeZone: 'Europe/Warsaw',
  });
});

test('rejects a password of 7 characters', async () => {
  await submitSignUp({ password: '1234567' });

  expect(screen.getByRole('alert')).toHaveTextContent('Use at least 8 characters');
});

test('shows email_taken as a field error', async () => {
  mockApi.onPost('/auth/signup').reply(409, { code: 'email_taken' });

  await submitSignUp();

  expect(screen.getByRole('alert')).toHaveTextContent('An account with this e-mail already exists');
});
