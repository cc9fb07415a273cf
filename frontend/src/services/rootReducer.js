import { combineReducers } from '@reduxjs/toolkit';
import { api } from '../api/baseApi';
import appStatusReducer from '../store/appStatus.slice';
import sessionReducer from '../store/auth/session.slice';
import draftsReducer from '../store/drafts.slice';
import downloadsReducer from '../store/files/downloads.slice';
import offlineQueueReducer from '../store/messages/offlineQueue.slice';
import alertsReducer from '../store/notifications/alerts.slice';
import pendingReadsReducer from '../store/notifications/pendingReads.slice';
import pendingLinkReducer from '../store/pendingLink.slice';
import { persistSlice } from '../store/persistence';
import preferencesReducer from '../store/settings/preferences.slice';
import meetingSyncReducer from '../store/sync/meetingSync.slice';

/** A persisted reducer holds its own write queue, so each store needs a new one. */
export function createRootReducer() {
  return combineReducers({
    [api.reducerPath]: api.reducer,
    alerts: persistSlice('alerts', alertsReducer),
    appStatus: appStatusReducer,
    downloads: downloadsReducer,
    drafts: persistSlice('drafts', draftsReducer),
    meetingSync: persistSlice('meetingSync', meetingSyncReducer, { blacklist: ['runStatus'] }),
    offlineQueue: persistSlice('offlineQueue', offlineQueueReducer),
    pendingLink: pendingLinkReducer,
    pendingReads: persistSlice('pendingReads', pendingReadsReducer),
    preferences: persistSlice('preferences', preferencesReducer),
    // The token is stored in `secureStorage` only.
    session: persistSlice('session', sessionReducer, {
      whitelist: ['account', 'expiredEmail', 'expiredUserId', 'removedPanelName', 'isDeletionUnconfirmed'],
    }),
  });
}
