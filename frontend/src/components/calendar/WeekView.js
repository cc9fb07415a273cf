import { addWeeks } from 'date-fns/addWeeks';
import { differenceInCalendarWeeks } from 'date-fns/differenceInCalendarWeeks';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { theme } from '../../constants/theme';
import { TIME_AXIS_WIDTH } from '../../constants/weekGrid';
import { useCalendarWeek } from '../../hooks/calendar/useCalendarWeek';
import { usePeriodPager } from '../../hooks/calendar/usePeriodPager';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { getDayKey } from '../../utils/calendar/calendarDays';
import DaySheet from './DaySheet';
import PageStrip from './PageStrip';
import PendingMonthCard from './PendingMonthCard';
import PeriodPager from './PeriodPager';
import TimeGrid from './TimeGrid';
import WeekColumns from './WeekColumns';
import WeekHeader from './WeekHeader';

const UNIX_EPOCH = new Date(0);

export default function WeekView({ now, selectedDayKey, projectId, onSelectDay, onOpenItem, onPlan }) {
  const { formatDayRange, weekStartsOn } = useDateFormat();
  const { query, isLoaded, dayKeys, entriesByDay } = useCalendarWeek(selectedDayKey, projectId);
  const refreshControl = useRefreshControl(query.refetch);
  const [openDayKey, setOpenDayKey] = useState(null);
  const pager = usePeriodPager({
    periodIndex: differenceInCalendarWeeks(selectedDayKey, UNIX_EPOCH, { weekStartsOn }),
    horizontalInset: TIME_AXIS_WIDTH,
    getPageDayKey: (offset) => getDayKey(addWeeks(selectedDayKey, offset)),
    onSelectDay,
  });
  const pageProps = { now, projectId, onOpenItem, onOpenDay: setOpenDayKey };

  return (
    <>
      <PeriodPager pager={pager} period="week" title={formatDayRange(dayKeys[0], dayKeys.at(-1))}>
        <View style={styles.header}>
          <PageStrip
            pager={pager}
            renderPage={(dayKey) => <WeekHeader selectedDayKey={dayKey} {...pageProps} />}
            style={styles.strip}
          />
        </View>
        {!isLoaded && <PendingMonthCard query={query} style={styles.pendingCard} />}
        <TimeGrid refreshControl={refreshControl}>
          <PageStrip
            pager={pager}
            renderPage={(dayKey) => <WeekColumns selectedDayKey={dayKey} onPlan={onPlan} {...pageProps} />}
            style={styles.strip}
          />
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
  header: { borderBottomWidth: 1, borderBottomColor: theme.colors.border },
  strip: { marginLeft: TIME_AXIS_WIDTH },
  pendingCard: { paddingHorizontal: theme.spacing.lg, paddingVertical: theme.spacing.sm },
});
