import { getMembershipByToken } from '../services/session.service.js';

const BEARER_PATTERN = /^Bearer (\S+)$/i;

export async function requireSession(request, _response, next) {
  const token = request.headers.authorization?.match(BEARER_PATTERN)?.[1];
  request.membership = await getMembershipByToken(token);
  next();
}
