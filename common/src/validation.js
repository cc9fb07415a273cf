// Each validator returns null or a field error `{code, limit?}`; `code` is a key of the `fieldErrors` texts.
import isEmail from 'validator/lib/isEmail.js';
import isURL from 'validator/lib/isURL.js';
import {
  MAX_EMAIL_LENGTH,
  MAX_LINK_LENGTH,
  MAX_MEETING_DAYS,
  MAX_OCCURRENCE_COUNT,
  MAX_PASSWORD_LENGTH,
  MIN_OCCURRENCE_COUNT,
  MIN_PASSWORD_LENGTH,
} from './limits.js';
import { normalizeEmail, normalizeLink, normalizeText } from './normalization.js';

const DAY_MS = 24 * 60 * 60 * 1000;
const LINK_OPTIONS = {
  protocols: ['http', 'https'],
  require_protocol: true,
  require_tld: false,
  allow_underscores: true,
};

/** Counts Unicode code points, as PostgreSQL's `char_length` does. */
export function getTextLength(text) {
  return [...text].length;
}

export function validateText(text, { isRequired = false, isSingleLine = false, maxLength }) {
  const textLength = getTextLength(normalizeText(text, { isSingleLine }));
  if (isRequired && textLength === 0) return { code: 'required' };
  if (textLength > maxLength) return { code: 'too_long', limit: maxLength };
  return null;
}

export function validatePassword(password) {
  const passwordLength = getTextLength(password);
  if (passwordLength < MIN_PASSWORD_LENGTH) return { code: 'too_short', limit: MIN_PASSWORD_LENGTH };
  if (passwordLength > MAX_PASSWORD_LENGTH) return { code: 'too_long', limit: MAX_PASSWORD_LENGTH };
  return null;
}

/** For a password that may be an existing one. `validateText` would reject one that consists of spaces. */
export function validatePasswordPresence(password) {
  return password === '' ? { code: 'required' } : null;
}

export function validateEmail(email) {
  const address = normalizeEmail(email);
  const textError = validateText(address, { isRequired: true, maxLength: MAX_EMAIL_LENGTH });
  if (textError) return textError;
  // `isEmail` accepts Unicode spaces, and a quoted local part, which may hold the syntax of mail headers.
  const isValid = !/["\s]/.test(address) && isEmail(address);
  return isValid ? null : { code: 'invalid_email' };
}

export function validateLink(link, { isRequired = false } = {}) {
  const normalizedLink = normalizeLink(link);
  const textError = validateText(normalizedLink, { isRequired, maxLength: MAX_LINK_LENGTH });
  if (textError || normalizedLink === '') return textError;
  return isURL(normalizedLink, LINK_OPTIONS) ? null : { code: 'invalid_link' };
}

/** The returned error belongs to the `endAt` field. */
export function validateMeetingInterval(startAt, endAt) {
  const durationMs = new Date(endAt) - new Date(startAt);
  if (durationMs <= 0) return { code: 'end_not_after_start' };
  if (durationMs > MAX_MEETING_DAYS * DAY_MS) return { code: 'meeting_too_long', limit: MAX_MEETING_DAYS };
  return null;
}

/** `meetingStartAt` is the start of the meeting that the proposal would move, if any. */
export function validateProposedTimes(startTimes, meetingStartAt) {
  const timestamps = startTimes.map((startAt) => new Date(startAt).getTime());
  if (timestamps.length === 0) return { code: 'time_required' };
  if (timestamps.some((timestamp) => timestamp <= Date.now())) return { code: 'time_passed' };
  if (meetingStartAt && timestamps.includes(new Date(meetingStartAt).getTime()))
    return { code: 'time_unchanged' };
  return null;
}

export function isValidOccurrenceCount(occurrenceCount) {
  return (
    Number.isInteger(occurrenceCount) &&
    occurrenceCount >= MIN_OCCURRENCE_COUNT &&
    occurrenceCount <= MAX_OCCURRENCE_COUNT
  );
}
