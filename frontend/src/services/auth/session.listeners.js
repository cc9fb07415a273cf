import { isAnyOf } from '@reduxjs/toolkit';
import { appForegrounded, appStarted, connectionRestored, tokenRejected } from '../../store/appEvents';
import { connectivityChanged } from '../../store/appStatus.slice';
import { selectIsTokenChanging, selectToken } from '../../store/auth/session.slice';
import { expireSession, fetchSessionEndReason, revokeQueuedTokens } from './session.thunks';

async function handleRejectedToken({ payload: { token } }, { condition, dispatch, getState }) {
  // A request in flight may be about to deliver a new token, or may itself have revoked this one.
  if (selectIsTokenChanging(getState())) await condition((action, state) => !selectIsTokenChanging(state));
  if (token !== selectToken(getState())) return;

  await dispatch(expireSession());
  await dispatch(fetchSessionEndReason(token));
}

export function registerSessionListeners(startListening) {
  startListening({ actionCreator: tokenRejected, effect: handleRejectedToken });
  startListening({
    matcher: isAnyOf(appStarted, appForegrounded, connectivityChanged, connectionRestored),
    effect: (action, { dispatch }) => dispatch(revokeQueuedTokens()),
  });
}
