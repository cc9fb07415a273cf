import { normalizeText } from '@kwitek/common';
import { isEqual, pick } from 'es-toolkit';
import { ApiError } from '../utils/errors.js';

/** A list is compared in any order, a file by its `url`, and a blank text equals null. */
function toComparableValue(value) {
  if (Array.isArray(value)) return new Set(value.map((item) => item.url ?? item));
  return typeof value === 'string' ? normalizeText(value, {}) || null : value;
}

function isSameValue(firstValue, secondValue) {
  return isEqual(toComparableValue(firstValue), toComparableValue(secondValue));
}

/**
 * Throws `edit_conflict` if a value of the locked `record` equals neither its entry in `expectedValues` nor
 * its new value in `fields`. The error's `currentValues` let the editor merge without another request.
 */
export function assertNoEditConflict(record, fields, expectedValues) {
  const currentValues = pick(record, Object.keys(expectedValues ?? {}));
  const conflicts = Object.entries(currentValues)
    .filter(([name, value]) => !isSameValue(value, expectedValues[name]) && !isSameValue(value, fields[name]))
    .map(([name]) => [name, { code: 'edit_conflict' }]);

  if (conflicts.length > 0) {
    throw new ApiError('edit_conflict', { fields: Object.fromEntries(conflicts), currentValues });
  }
}
