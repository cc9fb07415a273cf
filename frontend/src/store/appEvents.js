// Actions that several slices and listeners react to.
import { createAction, isAnyOf } from '@reduxjs/toolkit';

/** The UI mounted on a rehydrated store. A background task never dispatches it. */
export const appStarted = createAction('app/started');
export const appForegrounded = createAction('app/foregrounded');
export const appBackgrounded = createAction('app/backgrounded');

/** Payload `{token, account}`. Also follows a sign-up, an accepted invite and a panel switch. */
export const signedIn = createAction('session/signedIn');
/** Payload `{userId}`. The user signed out or deleted the account. */
export const signedOut = createAction('session/signedOut');
/** Payload `{token}`. The server rejected this token, which may already have been replaced. */
export const tokenRejected = createAction('session/tokenRejected');
/** The current token is expired or revoked. */
export const sessionExpired = createAction('session/expired');
export const isSessionEnd = isAnyOf(signedOut, sessionExpired);

/** The phone moved to another type of network, such as from Wi-Fi to cellular. */
export const networkTypeChanged = createAction('connection/networkTypeChanged');
/** A request got no response from the API, or the socket closed. */
export const connectionFailed = createAction('connection/failed');
/** The socket opened. The payload is that time in milliseconds; earlier events were missed. */
export const connectionRestored = createAction('connection/restored', () => ({ payload: Date.now() }));
/** Payload: the request id of each cached query. Their data may lack changes that had no event. */
export const eventsMissed = createAction('connection/eventsMissed');
/** Payload `{event, payload}`: one frame of the socket. */
export const socketEventReceived = createAction('connection/socketEventReceived');

/** The response of `GET /me/meetings` may have changed. */
export const meetingsChanged = createAction('meetings/changed');

/** Payload `{title, body, data}`: a remote push that arrived while the app runs. */
export const pushReceived = createAction('push/received');
