import AsyncStorage from '@react-native-async-storage/async-storage';
import { isPlainObject, orderBy } from 'es-toolkit';
import { api, TAG_TYPES } from '../../api/baseApi';
import '../../api/endpoints';
import { accessChanged, selectAccessChangeTime } from '../../store/appStatus.slice';
import { CACHE_STORAGE_KEY, STORAGE_VERSION } from '../../store/persistence';
import { selectIsSignedIn, selectMembership } from '../../store/auth/session.slice';

export const MAX_CACHE_ENTRY_COUNT = 150;
// Android reads at most about 2 MB per AsyncStorage entry, and a UTF-16 code unit takes up to 3 bytes.
const MAX_STORED_CACHE_LENGTH = 600_000;

function shouldRetainEntry({ data, endpointName, error, originalArgs }) {
  const isInaccessible = error?.status === 403 || error?.status === 404;
  const isSearch = isPlainObject(originalArgs) && Boolean(originalArgs.search);
  // Each edit of a meeting's time or participants adds a conflict entry, and these would evict other entries.
  const isConflictCheck = endpointName === 'listMeetingConflicts';
  return data !== undefined && !isInaccessible && !isSearch && !isConflictCheck;
}

function listRetainedEntries(state) {
  const accessChangeTime = selectAccessChangeTime(state);
  const entries = Object.values(state[api.reducerPath].queries).filter(
    (entry) =>
      shouldRetainEntry(entry) &&
      Math.min(entry.startedTimeStamp, entry.fulfilledTimeStamp) >= accessChangeTime,
  );
  return orderBy(entries, ['startedTimeStamp'], ['desc']).slice(0, MAX_CACHE_ENTRY_COUNT);
}

function dropLaterPages(data) {
  return data.pages ? { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) } : data;
}

/**
 * RTK Query removes an entry without subscribers when it expires or its tag is invalidated, and has no
 * option to keep it as stale. This middleware keeps the first page of recently used entries instead, so
 * that their screens open at once and offline. `refetchOnMountOrArgChange` then revalidates them.
 * It matches `internalActions` because RTK Query has no public action for a removal. The cache tests fail
 * if an upgrade changes that action.
 */
export function retainCacheEntries({ dispatch, getState }) {
  return (next) => (action) => {
    if (!api.internalActions.removeQueryResult.match(action)) return next(action);

    const entry = getState()[api.reducerPath].queries[action.payload.queryCacheKey];
    if (!listRetainedEntries(getState()).includes(entry)) return next(action);

    if (entry.data.pages?.length > 1) {
      dispatch(
        api.util.updateQueryData(entry.endpointName, entry.originalArgs, () => dropLaterPages(entry.data)),
      );
    }
    return action;
  };
}

function createCacheSnapshot(state) {
  const entries = [];
  let remainingLength = MAX_STORED_CACHE_LENGTH;

  for (const { endpointName, originalArgs, data } of listRetainedEntries(state)) {
    const entry = { endpointName, arg: originalArgs, value: dropLaterPages(data) };
    const entryLength = JSON.stringify(entry).length;
    if (entryLength <= remainingLength) {
      entries.push(entry);
      remainingLength -= entryLength;
    }
  }
  return { version: STORAGE_VERSION, membershipId: selectMembership(state).id, entries };
}

function deleteStoredCache() {
  return AsyncStorage.removeItem(CACHE_STORAGE_KEY);
}

export function storeCache() {
  return async (dispatch, getState) => {
    if (!selectIsSignedIn(getState())) return;

    const snapshot = createCacheSnapshot(getState());
    await AsyncStorage.setItem(CACHE_STORAGE_KEY, JSON.stringify(snapshot)).catch(deleteStoredCache);
  };
}

export function restoreCache() {
  return async (dispatch, getState) => {
    try {
      const snapshot = JSON.parse(await AsyncStorage.getItem(CACHE_STORAGE_KEY));
      const isCurrent =
        snapshot?.version === STORAGE_VERSION && snapshot.membershipId === selectMembership(getState())?.id;
      if (isCurrent) dispatch(api.util.upsertQueryEntries(snapshot.entries));
    } catch {
      await deleteStoredCache();
    }
  };
}

/**
 * Drops the entries that predate a change of access, and refetches the mounted ones.
 * `clearCache` is not used, because it would unmount every open editor and discard its unsaved text.
 */
export function expireCache() {
  return async (dispatch) => {
    dispatch(accessChanged(Date.now()));
    dispatch(api.util.invalidateTags(TAG_TYPES));
    await dispatch(storeCache());
  };
}

/**
 * Fetches the account after a change of access; a listener expires the cache if its access is reduced.
 * Without a response, that is assumed.
 */
export function revalidateAccess() {
  return async (dispatch) => {
    const request = api.endpoints.getAccount.initiate(undefined, { subscribe: false, forceRefetch: true });
    const { isError } = await dispatch(request);
    if (isError) await dispatch(expireCache());
  };
}

/** Mounted queries fetch again by themselves. */
export function clearCache() {
  return async (dispatch, getState, { responseCache }) => {
    dispatch(api.util.resetApiState());
    responseCache.clearResponses();
    await deleteStoredCache();
  };
}
