import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeInLeft, FadeInRight } from 'react-native-reanimated';
import { useMonthPrefetch } from '../../hooks/calendar/useMonthPrefetch';
import PeriodHeader from './PeriodHeader';
import SwipeablePage from './SwipeablePage';

const SLIDE_DURATION_MS = 180;

/**
 * Shows `children` as the month or week that starts on `firstDayKey`, and slides them in when it changes.
 * `getAdjacentDayKey(direction)` returns the day to select in the previous (-1) or the next (1) period.
 */
export default function PeriodPager({
  period,
  title,
  firstDayKey,
  getAdjacentDayKey,
  onSelectDay,
  children,
}) {
  const [page, setPage] = useState({ firstDayKey, animation: null });
  useMonthPrefetch(getAdjacentDayKey(-1));
  useMonthPrefetch(getAdjacentDayKey(1));

  if (firstDayKey !== page.firstDayKey) {
    setPage({ firstDayKey, animation: firstDayKey > page.firstDayKey ? FadeInRight : FadeInLeft });
  }

  function shiftPeriod(direction) {
    onSelectDay(getAdjacentDayKey(direction));
  }

  return (
    <View style={styles.pager}>
      <PeriodHeader period={period} title={title} onShift={shiftPeriod} />
      <Animated.View
        key={firstDayKey}
        entering={page.animation?.duration(SLIDE_DURATION_MS)}
        style={styles.page}
      >
        <SwipeablePage onSwipe={shiftPeriod}>{children}</SwipeablePage>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  pager: { flex: 1, overflow: 'hidden' },
  page: { flex: 1 },
});
