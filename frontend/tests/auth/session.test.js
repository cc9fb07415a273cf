import AsyncStorage from '@react-native-async-storage/async-storage';
import { Image } from 'expo-image';
import { createFakeServices } from '../../../dev/fakes/fakeServices';
import { accountApi } from '../../src/api/account.api';
import { api } from '../../src/api/baseApi';
import { acceptInvite, deleteAccount, signUp } from '../../src/services/auth/session.thunks';
import { readToken } from '../../src/services/auth/storedTokens';
import { selectAccount, selectIsSignedIn, selectToken } from '../../src/store/auth/session.slice';
import { closeSocket, runAndSettle, setConnectivity } from '../helpers/deviceEvents';
import { createDeferredReply, listRequests, mockApi } from '../helpers/mockApi';
import { buildAccount, buildTicket } from '../helpers/records';
import { renderComponent } from '../helpers/renderScreen';
import { signInAs, signOutUser } from '../helpers/sessionSteps';
import { TEST_TOKEN } from '../helpers/testRuntime';

const SECOND_PANEL_SIGN_IN = { token: 'second-token', ...buildAccount({ panel: { id: 'panel-2' } }) };

function startApp(options) {
  return renderComponent(null, options);
}

function listRevokedTokens() {
  return listRequests('POST', '/auth/logout').map(({ headers }) =>
    headers.Authorization.replace('Bearer ', ''),
  );
}

describe('start', () => {
  test('restores the session', async () => {
    const { restartApp } = await startApp();

    const { store } = await restartApp();

    expect(selectToken(store.getState())).toBe(TEST_TOKEN);
  });

  test('revokes a token that remains in the secure store after a reinstall and stays signed out', async () => {
    const { restartApp } = await startApp();
    await AsyncStorage.clear();

    const { store } = await restartApp();

    expect(selectIsSignedIn(store.getState())).toBe(false);
    expect(listRevokedTokens()).toEqual([TEST_TOKEN]);
  });

  test('clears the image cache that an earlier session left', async () => {
    const { store, restartApp } = await startApp();
    await signOutUser(store);
    const clearDiskCache = jest.spyOn(Image, 'clearDiskCache').mockClear();

    await restartApp();

    expect(clearDiskCache).toHaveBeenCalledTimes(1);
  });

  test("keeps a signed-in user's image cache", async () => {
    const { restartApp } = await startApp();
    const clearDiskCache = jest.spyOn(Image, 'clearDiskCache').mockClear();

    await restartApp();

    expect(clearDiskCache).not.toHaveBeenCalled();
  });

  test('is signed out if the secure store is unreadable', async () => {
    const services = createFakeServices();
    const { restartApp } = await startApp({ services });
    jest.spyOn(services.secureStorage, 'getItem').mockRejectedValueOnce(new Error('Keychain is locked'));

    const { store } = await restartApp();

    expect(selectIsSignedIn(store.getState())).toBe(false);
  });
});

describe('sign-out', () => {
  test('revokes a token that the keychain refuses to delete', async () => {
    const { store, services } = await startApp();
    jest.spyOn(services.secureStorage, 'removeItem').mockRejectedValueOnce(new Error('Keychain is locked'));

    await signOutUser(store);

    expect(listRevokedTokens()).toEqual([TEST_TOKEN]);
  });

  test('deletes and revokes the token', async () => {
    const { store, services } = await startApp();

    await signOutUser(store);

    expect(await readToken(services.secureStorage)).toBeNull();
    expect(listRevokedTokens()).toEqual([TEST_TOKEN]);
  });

  test('revokes the token once when the network returns after an offline sign-out and a restart', async () => {
    const { store, restartApp } = await startApp();
    await setConnectivity('offline');
    await signOutUser(store);
    await restartApp();

    await setConnectivity('online');
    await restartApp();

    expect(listRevokedTokens()).toEqual([TEST_TOKEN]);
  });

  test("keeps the next session when the server rejects the previous one's token", async () => {
    const { waitForReply, sendReply } = createDeferredReply();
    mockApi.onPost('/auth/logout').reply(waitForReply);
    const { store } = await startApp();
    await signOutUser(store);
    await signInAs(store, buildAccount());

    await runAndSettle(() => sendReply(401, { code: 'unauthenticated' }));

    expect(selectIsSignedIn(store.getState())).toBe(true);
  });
});

describe.each([
  ['a sign-out', signOutUser],
  ['a revoked token', () => closeSocket(4401)],
])('after %s', (description, endSession) => {
  test('clears both image caches', async () => {
    const clearMemoryCache = jest.spyOn(Image, 'clearMemoryCache').mockClear();
    const clearDiskCache = jest.spyOn(Image, 'clearDiskCache').mockClear();
    const { store } = await startApp();

    await endSession(store);

    expect(clearMemoryCache).toHaveBeenCalledTimes(1);
    expect(clearDiskCache).toHaveBeenCalledTimes(1);
  });

  test('deletes downloaded release files', async () => {
    const { store, services } = await startApp();
    const deleteDownloads = jest.spyOn(services.fileTransfer, 'deleteDownloads');

    await endSession(store);

    expect(deleteDownloads).toHaveBeenCalledTimes(1);
  });

  test("keeps a late response out of the next account's cache", async () => {
    const { waitForReply, sendReply } = createDeferredReply();
    mockApi.onAny(/^\/tickets/).reply(waitForReply);
    const { store } = await startApp();
    await runAndSettle(() => store.dispatch(api.endpoints.getTicket.initiate('ticket-1')));
    await runAndSettle(() => store.dispatch(api.endpoints.createTicket.initiate({})));
    await endSession(store);
    await signInAs(store, buildAccount({ user: { id: 'user-2' } }));

    await runAndSettle(() => sendReply(200, buildTicket({ title: 'Confidential' })));

    expect(JSON.stringify(store.getState())).not.toContain('Confidential');
  });
});

describe('account', () => {
  test('keeps the identity of the membership when a refetch changes only the user', async () => {
    const { store } = await startApp();
    const { membership } = selectAccount(store.getState());
    mockApi.onGet('/me').reply(200, buildAccount({ user: { name: 'Olga Nowak' } }));

    await runAndSettle(() => store.dispatch(accountApi.endpoints.getAccount.initiate()));

    expect(selectAccount(store.getState()).user.name).toBe('Olga Nowak');
    expect(selectAccount(store.getState()).membership).toBe(membership);
  });

  test("signs up with the phone's language and time zone", async () => {
    mockApi.onPost('/auth/signup').reply(201, SECOND_PANEL_SIGN_IN);
    const { store } = await startApp({ account: null });

    await runAndSettle(() => store.dispatch(signUp({ email: 'olga@example.com', password: 'password' })));

    expect(listRequests('POST', '/auth/signup')[0].body).toMatchObject({
      language: 'en',
      timeZone: 'Europe/Warsaw',
    });
  });

  test('revokes the previous token when a signed-in user accepts an invite', async () => {
    mockApi.onPost('/auth/invite/accept').reply(201, SECOND_PANEL_SIGN_IN);
    const { store, services } = await startApp();

    await runAndSettle(() => store.dispatch(acceptInvite({ code: 'K7MQ4XRD', password: 'password' })));

    expect(listRevokedTokens()).toEqual([TEST_TOKEN]);
    expect(await readToken(services.secureStorage)).toBe('second-token');
  });

  test('stays signed in when a deletion fails with a wrong password', async () => {
    mockApi.onDelete('/me').reply(401, { code: 'wrong_password' });
    const { store } = await startApp();

    await expect(store.dispatch(deleteAccount({ password: 'wrong' }))).rejects.toMatchObject({
      code: 'wrong_password',
    });

    expect(selectIsSignedIn(store.getState())).toBe(true);
  });
});
