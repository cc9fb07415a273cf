import { addMinutes } from 'date-fns/addMinutes';
import { isBefore } from 'date-fns/isBefore';

const JOIN_LEAD_MINUTES = 15;

export function hasMeetingEnded({ endAt }, now) {
  return new Date(endAt) <= now;
}

export function isOverlapping(interval, otherInterval) {
  return isBefore(interval.startAt, otherInterval.endAt) && isBefore(otherInterval.startAt, interval.endAt);
}

export function isJoinTime(meeting, now) {
  return new Date(meeting.startAt) <= addMinutes(now, JOIN_LEAD_MINUTES) && !hasMeetingEnded(meeting, now);
}

export function hasFollowingOccurrences({ recurrence }) {
  return Boolean(recurrence) && recurrence.occurrenceNumber < recurrence.occurrenceCount;
}

/**
 * Returns a Date whose local time of day equals the meeting's start in its planning zone. It uses the
 * server's offset because Hermes rejects some zone names, and a fixed day without a clock change.
 */
export function getPlannedTimeOfDay({ startAt, utcOffsetMinutes }) {
  const shiftedStart = addMinutes(startAt, utcOffsetMinutes);
  return new Date(2001, 0, 1, shiftedStart.getUTCHours(), shiftedStart.getUTCMinutes());
}
