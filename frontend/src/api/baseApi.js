import { createApi } from '@reduxjs/toolkit/query/react';
import { isTemporaryError } from './apiError';
import { sendRequest } from './httpClient';

export const TAG_TYPES = [
  'Account',
  'Calendar',
  'Comment',
  'Goal',
  'Invite',
  'Meeting',
  'Member',
  'Message',
  'Notification',
  'NotificationSettings',
  // `GET /me/meetings` is not cached. A socket event with this tag dispatches `meetingsChanged`.
  'OwnMeetings',
  'Panel',
  'Project',
  'Release',
  'Ticket',
  'TicketList',
  'Workspace',
];

async function runBaseQuery(request, { dispatch, getState, queryCacheKey, signal }) {
  try {
    return { data: await dispatch(sendRequest({ ...request, signal })) };
  } catch (error) {
    // A 404 stands until the server responds otherwise, because any other error would show the cached data again.
    const previousError = getState()[api.reducerPath].queries[queryCacheKey]?.error;
    return { error: previousError?.status === 404 && isTemporaryError(error) ? previousError : error };
  }
}

/** Each `<resource>.api.js` injects its endpoints. A `query` returns an axios request config. */
export const api = createApi({
  baseQuery: runBaseQuery,
  tagTypes: TAG_TYPES,
  refetchOnMountOrArgChange: true,
  endpoints: () => ({}),
});
