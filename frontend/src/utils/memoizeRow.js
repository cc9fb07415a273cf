import { isEqual } from 'es-toolkit';
import { memo } from 'react';

/** Compares a list row's props by value: RTK Query copies every record whose index in a page has shifted. */
export function memoizeRow(RowComponent) {
  return memo(RowComponent, isEqual);
}
