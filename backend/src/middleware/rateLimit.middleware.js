import { rateLimit } from 'express-rate-limit';
import { getEnvironment } from '../config/environment.js';
import { ApiError } from '../utils/errors.js';

const SHARED_OPTIONS = {
  windowMs: 60_000,
  handler: (_request, _response, next) => next(new ApiError('rate_limited')),
};

// These routes under `/auth` take a token, so the user's limit applies to them.
const SESSION_PATHS = ['/switch-panel', '/logout'];

export function createAddressRateLimit() {
  return rateLimit({
    ...SHARED_OPTIONS,
    limit: getEnvironment().AUTH_RATE_LIMIT,
    skip: (request) => SESSION_PATHS.includes(request.path),
  });
}

export function createUserRateLimit() {
  return rateLimit({
    ...SHARED_OPTIONS,
    limit: getEnvironment().API_RATE_LIMIT,
    keyGenerator: (request) => request.membership.userId,
  });
}
