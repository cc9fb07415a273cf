import { StyleSheet, View } from 'react-native';
import { HOUR_HEIGHT, HOURS, TIME_AXIS_WIDTH } from '../../constants/weekGrid';
import { getDayKey } from '../../utils/calendar/calendarDays';
import CurrentTimeLine from './CurrentTimeLine';
import DayColumn from './DayColumn';

/** One column of meetings for each of `dayKeys`. */
export default function WeekColumns({ now, dayKeys, entriesByDay, onOpenItem, onOpenDay, onPlan }) {
  const todayIndex = dayKeys.indexOf(getDayKey(now));

  return (
    <View style={styles.columns}>
      {dayKeys.map((dayKey, dayIndex) => (
        <DayColumn
          key={dayKey}
          dayKey={dayKey}
          entries={entriesByDay[dayKey]}
          isToday={dayIndex === todayIndex}
          onOpenItem={onOpenItem}
          onOpenDay={onOpenDay}
          onPlan={onPlan}
        />
      ))}
      {todayIndex !== -1 && <CurrentTimeLine now={now} todayIndex={todayIndex} />}
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { height: HOURS.length * HOUR_HEIGHT, flexDirection: 'row', marginLeft: TIME_AXIS_WIDTH },
});
