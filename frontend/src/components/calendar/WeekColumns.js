import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { HOUR_HEIGHT, HOURS } from '../../constants/weekGrid';
import { useCalendarWeek } from '../../hooks/calendar/useCalendarWeek';
import { getDayKey } from '../../utils/calendar/calendarDays';
import CurrentTimeLine from './CurrentTimeLine';
import DayColumn from './DayColumn';

/** The seven columns of the week of `selectedDayKey`. */
function WeekColumns({ now, selectedDayKey, projectId, onOpenItem, onOpenDay, onPlan }) {
  const { dayKeys, entriesByDay } = useCalendarWeek(selectedDayKey, projectId);
  const todayIndex = dayKeys.indexOf(getDayKey(now));

  return (
    <View style={styles.columns}>
      {dayKeys.map((dayKey, dayIndex) => (
        <DayColumn
          key={dayIndex}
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

export default memo(WeekColumns);

const styles = StyleSheet.create({
  columns: { height: HOURS.length * HOUR_HEIGHT, flexDirection: 'row' },
});
