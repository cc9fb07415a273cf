import AsyncStorage from '@react-native-async-storage/async-storage';
import { configureStore } from '@reduxjs/toolkit';
import { persistStore } from 'redux-persist';
import { CACHE_STORAGE_KEY, persistSlice, STORAGE_VERSION } from '../../src/store/persistence';
import { setConnectivity } from '../helpers/deviceEvents';
import { createTestRuntime, TEST_TOKEN } from '../helpers/testRuntime';
import { listShownTexts, renderThread, sendTexts } from '../messages/threadProbe';

async function readStorageAfterSignIn() {
  const { flushStorage } = await createTestRuntime();
  await flushStorage();
  return Object.fromEntries(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
}

test.each(['drafts', 'meetingSync', 'offlineQueue', 'preferences', 'session'])(
  'stores the %s slice under its own key, with the storage version',
  async (sliceName) => {
    const storedValues = await readStorageAfterSignIn();

    const { _persist: metadata } = JSON.parse(storedValues[`kwitek.${sliceName}`]);
    expect(JSON.parse(metadata).version).toBe(STORAGE_VERSION);
  },
);

test('stores the cache with the storage version', async () => {
  const storedValues = await readStorageAfterSignIn();

  expect(JSON.parse(storedValues[CACHE_STORAGE_KEY]).version).toBe(STORAGE_VERSION);
});

test('keeps the token out of AsyncStorage', async () => {
  expect(JSON.stringify(await readStorageAfterSignIn())).not.toContain(TEST_TOKEN);
});

test('migrates a slice that an earlier version stored', async () => {
  const metadata = JSON.stringify({ version: STORAGE_VERSION - 1 });
  await AsyncStorage.setItem('kwitek.example', JSON.stringify({ title: '"Hello"', _persist: metadata }));
  const migrations = { [STORAGE_VERSION]: ({ title }) => ({ text: title }) };
  const reducer = persistSlice('example', (state = {}) => state, { migrations });
  const store = configureStore({ reducer, middleware: () => [] });

  await new Promise((resolve) => persistStore(store, null, resolve));

  expect(store.getState().text).toBe('Hello');
});

test('keeps the queue when storage takes ten seconds to read', async () => {
  const { restartApp } = await renderThread();
  await setConnectivity('offline');
  await sendTexts('Unsent');
  async function getItemSlowly(key) {
    const [[, value]] = await AsyncStorage.multiGet([key]);
    jest.advanceTimersByTime(10_000);
    return value;
  }

  await AsyncStorage.getItem.withImplementation(getItemSlowly, restartApp);

  expect(listShownTexts()).toEqual(['Unsent (pending)']);
});
