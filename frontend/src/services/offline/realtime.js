import { SOCKET_CLOSE_CODES, SOCKET_EVENTS } from '@kwitek/common';
import { addListener, isAnyOf } from '@reduxjs/toolkit';
import { noop, random } from 'es-toolkit';
import ReconnectingWebSocket from 'reconnecting-websocket';
import {
  appForegrounded,
  appStarted,
  connectionFailed,
  connectionRestored,
  isSessionEnd,
  networkTypeChanged,
  signedIn,
  socketEventReceived,
  tokenRejected,
} from '../../store/appEvents';
import { connectivityChanged, selectIsOffline } from '../../store/appStatus.slice';
import { selectToken } from '../../store/auth/session.slice';
import { startHeartbeat } from './socketHeartbeat';

// A connection that is lost in the background or on a change of network may emit no close event. The socket is
// replaced after each of these actions, because the heartbeat would take most of a minute to time out.
const isReconnectTrigger = isAnyOf(
  appStarted,
  appForegrounded,
  connectivityChanged,
  networkTypeChanged,
  signedIn,
  isSessionEnd,
);

/** Returns a function that closes the socket. */
function openSocket({ apiUrl, token, dispatch }) {
  const socketUrl = `${apiUrl.replace(/^http/, 'ws')}/ws?token=${encodeURIComponent(token)}`;
  const socket = new ReconnectingWebSocket(socketUrl, undefined, {
    connectionTimeout: 15_000,
    // The jitter spreads the reconnects of all phones after a server restart.
    minReconnectionDelay: random(1000, 3000),
    maxReconnectionDelay: 30_000,
    reconnectionDelayGrowFactor: 2,
  });

  socket.onopen = () => dispatch(connectionRestored());
  socket.onmessage = ({ data }) => {
    const frame = JSON.parse(data);
    if (frame.event !== SOCKET_EVENTS.pong) dispatch(socketEventReceived(frame));
  };
  socket.onclose = ({ code }) =>
    dispatch(code === SOCKET_CLOSE_CODES.sessionEnded ? tokenRejected({ token }) : connectionFailed());
  const stopHeartbeat = startHeartbeat(socket);

  return () => {
    stopHeartbeat();
    Object.assign(socket, { onopen: null, onmessage: null, onclose: null });
    socket.close();
  };
}

/** Keeps one socket open while a user is signed in, and returns a function that disconnects. */
export function connectRealtime({ apiUrl, store }) {
  let closeSocket = noop;

  function replaceSocket() {
    closeSocket();
    const token = selectToken(store.getState());
    const canConnect = token !== null && !selectIsOffline(store.getState());
    closeSocket = canConnect ? openSocket({ apiUrl, token, dispatch: store.dispatch }) : noop;
  }

  const removeListener = store.dispatch(addListener({ matcher: isReconnectTrigger, effect: replaceSocket }));

  return () => {
    removeListener();
    closeSocket();
  };
}
