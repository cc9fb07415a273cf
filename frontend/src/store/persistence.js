import AsyncStorage from '@react-native-async-storage/async-storage';
import { createMigrate, persistReducer } from 'redux-persist';

/** Raise it when a stored shape changes; docs/offline.md describes the steps. */
export const STORAGE_VERSION = 1;
const STORAGE_KEY_PREFIX = 'kwitek.';
export const CACHE_STORAGE_KEY = `${STORAGE_KEY_PREFIX}cache`;

const sliceStorage = {
  getItem: (key) => AsyncStorage.getItem(key),
  removeItem: (key) => AsyncStorage.removeItem(key),
  async setItem(key, value) {
    try {
      await AsyncStorage.setItem(key, value);
    } catch {
      // Storage is full. The cache can be fetched again; the queue and the drafts cannot.
      await AsyncStorage.removeItem(CACHE_STORAGE_KEY);
      await AsyncStorage.setItem(key, value);
    }
  },
};

/** Persists `reducer` under its own key. `migrations` maps a version to a function of the stored state. */
export function persistSlice(key, reducer, { migrations = {}, ...persistOptions } = {}) {
  return persistReducer(
    {
      key,
      keyPrefix: STORAGE_KEY_PREFIX,
      storage: sliceStorage,
      version: STORAGE_VERSION,
      migrate: createMigrate(migrations),
      // After its default timeout, redux-persist overwrites a slowly read entry with the initial state.
      timeout: 0,
      ...persistOptions,
    },
    reducer,
  );
}
