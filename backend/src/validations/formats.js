import { parseISO } from 'date-fns/parseISO';
import { toMediaId, toMediaUrl } from '../media/urls.js';

const UUID_PATTERN = /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/i;
const INSTANT_PATTERN = /^\d{4}-\d\d-\d\dT\d\d:\d\d(:\d\d(\.\d{1,9})?)?(Z|[+-](0\d|1[0-4]):\d\d)$/;
const MIN_YEAR = 1970;
const MAX_YEAR = 2999;
// Room for what normalization removes, such as whitespace or the sentence around a link.
const MAX_PADDING_LENGTH = 1000;

/**
 * Checks a string as it was received. Its length is checked first, because Unicode normalization takes
 * quadratic time. `maxLength` counts code points after normalization, each of up to two UTF-16 units.
 */
export function validateRawString(text, maxLength) {
  if (typeof text !== 'string') return { code: text === undefined ? 'required' : 'invalid' };
  if (text.length > 2 * maxLength + MAX_PADDING_LENGTH) return { code: 'too_long', limit: maxLength };
  // PostgreSQL cannot store NUL, and would store a lone surrogate as another character.
  return text.isWellFormed() && !text.includes('\0') ? null : { code: 'invalid_characters' };
}

export function isUuid(value) {
  return typeof value === 'string' && UUID_PATTERN.test(value);
}

/** `parseISO` rejects a day that the month lacks, which `Date` would roll over. */
export function isInstant(value) {
  if (typeof value !== 'string' || !INSTANT_PATTERN.test(value)) return false;
  const year = parseISO(value).getUTCFullYear();
  return year >= MIN_YEAR && year <= MAX_YEAR;
}

export function isMediaUrl(value) {
  if (typeof value !== 'string') return false;
  const mediaId = toMediaId(value);
  return isUuid(mediaId) && value === toMediaUrl(mediaId.toLowerCase());
}
