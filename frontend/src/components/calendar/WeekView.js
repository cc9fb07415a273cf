import { addWeeks } from 'date-fns/addWeeks';
import { useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { theme } from '../../constants/theme';
import { MINUTE_HEIGHT } from '../../constants/weekGrid';
import { useCalendarMonth } from '../../hooks/calendar/useCalendarMonth';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { getDayKey, listWeekDayKeys } from '../../utils/calendar/calendarDays';
import { getInitialTopMinute } from '../../utils/calendar/weekLayout';
import DaySheet from './DaySheet';
import PendingMonthCard from './PendingMonthCard';
import PeriodPager from './PeriodPager';
import TimeGrid from './TimeGrid';
import WeekColumns from './WeekColumns';
import WeekHeader from './WeekHeader';

export default function WeekView({ now, selectedDayKey, projectId, onSelectDay, onOpenItem, onPlan }) {
  const { formatDayRange, weekStartsOn } = useDateFormat();
  // A month grid consists of whole weeks, so it contains the week of `selectedDayKey`.
  const { query, isLoaded, entriesByDay } = useCalendarMonth(selectedDayKey, projectId);
  const refreshControl = useRefreshControl(query.refetch);
  const [openDayKey, setOpenDayKey] = useState(null);
  const scrollOffsetRef = useRef(null);
  const dayKeys = listWeekDayKeys(selectedDayKey, weekStartsOn);
  const initialOffset = getInitialTopMinute({ entriesByDay, dayKeys, selectedDayKey, now }) * MINUTE_HEIGHT;
  const weekProps = { now, dayKeys, entriesByDay, onOpenItem, onOpenDay: setOpenDayKey };

  return (
    <>
      <PeriodPager
        period="week"
        title={formatDayRange(dayKeys[0], dayKeys.at(-1))}
        firstDayKey={dayKeys[0]}
        getAdjacentDayKey={(direction) => getDayKey(addWeeks(selectedDayKey, direction))}
        onSelectDay={onSelectDay}
      >
        <WeekHeader {...weekProps} />
        {!isLoaded && <PendingMonthCard query={query} style={styles.pendingCard} />}
        <TimeGrid
          isLoaded={isLoaded}
          initialOffset={initialOffset}
          scrollOffsetRef={scrollOffsetRef}
          refreshControl={refreshControl}
        >
          <WeekColumns onPlan={onPlan} {...weekProps} />
        </TimeGrid>
      </PeriodPager>
      {openDayKey !== null && (
        <DaySheet
          now={now}
          dayKey={openDayKey}
          query={query}
          entries={entriesByDay[openDayKey]}
          onOpenItem={onOpenItem}
          onPlan={onPlan}
          onClose={() => setOpenDayKey(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  pendingCard: { paddingHorizontal: theme.spacing.lg, paddingVertical: theme.spacing.sm },
});
