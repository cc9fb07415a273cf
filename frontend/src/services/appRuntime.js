import { configureStore, createListenerMiddleware } from '@reduxjs/toolkit';
import { noop } from 'es-toolkit';
import { persistStore } from 'redux-persist';
import { api } from '../api/baseApi';
import { createResponseCache } from '../api/responseCache';
import { restoreSession } from './auth/session.thunks';
import { registerListeners } from './listeners';
import { restoreCache, retainCacheEntries, storeCache } from './offline/offlineCache';
import { createRootReducer } from './rootReducer';

function createAppStore(extraArgument) {
  const listenerMiddleware = createListenerMiddleware({ extra: extraArgument });
  registerListeners(listenerMiddleware.startListening);

  return configureStore({
    reducer: createRootReducer(),
    middleware: (getDefaultMiddleware) =>
      // Both development checks traverse the whole cache on every action, a keystroke's draft included.
      getDefaultMiddleware({ thunk: { extraArgument }, immutableCheck: false, serializableCheck: false })
        .prepend(listenerMiddleware.middleware)
        .concat(retainCacheEntries, api.middleware),
  });
}

/**
 * Builds the store outside React, so that a background task can use it without a component tree.
 * It only reads storage; `App` starts the network activity.
 */
export function createAppRuntime({ apiUrl, services }) {
  const store = createAppStore({ ...services, apiUrl, responseCache: createResponseCache() });
  let persistor;
  const rehydration = new Promise((resolve) => {
    persistor = persistStore(store, null, resolve);
  });

  async function restoreState() {
    await rehydration;
    // If the secure store is unreadable, the app starts at sign-in and keeps the stored data.
    await store.dispatch(restoreSession()).catch(noop);
    await store.dispatch(restoreCache()).catch(noop);
  }

  async function flushStorage() {
    await persistor.flush();
    await store.dispatch(storeCache());
  }

  return { apiUrl, services, store, ready: restoreState(), flushStorage };
}
