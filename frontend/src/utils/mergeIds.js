import { difference, union } from 'es-toolkit';

/**
 * A three-way merge: applies a form's additions and removals to `currentIds`, which preserves the changes
 * that other people made while the form was open.
 */
export function mergeIds({ initialIds, editedIds, currentIds }) {
  const addedIds = difference(editedIds, initialIds);
  const removedIds = difference(initialIds, editedIds);
  return union(difference(currentIds, removedIds), addedIds);
}
