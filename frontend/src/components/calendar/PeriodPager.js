import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import PeriodHeader from './PeriodHeader';

/** Shifts `pager`, the result of `usePeriodPager`, by the header's arrows or by a swipe over `children`. */
export default function PeriodPager({ pager, period, title, children }) {
  return (
    <>
      <PeriodHeader period={period} title={title} onShift={pager.shiftPeriod} />
      <GestureDetector gesture={pager.swipeGesture} touchAction="pan-y">
        <View style={styles.content}>{children}</View>
      </GestureDetector>
    </>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
