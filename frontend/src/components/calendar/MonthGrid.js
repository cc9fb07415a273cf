import { isSameMonth } from 'date-fns/isSameMonth';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDayLabel } from '../../hooks/calendar/useDayLabel';
import { useDateFormat } from '../../hooks/useDateFormat';
import { listMonthWeeks } from '../../utils/calendar/calendarDays';
import DayCell from './DayCell';
import WeekdayLabels from './WeekdayLabels';

function MonthGrid({ selectedDayKey, todayKey, entriesByDay, onSelectDay }) {
  const { weekStartsOn } = useDateFormat();
  const formatLabel = useDayLabel();
  const weeks = listMonthWeeks(selectedDayKey, weekStartsOn);

  return (
    <View>
      <WeekdayLabels />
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
              formatLabel={formatLabel}
              onSelect={onSelectDay}
            />
          ))}
        </View>
      ))}
    </View>
  );
}

export default memo(MonthGrid);

const styles = StyleSheet.create({
  week: { flexDirection: 'row' },
});
