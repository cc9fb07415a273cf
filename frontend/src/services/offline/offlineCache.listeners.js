import { isAnyOf } from '@reduxjs/toolkit';
import { isSubset } from 'es-toolkit';
import { Image } from 'expo-image';
import { api } from '../../api/baseApi';
import { appStarted, isSessionEnd, signedIn } from '../../store/appEvents';
import { accountReceived, selectMembership, selectUserId } from '../../store/auth/session.slice';
import { clearCache, expireCache, storeCache } from './offlineCache';

const CACHE_WRITE_DELAY_MS = 1000;

/** Detects a change of access whose socket event the app missed. */
function isAccessReduced(action, state, previousState) {
  const membership = selectMembership(state);
  if (!accountReceived.match(action) || !membership) return false;

  const { role, projectIds } = selectMembership(previousState);
  return membership.role !== role || !isSubset(membership.projectIds, projectIds);
}

function isCacheChanged(action, state, previousState) {
  return state[api.reducerPath].queries !== previousState[api.reducerPath].queries;
}

/** expo-image clears nothing on Android without an activity, as when a session ends in the background task. */
function isStartWithoutAccount(action, state) {
  return appStarted.match(action) && selectUserId(state) === null;
}

function clearImageCaches() {
  return Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
}

async function scheduleCacheWrite(action, listenerApi) {
  listenerApi.unsubscribe();
  await listenerApi.delay(CACHE_WRITE_DELAY_MS);
  listenerApi.subscribe();
  await listenerApi.dispatch(storeCache());
}

export function registerOfflineCacheListeners(startListening) {
  startListening({
    matcher: isAnyOf(signedIn, isSessionEnd),
    effect: (action, { dispatch }) => dispatch(clearCache()),
  });
  startListening({ matcher: isSessionEnd, effect: clearImageCaches });
  startListening({ predicate: isStartWithoutAccount, effect: clearImageCaches });
  startListening({ predicate: isAccessReduced, effect: (action, { dispatch }) => dispatch(expireCache()) });
  startListening({ predicate: isCacheChanged, effect: scheduleCacheWrite });
}
