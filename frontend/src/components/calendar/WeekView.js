import { addWeeks, differenceInCalendarWeeks } from 'date-fns';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { theme } from '../../constants/theme';
import { TIME_AXIS_WIDTH } from '../../constants/weekGrid';
import { useCalendarWeek } from '../../hooks/useCalendarWeek';
import { useDateFormat } from '../../hooks/useDateFormat';
import { usePeriodPager } from '../../hooks/usePeriodPager';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { getDayKey } from '../../utils/calendarDays';
import QueryState from '../ui/QueryState';
import DaySheet from './DaySheet';
import PageStrip from './PageStrip';
import PeriodPager from './PeriodPager';
import TimeGrid from './TimeGrid';
import WeekColumns from './WeekColumns';
import WeekHeader from './WeekHeader';

const UNIX_EPOCH = new Date(0);
const RIGHT_INSET = theme.spacing.sm;

export default function WeekView({ now, selectedDayKey, projectId, onSelectDay, onOpenItem, onPlan }) {
  const { formatDayRange, weekStartsOn } = useDateFormat();
  const { query, dayKeys, entriesByDay } = useCalendarWeek(selectedDayKey, projectId);
  const refreshControl = useRefreshControl(query.refetch);
  const [openDayKey, setOpenDayKey] = useState(null);
  const pager = usePeriodPager({
    periodIndex: differenceInCalendarWeeks(selectedDayKey, UNIX_EPOCH, { weekStartsOn }),
    horizontalInset: TIME_AXIS_WIDTH + RIGHT_INSET,
    getPageDayKey: (offset) => getDayKey(addWeeks(selectedDayKey, offset)),
    onSelectDay,
  });
  const pageProps = { now, projectId, onOpenItem, onOpenDay: setOpenDayKey };

  function renderGrid() {
    return (
      <TimeGrid refreshControl={refreshControl}>
        <PageStrip
          pager={pager}
          renderPage={(dayKey) => <WeekColumns selectedDayKey={dayKey} onPlan={onPlan} {...pageProps} />}
          style={styles.strip}
        />
      </TimeGrid>
    );
  }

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
        <QueryState query={query}>{renderGrid}</QueryState>
      </PeriodPager>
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
    </>
  );
}

const styles = StyleSheet.create({
  header: { borderBottomWidth: 1, borderBottomColor: theme.colors.border },
  strip: { marginLeft: TIME_AXIS_WIDTH, marginRight: RIGHT_INSET },
});
