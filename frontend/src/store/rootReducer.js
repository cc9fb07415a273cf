import { combineReducers } from '@reduxjs/toolkit';
import { api } from '../api/baseApi';
import appStatusReducer from './appStatus.slice';
import downloadsReducer from './downloads.slice';
import draftsReducer from './drafts.slice';
import meetingSyncReducer from './meetingSync.slice';
import offlineQueueReducer from './offlineQueue.slice';
import { persistSlice } from './persistence';
import preferencesReducer from './preferences.slice';
import sessionReducer from './session.slice';

/** A persisted reducer holds its own write queue, so each store needs a new one. */
export function createRootReducer() {
  return combineReducers({
    [api.reducerPath]: api.reducer,
    appStatus: appStatusReducer,
    downloads: downloadsReducer,
    drafts: persistSlice('drafts', draftsReducer),
    meetingSync: persistSlice('meetingSync', meetingSyncReducer, { blacklist: ['runStatus'] }),
    offlineQueue: persistSlice('offlineQueue', offlineQueueReducer),
    preferences: persistSlice('preferences', preferencesReducer),
    // The token is stored in `secureStorage` only.
    session: persistSlice('session', sessionReducer, { whitelist: ['account', 'expiredEmail'] }),
  });
}
