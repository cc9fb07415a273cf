import { useRef } from 'react';
import { ScrollView } from 'react-native';
import HourLines from './HourLines';

/** Scrolls `children` over the hour lines of a day. `scrollOffsetRef` keeps the offset across a remount. */
export default function TimeGrid({ scrollOffsetRef, refreshControl, children }) {
  const scrollViewRef = useRef(null);

  function saveScrollOffset({ nativeEvent }) {
    scrollOffsetRef.current = nativeEvent.contentOffset.y;
  }

  function restoreScrollOffset() {
    scrollViewRef.current.scrollTo({ y: scrollOffsetRef.current, animated: false });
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
