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

/** The grid of the month of `selectedDayKey`, above the entries of that day. */
export default function MonthPage({ now, selectedDayKey, projectId, onSelectDay, onOpenItem, onPlan }) {
  const { query, isLoaded, entriesByDay } = useCalendarMonth(selectedDayKey, projectId);
  const refreshControl = useRefreshControl(query.refetch);
  const todayKey = getDayKey(now);

  return (
    <FlatList
      data={entriesByDay[selectedDayKey] ?? []}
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

const styles = StyleSheet.create({
  content: { paddingHorizontal: theme.spacing.lg, paddingBottom: theme.spacing.lg },
});
