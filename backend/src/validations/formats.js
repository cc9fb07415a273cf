import { parseISO } from 'date-fns/parseISO';
import { toMediaId, toMediaUrl } from '../media/urls.js';

const UUID_PATTERN = /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/i;
const INSTANT_PATTERN = /^\d{4}-\d\d-\d\dT\d\d:\d\d(:\d\d(\.\d{1,9})?)?(Z|[+-](0\d|1[0-4]):\d\d)$/;
const MIN_YEAR = 1970;
const MAX_YEAR = 2999;

/** PostgreSQL cannot store NUL, and would store a lone surrogate as another character. */
export function isStorableText(text) {
  return text.isWellFormed() && !text.includes('\0');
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
  const mediaId = toMediaId(value).toLowerCase();
  return isUuid(mediaId) && value === toMediaUrl(mediaId);
}
