import { screen } from '@testing-library/react-native';
import ChangePasswordScreen from '../../src/screens/settings/ChangePasswordScreen';
import DeleteAccountScreen from '../../src/screens/settings/DeleteAccountScreen';
import ProfileScreen from '../../src/screens/settings/ProfileScreen';
import { selectIsSignedIn } from '../../src/store/auth/session.slice';
import { navigationRef } from '../../src/utils/navigationRef';
import { runAndSettle, setConnectivity } from '../helpers/deviceEvents';
import { enterText, pressButton } from '../helpers/interactions';
import { listRequests, mockApi } from '../helpers/mockApi';
import { buildAccount } from '../helpers/records';
import { renderApp } from '../helpers/renderApp';
import { getCurrentRoute, renderScreen } from '../helpers/renderScreen';

async function submitPasswordChange() {
  await enterText('Current password', 'old password');
  await enterText('New password', 'new password');
  await pressButton('Set new password');
}

describe('saving a changed name', () => {
  beforeEach(async () => {
    mockApi.onPatch('/me').reply(200, buildAccount());
    await renderScreen(ProfileScreen);
    await enterText('Name', 'Olga Lis');
    await pressButton('Save');
  });

  test('sends only the name', () => {
    expect(listRequests('PATCH', '/me')[0].body).toEqual({ name: 'Olga Lis' });
  });

  test('closes the profile', () => {
    expect(getCurrentRoute().name).toBe('Tabs');
  });
});

test('saves an uploaded avatar', async () => {
  mockApi.onPatch('/me').reply(200, buildAccount());
  await renderScreen(ProfileScreen);

  await pressButton('Change photo');
  await pressButton(/Choose from gallery/);
  await pressButton('Save');

  expect(listRequests('PATCH', '/me')[0].body).toEqual({ avatarUrl: expect.stringMatching(/^\/media\//) });
});

test('keeps the typed name when the phone is offline', async () => {
  await renderScreen(ProfileScreen);
  await setConnectivity('offline');

  await enterText('Name', 'Olga Lis');
  await pressButton('Save');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Olga Lis');
  expect(screen.getByRole('alert', { name: "You're offline" })).toBeOnTheScreen();
});

test('changes the password', async () => {
  mockApi.onPut('/me/password').reply(204);
  await renderScreen(ChangePasswordScreen);

  await submitPasswordChange();

  expect(listRequests('PUT', '/me/password')[0].body).toEqual({
    currentPassword: 'old password',
    password: 'new password',
  });
  expect(screen.getByText('Password changed')).toBeOnTheScreen();
});

test('stays signed in after a wrong current password', async () => {
  mockApi.onPut('/me/password').reply(401, { code: 'wrong_password' });
  const { store } = await renderScreen(ChangePasswordScreen);

  await submitPasswordChange();

  expect(screen.getByRole('alert', { name: 'Wrong password' })).toBeOnTheScreen();
  expect(selectIsSignedIn(store.getState())).toBe(true);
});

test("sends no deletion until an owner types the panel's name", async () => {
  await renderScreen(DeleteAccountScreen);

  await enterText('Type “Northline Studio” to confirm', 'Northline');
  await enterText('Password', 'old password');
  await pressButton('Delete my account');

  expect(screen.getByText('The name does not match')).toBeOnTheScreen();
  expect(listRequests('DELETE', '/me')).toEqual([]);
});

test("deletes a client's account with the password alone and returns to Sign in", async () => {
  mockApi.onDelete('/me').reply(204);
  await renderApp({ role: 'client' });
  await runAndSettle(() => navigationRef.navigate('DeleteAccount'));

  await enterText('Password', 'old password');
  await pressButton('Delete my account');

  expect(listRequests('DELETE', '/me')[0].body).toMatchObject({ password: 'old password' });
  expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});
