import { attempt } from 'es-toolkit';
import { Temporal } from 'temporal-polyfill';

const NANOSECONDS_PER_MINUTE = 60e9;

export function toZonedDateTime(date, timeZone) {
  return Temporal.Instant.fromEpochMilliseconds(date.getTime()).toZonedDateTimeISO(timeZone);
}

export function getUtcOffsetMinutes(date, timeZone) {
  return toZonedDateTime(date, timeZone).offsetNanoseconds / NANOSECONDS_PER_MINUTE;
}

/** Returns the IANA name in its proper case, or null for an unknown name or a bare UTC offset. */
export function normalizeTimeZone(name) {
  const [error, timeZone] = attempt(() => new Temporal.ZonedDateTime(0n, name.trim()).timeZoneId);
  return error || /^[+-]/.test(timeZone) ? null : timeZone;
}
