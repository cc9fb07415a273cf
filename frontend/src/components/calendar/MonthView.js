import { addMonths, isSameMonth, startOfMonth } from 'date-fns';
import { useDeferredValue } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { theme } from '../../constants/theme';
import { useCalendarMonth } from '../../hooks/useCalendarMonth';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { getDayKey } from '../../utils/calendarDays';
import { getItemState } from '../../utils/calendarItems';
import { getDefaultStart } from '../../utils/meetingForm';
import QueryState from '../ui/QueryState';
import DayHeading from './DayHeading';
import EmptyDay from './EmptyDay';
import EntryRow from './EntryRow';
import MonthGrid from './MonthGrid';
import PeriodHeader from './PeriodHeader';
import PeriodSwiper from './PeriodSwiper';

// The rows that fit below the grid. The others render after the first frame, which keeps a month change short.
const VISIBLE_ROW_COUNT = 4;
const WINDOW_SCREEN_COUNT = 3;

/** With positions as keys, another day updates the rows instead of remounting them. */
function getRowKey(entry, index) {
  return String(index);
}

export default function MonthView({ now, selectedDayKey, projectId, onSelectDay, onOpenItem, onPlan }) {
  const { formatMonth } = useDateFormat();
  const { query, entriesByDay } = useCalendarMonth(selectedDayKey, projectId);
  const refreshControl = useRefreshControl(query.refetch);
  const todayKey = getDayKey(now);
  const entries = entriesByDay[selectedDayKey] ?? [];
  const isDayChanging = useDeferredValue(selectedDayKey) !== selectedDayKey;

  function shiftMonth(direction) {
    const month = addMonths(startOfMonth(selectedDayKey), direction);
    onSelectDay(isSameMonth(month, now) ? todayKey : getDayKey(month));
  }

  return (
    <>
      <PeriodHeader period="month" title={formatMonth(selectedDayKey)} onShift={shiftMonth} />
      <FlatList
        data={isDayChanging ? entries.slice(0, VISIBLE_ROW_COUNT) : entries}
        windowSize={WINDOW_SCREEN_COUNT}
        keyExtractor={getRowKey}
        renderItem={({ item: entry }) => (
          <EntryRow entry={entry} itemState={getItemState(entry.item, now)} onOpen={onOpenItem} />
        )}
        ListHeaderComponent={
          <>
            <PeriodSwiper onShift={shiftMonth}>
              <MonthGrid
                selectedDayKey={selectedDayKey}
                todayKey={todayKey}
                entriesByDay={entriesByDay}
                onSelectDay={onSelectDay}
              />
            </PeriodSwiper>
            <DayHeading dayKey={selectedDayKey} todayKey={todayKey} />
          </>
        }
        ListEmptyComponent={
          <QueryState query={query}>
            {() => <EmptyDay onPlan={onPlan && (() => onPlan(getDefaultStart(selectedDayKey, now)))} />}
          </QueryState>
        }
        refreshControl={refreshControl}
        contentContainerStyle={styles.content}
      />
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: theme.spacing.lg, paddingBottom: theme.spacing.lg },
});
