// Each function returns a `body`, `query` or `param` chain. All use custom validators on the whole value,
// because express-validator's standard ones coerce it to a string and accept an array of valid elements.
import {
  MAX_EMAIL_LENGTH,
  MAX_FILE_COUNT,
  MAX_LINK_LENGTH,
  MAX_PASSWORD_LENGTH,
  MAX_PHOTO_COUNT,
  normalizeEmail,
  normalizeLink,
  validateEmail,
  validateLink,
  normalizeText,
  validateText,
} from '@kwitek/common';
import { uniq } from 'es-toolkit';
import { normalizeTimeZone } from '../utils/timeZones.js';
import { isInstant, isMediaUrl, isUuid, validateRawString } from './formats.js';
import { selectNullableBody, selectOptionalBody } from './optionalFields.js';

const DEFAULT_MAX_STRING_LENGTH = 200;
const MAX_COMMA_LIST_LENGTH = 4000;

/** `getFieldError` returns null or `{code, limit?}`. */
export function checkWithValidator(chain, getFieldError) {
  return chain
    .custom((value) => getFieldError(value) === null)
    .withMessage((value) => getFieldError(value))
    .bail();
}

export function checkPredicate(chain, isValid, code = 'invalid') {
  return chain
    .custom((value) => isValid(value))
    .withMessage((value) => ({ code: value === undefined ? 'required' : code }))
    .bail();
}

/** Starts the rule of every free-form string, so that no other work sees an oversized one. */
export function checkString(chain, maxLength = DEFAULT_MAX_STRING_LENGTH) {
  return checkWithValidator(chain, (value) => validateRawString(value, maxLength));
}

export function checkPassword(chain) {
  return checkString(chain, MAX_PASSWORD_LENGTH);
}

export function checkText(chain, rule) {
  checkWithValidator(checkString(chain, rule.maxLength), (text) => validateText(text, rule));
  return chain.customSanitizer((text) => normalizeText(text, rule));
}

/** The body's field `name` may be absent; null becomes the empty string. */
export function checkOptionalText(name, rule) {
  return checkText(
    selectOptionalBody(name).customSanitizer((value) => value ?? ''),
    rule,
  );
}

/** The body's field `name` may be absent; a blank string becomes null. */
export function checkNullableText(name, rule) {
  return checkText(selectNullableBody(name), rule).customSanitizer((text) => text || null);
}

export function checkEmail(chain) {
  checkWithValidator(checkString(chain, MAX_EMAIL_LENGTH), validateEmail);
  return chain.customSanitizer(normalizeEmail);
}

export function checkLink(chain, rule) {
  checkWithValidator(checkString(chain, MAX_LINK_LENGTH), (link) => validateLink(link, rule));
  return chain.customSanitizer(normalizeLink);
}

export function checkId(chain) {
  return checkPredicate(chain, isUuid).toLowerCase();
}

export function checkEnum(chain, values) {
  return checkPredicate(chain, (value) => values.includes(value));
}

export function checkBoolean(chain) {
  return checkEnum(chain, [true, false]);
}

export function checkQueryBoolean(chain) {
  return checkEnum(chain, ['true', 'false']).toBoolean(true);
}

export function checkInteger(chain, { min, max }) {
  return checkPredicate(chain, (value) => Number.isInteger(value) && value >= min && value <= max);
}

export function checkInstant(chain) {
  return checkPredicate(chain, isInstant, 'invalid_date').toDate();
}

export function checkTimeZone(chain) {
  return checkPredicate(checkString(chain), normalizeTimeZone, 'invalid_time_zone').customSanitizer(
    normalizeTimeZone,
  );
}

export function checkMediaUrl(chain) {
  return checkPredicate(chain, isMediaUrl);
}

export function checkArray(chain, maxLength) {
  checkPredicate(chain, Array.isArray);
  return checkWithValidator(chain, (items) =>
    items.length > maxLength ? { code: 'too_many', limit: maxLength } : null,
  );
}

/** Drops repeated ids. */
export function checkIds(chain, maxLength) {
  checkPredicate(checkArray(chain, maxLength), (ids) => ids.every(isUuid));
  return chain.customSanitizer((ids) => uniq(ids.map((id) => id.toLowerCase())));
}

export function checkPhotoUrls(chain) {
  checkPredicate(checkArray(chain, MAX_PHOTO_COUNT), (urls) => urls.every(isMediaUrl));
  return chain.customSanitizer((urls) => uniq(urls));
}

/** Turns `[{url}]` into an array of distinct URLs. */
export function checkFiles(chain, maxLength = MAX_FILE_COUNT) {
  checkPredicate(checkArray(chain, maxLength), (files) => files.every((file) => isMediaUrl(file?.url)));
  return chain.customSanitizer((files) => uniq(files.map((file) => file.url)));
}

/** Turns a comma-separated query value into an array. */
export function splitCommaList(chain) {
  checkString(chain, MAX_COMMA_LIST_LENGTH);
  return chain.customSanitizer((text) => text.split(',').map((item) => item.trim()));
}
