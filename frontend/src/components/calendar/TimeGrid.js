import { useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { theme } from '../../constants/theme';
import { HOUR_HEIGHT, HOURS, TIME_AXIS_WIDTH } from '../../constants/weekGrid';
import { getDayKey } from '../../utils/calendarDays';
import CurrentTimeLine from './CurrentTimeLine';
import DayColumn from './DayColumn';
import HourLines from './HourLines';

// The grid opens on working hours, with the 9:00 label in view.
const INITIAL_OFFSET = 8.5 * HOUR_HEIGHT;

export default function TimeGrid({ now, dayKeys, entriesByDay, refreshControl, ...columnProps }) {
  const scrollViewRef = useRef(null);
  const todayIndex = dayKeys.indexOf(getDayKey(now));

  return (
    <ScrollView
      ref={scrollViewRef}
      refreshControl={refreshControl}
      onContentSizeChange={() => scrollViewRef.current.scrollTo({ y: INITIAL_OFFSET, animated: false })}
    >
      <HourLines />
      <View style={styles.columns}>
        {dayKeys.map((dayKey, index) => (
          <DayColumn
            key={index}
            dayKey={dayKey}
            entries={entriesByDay[dayKey]}
            isToday={index === todayIndex}
            {...columnProps}
          />
        ))}
        {todayIndex !== -1 && <CurrentTimeLine now={now} todayIndex={todayIndex} />}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  columns: {
    height: HOURS.length * HOUR_HEIGHT,
    flexDirection: 'row',
    marginLeft: TIME_AXIS_WIDTH,
    marginRight: theme.spacing.sm,
  },
});
