import { partition } from 'es-toolkit';
import { StyleSheet, View } from 'react-native';
import { theme } from '../../constants/theme';
import { TIME_AXIS_WIDTH } from '../../constants/weekGrid';
import { useDayLabel } from '../../hooks/calendar/useDayLabel';
import { getDayKey } from '../../utils/calendar/calendarDays';
import { isMeetingEntry } from '../../utils/calendar/calendarItems';
import DayCell from './DayCell';
import DeadlineCell from './DeadlineCell';
import WeekdayLabels from './WeekdayLabels';

/** The day numbers and deadlines of `dayKeys`. */
export default function WeekHeader({ now, dayKeys, entriesByDay, onOpenItem, onOpenDay }) {
  const formatLabel = useDayLabel();
  const days = dayKeys.map((dayKey) => {
    const [meetingEntries, deadlineEntries] = partition(entriesByDay[dayKey] ?? [], isMeetingEntry);
    return { dayKey, meetingEntries, deadlineEntries };
  });

  return (
    <View style={styles.header}>
      <WeekdayLabels />
      <View style={styles.row}>
        {days.map(({ dayKey, meetingEntries }) => (
          <DayCell
            key={dayKey}
            dayKey={dayKey}
            entries={meetingEntries}
            isToday={dayKey === getDayKey(now)}
            formatLabel={formatLabel}
            onSelect={onOpenDay}
          />
        ))}
      </View>
      <View style={styles.row}>
        {days.map(({ dayKey, deadlineEntries }) => (
          <DeadlineCell
            key={dayKey}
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

const styles = StyleSheet.create({
  header: { paddingLeft: TIME_AXIS_WIDTH, borderBottomWidth: 1, borderBottomColor: theme.colors.border },
  row: { flexDirection: 'row' },
});
