// `fields` are a form's values in the API's format. `baselines` are the versions of them that the server may
// hold as far as the form knows: the one that it loaded, and those of its unconfirmed requests.
import { normalizeText } from '@kwitek/common';
import { differenceBy, isEqual, mapValues, pick, unionBy, uniq, uniqBy } from 'es-toolkit';

// The fields of a group are valid only together, so they are sent and chosen together.
const FIELD_GROUPS = [
  ['startAt', 'endAt'],
  ['role', 'projectIds'],
];

function getFieldGroup(name) {
  return FIELD_GROUPS.find((names) => names.includes(name)) ?? [name];
}

function getItemKey(item) {
  return item.url ?? item;
}

export function listChangedNames(fields, baselines) {
  const names = uniq([fields, ...baselines].flatMap((version) => Object.keys(version)));
  return names.filter((name) => baselines.some((baseline) => !isEqual(baseline[name], fields[name])));
}

/** Applies the user's additions and removals to `currentItems`. */
function mergeList(items, baselineLists, currentItems) {
  const addedItems = baselineLists.flatMap((list) => differenceBy(items, list, getItemKey));
  const removedItems = differenceBy(baselineLists.flat(), items, getItemKey);
  return unionBy(differenceBy(currentItems, removedItems, getItemKey), addedItems, getItemKey);
}

/** The server trims a text, collapses the spaces of a single-line one, and can store a blank one as null. */
function isStoredAs(value, storedValue) {
  if (typeof value !== 'string') return value === storedValue;
  return [false, true].some((isSingleLine) => normalizeText(value, { isSingleLine }) === (storedValue ?? ''));
}

/** Lists the field groups for which the user must choose between their own and the stored values. */
function listDisputedGroups(fields, baselines, { fields: conflicts, currentValues }) {
  const isKnownValue = (name) =>
    baselines.some((baseline) => isStoredAs(baseline[name] ?? '', currentValues[name]));
  const names = Object.keys(conflicts).filter((name) => !Array.isArray(fields[name]) && !isKnownValue(name));
  return uniqBy(names.map(getFieldGroup), ([firstName]) => firstName);
}

/** A conflict that reports no new value would be repeated without end. */
function isResolvableConflict({ code, currentValues }, expectedValues) {
  if (code !== 'edit_conflict') return false;
  return Object.entries(currentValues).some(([name, value]) => !isEqual(value, expectedValues[name]));
}

/** Returns the new value of each field in `conflict.currentValues`. */
async function resolveConflict({ fields, baselines, chooseValues }, conflict) {
  const { currentValues } = conflict;
  const mergedFields = mapValues(currentValues, (currentValue, name) => {
    if (!Array.isArray(currentValue)) return fields[name];
    const baselineLists = baselines.map((baseline) => baseline[name]);
    return mergeList(fields[name], baselineLists, currentValue);
  });

  const groups = listDisputedGroups(fields, baselines, conflict);
  if (groups.length === 0) return mergedFields;
  const versions = { own: fields, stored: currentValues };
  return { ...mergedFields, ...(await chooseValues({ groups, versions })) };
}

/** The form does not show the items that a merge added, so `too_many` alone would contradict it. */
function throwMergeError(error) {
  const fields = mapValues(error.fields ?? {}, (fieldError) =>
    fieldError.code === 'too_many' ? { ...fieldError, code: 'too_many_merged' } : fieldError,
  );
  throw { ...error, fields };
}

/**
 * Passes the changed `fields` and their `expectedValues` to `updateRecord`, and returns its result, or
 * undefined if nothing is left to change. After a concurrent edit it merges the lists, awaits
 * `chooseValues({groups, versions})` for the other fields, and sends again.
 */
export async function sendRecordEdit(edit) {
  const { fields, baselines, updateRecord } = edit;
  const names = listChangedNames(fields, baselines).flatMap(getFieldGroup);
  if (names.length === 0) return undefined;

  const expectedValues = pick(baselines[0], names);
  try {
    return await updateRecord({ ...pick(fields, names), expectedValues });
  } catch (error) {
    if (!isResolvableConflict(error, expectedValues)) throw error;
    return sendRecordEdit({
      ...edit,
      fields: { ...fields, ...(await resolveConflict(edit, error)) },
      baselines: baselines.map((baseline) => ({ ...baseline, ...error.currentValues })),
    }).catch(throwMergeError);
  }
}
