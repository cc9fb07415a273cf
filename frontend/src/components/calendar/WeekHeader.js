import { partition } from 'es-toolkit';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCalendarWeek } from '../../hooks/calendar/useCalendarWeek';
import { useDayLabel } from '../../hooks/calendar/useDayLabel';
import { getDayKey } from '../../utils/calendar/calendarDays';
import { isMeetingEntry } from '../../utils/calendar/calendarItems';
import DayCell from './DayCell';
import DeadlineCell from './DeadlineCell';
import WeekdayLabels from './WeekdayLabels';

/** The day numbers and deadlines of the week of `selectedDayKey`. */
function WeekHeader({ now, selectedDayKey, projectId, onOpenItem, onOpenDay }) {
  const { dayKeys, entriesByDay } = useCalendarWeek(selectedDayKey, projectId);
  const formatLabel = useDayLabel();
  const days = dayKeys.map((dayKey) => {
    const [meetingEntries, deadlineEntries] = partition(entriesByDay[dayKey] ?? [], isMeetingEntry);
    return { dayKey, meetingEntries, deadlineEntries };
  });

  return (
    <View>
      <WeekdayLabels />
      <View style={styles.row}>
        {days.map(({ dayKey, meetingEntries }, dayIndex) => (
          <DayCell
            key={dayIndex}
            dayKey={dayKey}
            entries={meetingEntries}
            isToday={dayKey === getDayKey(now)}
            formatLabel={formatLabel}
            onSelect={onOpenDay}
          />
        ))}
      </View>
      <View style={styles.row}>
        {days.map(({ dayKey, deadlineEntries }, dayIndex) => (
          <DeadlineCell
            key={dayIndex}
            dayKey={dayKey}
            entries={deadlineEntries}
            onOpenItem={onOpenItem}
            onOpenDay={onOpenDay}
          />
        ))}
      </View>
    </View>
  );
}

export default memo(WeekHeader);

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
});
