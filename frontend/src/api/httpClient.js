import axios from 'axios';
import { connectionFailed, tokenRejected } from '../store/appEvents';
import { selectIsOffline } from '../store/appStatus.slice';
import { selectToken } from '../store/auth/session.slice';
import { createClientError, getResponseError } from './apiError';

export const REQUEST_TIMEOUT_MS = 15_000;

export const httpClient = axios.create({
  timeout: REQUEST_TIMEOUT_MS,
  transitional: { clarifyTimeoutError: true },
  validateStatus: null,
});

export function getAuthorizationHeaders(token) {
  return token ? { Authorization: `Bearer ${token}` } : {};
}

/** Returns `body`, or throws the error of an unsuccessful response to a request made with `token`. */
export function unwrapResponse({ status, body, token }) {
  return (dispatch) => {
    const error = getResponseError(status, body);
    if (!error) return status === 204 ? null : body;

    if (error.code === 'unauthenticated' && token) dispatch(tokenRejected({ token }));
    if (error.code === 'unreachable' || status === 503) dispatch(connectionFailed());
    throw error;
  };
}

/** Sends an axios request config to the API, with the current token unless it names a `token`. */
export function sendRequest({ method = 'GET', token: requestToken, ...config }) {
  return async (dispatch, getState, { apiUrl }) => {
    // Reads are always attempted, because `connectivity` is not kept current during a background task.
    if (method !== 'GET' && selectIsOffline(getState())) {
      throw { ...createClientError('offline'), isUnsent: true };
    }

    const token = requestToken ?? selectToken(getState());
    const { status, data } = await httpClient
      .request({ ...config, method, baseURL: apiUrl, headers: getAuthorizationHeaders(token) })
      .catch((error) => {
        if (axios.isCancel(error)) throw createClientError('cancelled');
        if (selectIsOffline(getState())) throw createClientError('offline');
        dispatch(connectionFailed());
        throw createClientError(error.code === 'ETIMEDOUT' ? 'timeout' : 'unreachable');
      });
    return dispatch(unwrapResponse({ status, body: data, token }));
  };
}
