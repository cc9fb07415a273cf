import { getMonth } from 'date-fns/getMonth';
import { memo, useDeferredValue, useEffect, useRef } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { theme } from '../../constants/theme';
import { useCalendarMonth } from '../../hooks/calendar/useCalendarMonth';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { getDayKey } from '../../utils/calendar/calendarDays';
import { getItemState } from '../../utils/calendar/calendarItems';
import { getDefaultStart } from '../../utils/meetings/meetingForm';
import DayHeading from './DayHeading';
import EmptyDay from './EmptyDay';
import EntryRow from './EntryRow';
import MonthGrid from './MonthGrid';
import PendingMonthCard from './PendingMonthCard';

// The rows that fit below the grid. The others render after the first frame, which keeps a day change short.
const VISIBLE_ROW_COUNT = 4;
const WINDOW_SCREEN_COUNT = 3;

/** With indexes as keys, another day updates the rows instead of remounting them. */
function getRowKey(entry, index) {
  return String(index);
}

/** The grid of the month of `selectedDayKey`, above the entries of that day. */
function MonthPage({ now, selectedDayKey, projectId, onSelectDay, onOpenItem, onPlan }) {
  const { query, isLoaded, entriesByDay } = useCalendarMonth(selectedDayKey, projectId);
  const refreshControl = useRefreshControl(query.refetch);
  const listRef = useRef(null);
  const todayKey = getDayKey(now);
  const monthIndex = getMonth(selectedDayKey);
  const entries = entriesByDay[selectedDayKey] ?? [];
  const isDayChanging = useDeferredValue(selectedDayKey) !== selectedDayKey;

  // The pager reuses this page for another month, which must not inherit its scroll offset.
  useEffect(() => {
    listRef.current.scrollToOffset({ offset: 0, animated: false });
  }, [monthIndex]);

  return (
    <FlatList
      ref={listRef}
      data={isDayChanging ? entries.slice(0, VISIBLE_ROW_COUNT) : entries}
      windowSize={WINDOW_SCREEN_COUNT}
      keyExtractor={getRowKey}
      renderItem={({ item: entry }) => (
        <EntryRow entry={entry} itemState={getItemState(entry.item, now)} onOpen={onOpenItem} />
      )}
      ListHeaderComponent={
        <>
          <MonthGrid
            selectedDayKey={selectedDayKey}
            todayKey={todayKey}
            entriesByDay={entriesByDay}
            onSelectDay={onSelectDay}
          />
          {isLoaded ? (
            <DayHeading dayKey={selectedDayKey} todayKey={todayKey} />
          ) : (
            <PendingMonthCard query={query} />
          )}
        </>
      }
      ListEmptyComponent={
        isLoaded && <EmptyDay onPlan={onPlan && (() => onPlan(getDefaultStart(selectedDayKey, now)))} />
      }
      refreshControl={refreshControl}
      contentContainerStyle={styles.content}
    />
  );
}

export default memo(MonthPage);

const styles = StyleSheet.create({
  content: { paddingHorizontal: theme.spacing.lg, paddingBottom: theme.spacing.lg },
});
