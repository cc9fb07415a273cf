import { addMinutes } from 'date-fns/addMinutes';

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
