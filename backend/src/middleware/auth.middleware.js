import { attemptAsync } from 'es-toolkit';
import { ipKeyGenerator } from 'express-rate-limit';
import { getMembershipByToken } from '../services/session.service.js';

const BEARER_PATTERN = /^Bearer (\S+)$/i;

function getToken(request) {
  return request.headers.authorization?.match(BEARER_PATTERN)?.[1];
}

export async function requireSession(request, _response, next) {
  request.membership = await getMembershipByToken(getToken(request));
  next();
}

/** Stores the caller of a public route in `request.requester`. An IPv6 address is reduced to its subnet. */
export async function identifyRequester(request, _response, next) {
  const ipAddress = ipKeyGenerator(request.ip);
  const [, membership] = await attemptAsync(() => getMembershipByToken(getToken(request)));
  request.requester = { ipAddress, userId: membership?.userId };
  next();
}
