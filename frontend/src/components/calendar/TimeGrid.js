import { useRef } from 'react';
import { ScrollView } from 'react-native';
import { HOUR_HEIGHT } from '../../constants/weekGrid';
import HourLines from './HourLines';

// The grid opens on working hours, with the 9:00 label in view.
const INITIAL_SCROLL_OFFSET = 8.5 * HOUR_HEIGHT;

/** Scrolls `children` over the hour lines of a day. */
export default function TimeGrid({ refreshControl, children }) {
  const scrollViewRef = useRef(null);

  return (
    <ScrollView
      ref={scrollViewRef}
      refreshControl={refreshControl}
      onContentSizeChange={() =>
        scrollViewRef.current.scrollTo({ y: INITIAL_SCROLL_OFFSET, animated: false })
      }
    >
      <HourLines />
      {children}
    </ScrollView>
  );
}
