import { useRef, useState } from 'react';

/** The distance from a thread's newest message, in points, beyond which ScrollToNewestButton is shown. */
export const SCROLL_BUTTON_THRESHOLD = 80;
const END_TOLERANCE = 24;

/**
 * Once a FlatList with `listRef` and `listProps` has been scrolled to its end, keeps it there when rows
 * are added or the keyboard opens, until the user scrolls back.
 */
export function useScrollToEnd() {
  const listRef = useRef(null);
  const metricsRef = useRef({ offset: 0, contentHeight: 0, viewportHeight: 0, isFollowingEnd: false });
  const [isFarFromEnd, setIsFarFromEnd] = useState(false);

  function updateMetrics(changes) {
    metricsRef.current = { ...metricsRef.current, ...changes };
    const { offset, contentHeight, viewportHeight, isFollowingEnd } = metricsRef.current;
    const endDistance = contentHeight - viewportHeight - offset;
    setIsFarFromEnd(!isFollowingEnd && viewportHeight > 0 && endDistance > SCROLL_BUTTON_THRESHOLD);
  }

  function followEnd(changes) {
    updateMetrics(changes);
    const { contentHeight, viewportHeight, isFollowingEnd } = metricsRef.current;
    if (isFollowingEnd)
      listRef.current?.scrollToOffset({ offset: Math.max(contentHeight - viewportHeight, 0) });
  }

  function handleScroll({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) {
    const { offset: previousOffset, isFollowingEnd } = metricsRef.current;
    const offset = contentOffset.y;
    const isAtEnd = offset > 0 && contentSize.height - layoutMeasurement.height - offset <= END_TOLERANCE;
    updateMetrics({ offset, isFollowingEnd: isAtEnd || (isFollowingEnd && offset >= previousOffset) });
  }

  return {
    listRef,
    isFarFromEnd,
    scrollToEnd: () => followEnd({ isFollowingEnd: true }),
    listProps: {
      onScroll: handleScroll,
      onLayout: ({ nativeEvent }) => followEnd({ viewportHeight: nativeEvent.layout.height }),
      onContentSizeChange: (contentWidth, contentHeight) => followEnd({ contentHeight }),
    },
  };
}
