import { partition } from 'es-toolkit';
import { StyleSheet, View } from 'react-native';
import { theme } from '../../constants/theme';
import { TIME_AXIS_WIDTH } from '../../constants/weekGrid';
import { useDayLabel } from '../../hooks/useDayLabel';
import { isMeetingEntry } from '../../utils/calendarItems';
import DayCell from './DayCell';
import DeadlineCell from './DeadlineCell';
import WeekdayLabels from './WeekdayLabels';

export default function WeekHeader({ dayKeys, todayKey, entriesByDay, onOpenItem, onOpenDay }) {
  const formatLabel = useDayLabel();
  const days = dayKeys.map((dayKey) => {
    const [meetingEntries, deadlineEntries] = partition(entriesByDay[dayKey] ?? [], isMeetingEntry);
    return { dayKey, meetingEntries, deadlineEntries };
  });

  return (
    <View style={styles.header}>
      <WeekdayLabels />
      <View style={styles.row}>
        {days.map(({ dayKey, meetingEntries }, dayIndex) => (
          <DayCell
            key={dayIndex}
            dayKey={dayKey}
            entries={meetingEntries}
            isToday={dayKey === todayKey}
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

const styles = StyleSheet.create({
  header: {
    paddingLeft: TIME_AXIS_WIDTH,
    paddingRight: theme.spacing.sm,
    borderBottomWidth: 1,
    borderBottomColor: theme.colors.border,
  },
  row: { flexDirection: 'row' },
});
