import { createApi } from '@reduxjs/toolkit/query/react';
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

async function runBaseQuery(request, { dispatch, signal }) {
  try {
    return { data: await dispatch(sendRequest({ ...request, signal })) };
  } catch (error) {
    return { error };
  }
}

/** Each `<resource>.api.js` injects its endpoints. A `query` returns an axios request config. */
export const api = createApi({
  baseQuery: runBaseQuery,
  tagTypes: TAG_TYPES,
  refetchOnMountOrArgChange: true,
  endpoints: () => ({}),
});
