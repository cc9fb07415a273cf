import { ApiError } from '../utils/errors.js';
import { logError } from '../utils/logger.js';

const FOREIGN_KEY_VIOLATION = '23503';
// SQLSTATE classes: connection exception, invalid transaction state, transaction rollback, insufficient
// resources, operator intervention. 55P03 is a lock timeout.
const TRANSIENT_SQLSTATE_PATTERN = /^(08|25|40|53|57|55P03)/;
const TRANSIENT_SYSTEM_CODES = [
  'ECONNREFUSED',
  'ECONNRESET',
  'EPIPE',
  'ETIMEDOUT',
  'EHOSTUNREACH',
  'ENOTFOUND',
  'EAI_AGAIN',
  'ENOSPC',
  'EDQUOT',
  'EFBIG',
];
// pg reports these failures with a message and no code.
const LOST_CONNECTION_PATTERN = /Connection terminated|not queryable|timeout expired|timeout exceeded/;

function isTransient(error) {
  return (
    error.severity === 'FATAL' ||
    TRANSIENT_SQLSTATE_PATTERN.test(error.code) ||
    TRANSIENT_SYSTEM_CODES.includes(error.code) ||
    LOST_CONNECTION_PATTERN.test(error.message)
  );
}

function toApiError(error) {
  if (error instanceof ApiError) return error;
  if (error.type === 'entity.too.large') return new ApiError('request_too_large');
  // Express marks a malformed body, URL or Range header with a 4xx status, and a missing file with 404.
  if (error.status === 404) return new ApiError('not_found');
  if (error.status >= 400 && error.status < 500) return new ApiError('invalid_input');
  // The referenced record was deleted after this request had read it.
  if (error.code === FOREIGN_KEY_VIOLATION) return new ApiError('not_found');
  return new ApiError(isTransient(error) ? 'service_unavailable' : 'internal_error');
}

export function rejectUnknownRoute() {
  throw new ApiError('not_found');
}

export function sendErrorResponse(error, request, response, next) {
  if (response.headersSent) return next(error);

  const { status, message, code, details } = toApiError(error);
  if (status >= 500) logError(`${request.method} ${request.path}`, error);
  // A failed file response has already set the file's type.
  response
    .status(status)
    .type('json')
    .json({ error: message, code, ...details });
}
