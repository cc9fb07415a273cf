// Every failed request is a plain `{status, code}` with the error's details, so that Redux can store it.
// `status` is null when no response came from the API.
import { omit } from 'es-toolkit';

/** `code` is a key of the `network.errors` texts, or `cancelled`. */
export function createClientError(code) {
  return { status: null, code };
}

/** Returns null for a successful response. `body` is the parsed JSON, or the raw text if it is not JSON. */
export function getResponseError(status, body) {
  if (status === 204 || (status < 300 && typeof body === 'object')) return null;
  if (body?.code) return { status, ...omit(body, ['error']) };
  // The response comes from a proxy or a captive portal.
  return status === 413 ? { status, code: 'request_too_large' } : createClientError('unreachable');
}

/** Returns whether the same request can succeed later without a change. */
export function isTemporaryError({ status }) {
  return status === null || status === 401 || status === 429 || status >= 500;
}

/** Returns whether the server may have applied the failed request. */
export function isUnconfirmedError({ status, isUnsent = false }) {
  return !isUnsent && (status === null || status >= 500);
}
