import { screen } from '@testing-library/react-native';
import { navigationRef } from '../../src/utils/navigationRef';
import { advanceTime, runAndSettle } from '../helpers/deviceEvents';
import { enterText, pressButton } from '../helpers/interactions';
import { createDeferredReply, listRequests, mockApi } from '../helpers/mockApi';
import { buildAccount, buildPage } from '../helpers/records';
import { renderApp } from '../helpers/renderApp';
import { getCurrentRoute } from '../helpers/renderScreen';

const REQUEST_URL = '/me/email/request';
const CONFIRM_URL = '/me/email/confirm';
const UNCONFIRMED_TEXT = 'E-mail not confirmed';

beforeEach(() => {
  mockApi.onPost(REQUEST_URL).reply(204);
});

function renderUnconfirmedApp(user) {
  return renderApp({ account: buildAccount({ user: { isEmailVerified: false, ...user } }) });
}

function mockConfirmation({ status = 200, ...user } = {}) {
  mockApi.onPost(CONFIRM_URL).reply(() => {
    mockApi.onGet('/me').reply(200, buildAccount({ user }));
    return [status, buildAccount({ user })];
  });
}

async function enterCode() {
  await enterText('6-digit code', '012345');
  await advanceTime();
}

async function requestChange(email = ' New@Example.com') {
  const runtime = await renderUnconfirmedApp();
  await pressButton('Change');
  await enterText('New e-mail', email);
  await enterText('Current password', 'long enough');
  await pressButton('Send code');
  return runtime;
}

test.each([true, undefined])('shows no banner if isEmailVerified is %s', async (isEmailVerified) => {
  await renderUnconfirmedApp({ isEmailVerified });

  expect(screen.queryByText(UNCONFIRMED_TEXT)).toBeNull();
});

test.each([
  ['its response', 200],
  ['the account, if the response is lost', 502],
])('removes the banner after a confirmation, as shown by %s', async (_source, status) => {
  await renderUnconfirmedApp();
  mockConfirmation({ status });

  await pressButton('Confirm');
  await enterCode();

  expect(getCurrentRoute().name).toBe('Projects');
  expect(screen.queryByText(UNCONFIRMED_TEXT)).toBeNull();
});

test('does not call a code wrong that an earlier attempt has used', async () => {
  await renderUnconfirmedApp();
  await pressButton('Confirm');
  const { waitForReply, sendReply } = createDeferredReply();
  mockApi.onGet('/me').reply(waitForReply);
  mockApi.onPost(CONFIRM_URL).reply(403, { code: 'reset_code_invalid' });

  await enterCode();
  expect(screen.queryByText('This code is wrong or has expired')).toBeNull();
  await runAndSettle(() => sendReply(200, buildAccount()));

  expect(screen.getByText('Address confirmed')).toBeOnTheScreen();
});

test('requests a code with keepsValidCode on Confirm, also right after the sign-up', async () => {
  await renderUnconfirmedApp();

  await pressButton('Confirm');

  expect(listRequests('POST', REQUEST_URL)).toMatchObject([{ body: { keepsValidCode: true } }]);
  expect(getCurrentRoute().name).toBe('ConfirmEmail');
});

test("changes the address with the code that the mail's link fills in", async () => {
  const { services, store } = await requestChange();
  mockConfirmation({ email: 'new@example.com' });

  await runAndSettle(() =>
    services.systemActions.emitUrlOpen('kwitek://confirm-email?code=012345&email=new%40example.com'),
  );
  await pressButton('Confirm address');

  expect(listRequests('POST', CONFIRM_URL)).toMatchObject([{ body: { code: '012345' } }]);
  expect(store.getState().session.account.user.email).toBe('new@example.com');
  expect(getCurrentRoute().name).toBe('Projects');
});

test("names the signed-in account if the code of another address's link is refused", async () => {
  const { services } = await renderApp();
  mockApi.onPost(CONFIRM_URL).reply(403, { code: 'reset_code_invalid' });

  await runAndSettle(() =>
    services.systemActions.emitUrlOpen('kwitek://confirm-email?code=012345&email=anna%40example.com'),
  );
  await pressButton('Confirm address');

  expect(screen.getByText(/another account. You are signed in as olga@example.com/)).toBeOnTheScreen();
});

test('sends a new code to the new address', async () => {
  await requestChange('new@example.com');

  await pressButton('Send a new code');

  expect(listRequests('POST', REQUEST_URL)[1].body).toEqual({
    email: 'new@example.com',
    password: 'long enough',
  });
});

test('says that the new address is taken', async () => {
  await requestChange();
  mockApi.onPost(CONFIRM_URL).reply(409, { code: 'email_taken' });

  await enterCode();

  expect(screen.getByText('An account with this e-mail already exists')).toBeOnTheScreen();
});

test('requests no change to the current address', async () => {
  await requestChange('Olga@example.com');

  expect(screen.getByText('This is already your address')).toBeOnTheScreen();
  expect(listRequests('POST', REQUEST_URL)).toHaveLength(0);
});

test('marks only the unconfirmed people in Members', async () => {
  const items = [true, false].map((isEmailVerified, index) => ({
    user: {
      id: `user-${index + 2}`,
      name: `Member ${index}`,
      email: `${index}@example.com`,
      isEmailVerified,
    },
    role: 'team',
    projectIds: [],
  }));
  mockApi.onGet('/members').reply(200, buildPage(items));
  mockApi.onGet('/invites').reply(200, buildPage([]));
  await renderApp();

  await runAndSettle(() => navigationRef.navigate('Members'));
  await advanceTime();

  expect(screen.getByRole('button', { name: /Member 0/ })).not.toHaveTextContent(/not confirmed/);
  expect(screen.getByRole('button', { name: /Member 1/ })).toHaveTextContent(/not confirmed/);
});
