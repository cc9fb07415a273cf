import { useEffect, useRef } from 'react';
import { ScrollView } from 'react-native';
import HourLines from './HourLines';

/**
 * Scrolls `children` over the hour lines of a day. `scrollOffsetRef` keeps the offset across a remount. It stays
 * null until the meetings are loaded, because `initialOffset` depends on them.
 */
export default function TimeGrid({ isLoaded, initialOffset, scrollOffsetRef, refreshControl, children }) {
  const scrollViewRef = useRef(null);

  useEffect(() => {
    if (scrollOffsetRef.current === null)
      scrollViewRef.current.scrollTo({ y: initialOffset, animated: false });
  }, [initialOffset, scrollOffsetRef]);

  function saveScrollOffset({ nativeEvent }) {
    if (isLoaded) scrollOffsetRef.current = nativeEvent.contentOffset.y;
  }

  function restoreScrollOffset() {
    scrollViewRef.current.scrollTo({ y: scrollOffsetRef.current ?? initialOffset, animated: false });
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      refreshControl={refreshControl}
      onScroll={saveScrollOffset}
      onContentSizeChange={restoreScrollOffset}
    >
      <HourLines />
      {children}
    </ScrollView>
  );
}
