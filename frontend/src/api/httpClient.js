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

/** Makes a GET conditional on its cached response, and turns a 304 into that response. */
async function requestWithCache(config, responseCache) {
  if (config.method !== 'GET') return httpClient.request(config);

  const uri = httpClient.getUri(config);
  const cachedResponse = responseCache.getResponse(uri);
  const headers = { ...config.headers, 'If-None-Match': cachedResponse?.etag };
  const { status, data, headers: responseHeaders } = await httpClient.request({ ...config, headers });

  const response = status === 304 ? cachedResponse : { status, data, etag: responseHeaders.etag };
  if (response.status === 200 && response.etag) responseCache.storeResponse(uri, response);
  return response;
}

/** Sends an axios request config to the API, with the current token unless it names a `token`. */
export function sendRequest({ method = 'GET', token: requestToken, ...config }) {
  return async (dispatch, getState, { apiUrl, responseCache }) => {
    // Reads are always attempted, because `connectivity` is not kept current during a background task.
    if (method !== 'GET' && selectIsOffline(getState())) {
      throw { ...createClientError('offline'), isUnsent: true };
    }

    const token = requestToken ?? selectToken(getState());
    const request = { ...config, method, baseURL: apiUrl, headers: getAuthorizationHeaders(token) };
    const { status, data } = await requestWithCache(request, responseCache).catch((error) => {
      if (axios.isCancel(error)) throw createClientError('cancelled');
      if (selectIsOffline(getState())) throw createClientError('offline');
      dispatch(connectionFailed());
      throw createClientError(error.code === 'ETIMEDOUT' ? 'timeout' : 'unreachable');
    });
    return dispatch(unwrapResponse({ status, body: data, token }));
  };
}
