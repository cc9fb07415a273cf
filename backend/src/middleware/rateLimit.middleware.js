import { rateLimit } from 'express-rate-limit';
import { getEnvironment } from '../config/environment.js';
import { ApiError } from '../utils/errors.js';

const SHARED_OPTIONS = {
  windowMs: 60_000,
  handler: (_request, _response, next) => next(new ApiError('rate_limited')),
};

export function createAddressRateLimit() {
  return rateLimit({ ...SHARED_OPTIONS, limit: getEnvironment().AUTH_RATE_LIMIT });
}

export function createUserRateLimit() {
  return rateLimit({
    ...SHARED_OPTIONS,
    limit: getEnvironment().API_RATE_LIMIT,
    keyGenerator: (request) => request.membership.userId,
  });
}
