import { useEffect, useEffectEvent, useState } from 'react';

const LAYOUT_POLL_INTERVAL_MS = 50;
// Leaves the end of the preceding row in view, as context.
const VIEW_OFFSET = 96;

/**
 * Scrolls the FlatList of `listRef` to the row at `rowIndex`, once per `rowId`. `rowIndex` is -1 while the
 * row is not listed. Returns the list's `onScrollToIndexFailed`, which retries until the row is measured.
 */
export function useScrollToRow(listRef, { rowId, rowIndex }) {
  const [failureCount, setFailureCount] = useState(0);
  const isListed = rowIndex !== -1;

  const scrollToRow = useEffectEvent(() =>
    listRef.current.scrollToIndex({ index: rowIndex, viewOffset: VIEW_OFFSET, animated: false }),
  );

  useEffect(() => {
    if (!isListed) return undefined;
    const timeoutId = setTimeout(() => scrollToRow(), LAYOUT_POLL_INTERVAL_MS);
    return () => clearTimeout(timeoutId);
  }, [failureCount, isListed, rowId]);

  return () => setFailureCount((count) => count + 1);
}
