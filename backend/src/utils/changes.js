import { isEqual, pickBy } from 'es-toolkit';

/** Returns the entries of `fields` whose values differ from those of `record`. */
export function pickChangedFields(record, fields) {
  return pickBy(fields, (value, name) => !isEqual(value, record[name]));
}

export function hasAnyField(fields, names = Object.keys(fields)) {
  return names.some((name) => name in fields);
}
