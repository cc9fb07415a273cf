import { addWeeks } from 'date-fns';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCalendarMonth } from '../../hooks/useCalendarMonth';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { getDayKey, listWeekDayKeys } from '../../utils/calendarDays';
import QueryState from '../ui/QueryState';
import DaySheet from './DaySheet';
import PeriodHeader from './PeriodHeader';
import PeriodSwiper from './PeriodSwiper';
import TimeGrid from './TimeGrid';
import WeekHeader from './WeekHeader';

export default function WeekView({ now, selectedDayKey, projectId, onSelectDay, onOpenItem, onPlan }) {
  const { formatDayRange, weekStartsOn } = useDateFormat();
  const { query, entriesByDay } = useCalendarMonth(selectedDayKey, projectId);
  const refreshControl = useRefreshControl(query.refetch);
  const [openDayKey, setOpenDayKey] = useState(null);
  const dayKeys = listWeekDayKeys(selectedDayKey, weekStartsOn);
  const weekProps = { dayKeys, entriesByDay, onOpenItem, onOpenDay: setOpenDayKey };

  function shiftWeek(direction) {
    onSelectDay(getDayKey(addWeeks(selectedDayKey, direction)));
  }

  return (
    <View style={styles.container}>
      <PeriodHeader period="week" title={formatDayRange(dayKeys[0], dayKeys.at(-1))} onShift={shiftWeek} />
      <PeriodSwiper onShift={shiftWeek} style={styles.container}>
        <WeekHeader todayKey={getDayKey(now)} {...weekProps} />
        <QueryState query={query}>
          {() => <TimeGrid now={now} refreshControl={refreshControl} onPlan={onPlan} {...weekProps} />}
        </QueryState>
      </PeriodSwiper>
      {openDayKey !== null && (
        <DaySheet
          now={now}
          dayKey={openDayKey}
          entries={entriesByDay[openDayKey]}
          onOpenItem={onOpenItem}
          onPlan={onPlan}
          onClose={() => setOpenDayKey(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, overflow: 'hidden' },
});
