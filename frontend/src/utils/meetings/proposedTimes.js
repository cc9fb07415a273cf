import { addBusinessDays } from 'date-fns/addBusinessDays';
import { addMinutes } from 'date-fns/addMinutes';
import { isAfter } from 'date-fns/isAfter';
import { getDefaultStart } from './meetingForm';

const MIN_NOTICE_MINUTES = 30;

export function listFutureTimes({ startTimes }, now) {
  return startTimes.filter((startAt) => isAfter(startAt, now));
}

/** The server sends no event when the last time passes, so the phone's clock decides. */
export function getProposalStatus(proposal, now) {
  return proposal.status === 'open' && listFutureTimes(proposal, now).length === 0
    ? 'expired'
    : proposal.status;
}

/** Returns `preferredStart` if it leaves time for an answer, and else the morning of the next working day. */
export function getDefaultTime(preferredStart, now) {
  if (preferredStart && isAfter(preferredStart, addMinutes(now, MIN_NOTICE_MINUTES)))
    return new Date(preferredStart);
  return getDefaultStart(addBusinessDays(now, 1), now);
}

/** Prefers the time of `startAt` on the following working day. */
export function getAlternativeTime(startAt, now) {
  return getDefaultTime(addBusinessDays(startAt, 1), now);
}
