import { screen } from '@testing-library/react-native';
import { enterText, pressButton } from '../helpers/interactions';
import { listRequests, mockApi } from '../helpers/mockApi';
import { getCurrentRoute } from '../helpers/renderScreen';
import { mockAuthentication, renderAuthScreen } from './authFixtures';

async function submitSignUp({ name = '', panelName = '', password = 'long enough' } = {}) {
  await renderAuthScreen('SignUp', { email: 'olga@example.com' });
  await enterText('Name', name);
  await enterText('Company', panelName);
  await enterText('Password', password);
  await pressButton('Sign up');
}

test('omits a blank name and panelName from the request', async () => {
  mockAuthentication('/auth/signup');

  await submitSignUp({ name: '  ', panelName: ' ' });

  expect(listRequests('POST', '/auth/signup')[0].body).toEqual({
    email: 'olga@example.com',
    password: 'long enough',
    language: 'en',
    timeZone: 'Europe/Warsaw',
  });
});

test('sends the company as panelName', async () => {
  mockAuthentication('/auth/signup');

  await submitSignUp({ panelName: ' Northline Studio ' });

  expect(listRequests('POST', '/auth/signup')[0].body.panelName).toBe('Northline Studio');
});

test('links to the invite form', async () => {
  await renderAuthScreen('SignUp');

  await pressButton('I have an invite code');

  expect(getCurrentRoute().name).toBe('AcceptInvite');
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
