import { SOCKET_EVENTS } from '@kwitek/common';
import { isAnyOf } from '@reduxjs/toolkit';
import debounce from 'es-toolkit/compat/debounce';
import { api } from '../../api/baseApi';
import { getChangedTags } from '../../api/changedTags';
import { patchCachedTicket } from '../../api/ticket.api';
import {
  appForegrounded,
  connectionRestored,
  eventsMissed,
  meetingsChanged,
  socketEventReceived,
} from '../../store/appEvents';
import { receiveMessage } from '../messages/offlineQueue.thunks';
import { revalidateAccess } from './offlineCache';

const REFETCH_DEBOUNCE_MS = 200;
const MAX_REFETCH_DELAY_MS = 3000;
export const SOCKET_WAIT_TIMEOUT_MS = 2000;

/** Writes the record that an event carries to the cache, and returns the tags that the event makes stale. */
function applySocketEvent(dispatch, { event, payload }) {
  switch (event) {
    case SOCKET_EVENTS.commentCreated:
      dispatch(receiveMessage('comment', payload));
      return ['TicketList', { type: 'Ticket', id: payload.ticketId }];
    case SOCKET_EVENTS.messageCreated:
      dispatch(receiveMessage('chat', payload));
      return [];
    case SOCKET_EVENTS.statusChanged:
      dispatch(patchCachedTicket(payload.id, { status: payload.status }));
      return getChangedTags({ resource: 'ticket', id: payload.id });
    case SOCKET_EVENTS.notificationCreated:
      return getChangedTags({ resource: 'notification' });
    case SOCKET_EVENTS.resourceChanged:
      if (payload.resource === 'access') dispatch(revalidateAccess());
      return getChangedTags(payload);
    default:
      return [];
  }
}

/**
 * A return to the foreground replaces the socket, and a refetch before that one opens would have to be
 * repeated. The timeout covers networks that block sockets.
 */
async function reportMissedEvents(action, { cancelActiveListeners, delay, dispatch, getState }) {
  cancelActiveListeners();
  if (appForegrounded.match(action)) await delay(SOCKET_WAIT_TIMEOUT_MS);
  const queries = Object.values(getState()[api.reducerPath].queries);
  dispatch(eventsMissed(queries.map(({ requestId }) => requestId)));
}

export function registerRealtimeListeners(startListening) {
  const staleTags = [];

  const invalidateStaleTags = debounce(
    (dispatch) => {
      const tags = staleTags.splice(0);
      dispatch(api.util.invalidateTags(tags));
      if (tags.includes('OwnMeetings')) dispatch(meetingsChanged());
    },
    REFETCH_DEBOUNCE_MS,
    { maxWait: MAX_REFETCH_DELAY_MS },
  );

  function scheduleRefetch(dispatch, tags) {
    if (tags.length === 0) return;
    staleTags.push(...tags);
    invalidateStaleTags(dispatch);
  }

  startListening({
    actionCreator: socketEventReceived,
    effect: ({ payload }, { dispatch }) => scheduleRefetch(dispatch, applySocketEvent(dispatch, payload)),
  });
  startListening({ matcher: isAnyOf(appForegrounded, connectionRestored), effect: reportMissedEvents });
}
