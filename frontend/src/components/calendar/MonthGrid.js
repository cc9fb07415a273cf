import { isSameMonth } from 'date-fns';
import { StyleSheet, View } from 'react-native';
import { useDateFormat } from '../../hooks/useDateFormat';
import { listMonthWeeks } from '../../utils/calendarDays';
import DayCell from './DayCell';
import WeekdayLabels from './WeekdayLabels';

export default function MonthGrid({ selectedDayKey, todayKey, entriesByDay, onSelectDay }) {
  const { weekStartsOn } = useDateFormat();
  const weeks = listMonthWeeks(selectedDayKey, weekStartsOn);

  return (
    <View>
      <WeekdayLabels dayKeys={weeks[0]} />
      {weeks.map((dayKeys) => (
        <View key={dayKeys[0]} style={styles.week}>
          {dayKeys.map((dayKey) => (
            <DayCell
              key={dayKey}
              dayKey={dayKey}
              entries={entriesByDay[dayKey]}
              isToday={dayKey === todayKey}
              isSelected={dayKey === selectedDayKey}
              isOutsideMonth={!isSameMonth(dayKey, selectedDayKey)}
              onSelect={onSelectDay}
            />
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  week: { flexDirection: 'row' },
});
