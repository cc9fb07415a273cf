import { accountApi } from '../../src/api/account.api';
import i18n from '../../src/locales';
import { languageChosen } from '../../src/store/settings/preferences.slice';
import { openSocket, runAndSettle, setConnectivity } from '../helpers/deviceEvents';
import { listRequests, mockApi } from '../helpers/mockApi';
import { buildAccount } from '../helpers/records';
import { renderComponent } from '../helpers/renderScreen';
import { signInAs, signOutUser } from '../helpers/sessionSteps';

const POLISH_ACCOUNT = buildAccount({ user: { language: 'pl', chosenLanguage: 'pl' } });

function listAccountChanges() {
  return listRequests('PATCH', '/me').map(({ body }) => body);
}

function refetchAccount(store) {
  return runAndSettle(() => store.dispatch(accountApi.endpoints.getAccount.initiate()));
}

test('keeps the chosen language after a restart', async () => {
  const { restartApp } = await renderComponent(null, { language: 'pl' });
  await runAndSettle(() => i18n.changeLanguage('en'));

  await restartApp();

  expect(i18n.language).toBe('pl');
});

test('sends a language chosen offline when the connection returns', async () => {
  const { store } = await renderComponent(null);
  await setConnectivity('offline');
  await runAndSettle(() => store.dispatch(languageChosen('ru')));

  await setConnectivity('online');
  await refetchAccount(store);
  await openSocket();

  expect(listAccountChanges()).toEqual([{ language: 'ru', chosenLanguage: 'ru' }]);
});

test("applies the account's chosen language at sign-in on a second phone", async () => {
  const { store } = await renderComponent(null, { account: null });

  await signInAs(store, POLISH_ACCOUNT);
  await openSocket();

  expect(i18n.language).toBe('pl');
  expect(listAccountChanges()).toEqual([]);
});

test('applies a language that was chosen on another phone while signed in', async () => {
  const { store } = await renderComponent(null);
  mockApi.onGet('/me').reply(200, POLISH_ACCOUNT);

  await refetchAccount(store);

  expect(i18n.language).toBe('pl');
});

test('follows the device for the next account, which has chosen no language', async () => {
  const { store } = await renderComponent(null, { account: POLISH_ACCOUNT });
  await signOutUser(store);

  await signInAs(store, buildAccount({ user: { id: 'user-2', language: 'ru' } }));

  expect(i18n.language).toBe('en');
});
