import { SectionList, StyleSheet } from 'react-native';
import { theme } from '../../constants/theme';
import { useAgenda } from '../../hooks/calendar/useAgenda';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { getDayKey } from '../../utils/calendar/calendarDays';
import { getItemState } from '../../utils/calendar/calendarItems';
import { getDefaultStart } from '../../utils/meetings/meetingForm';
import QueryState from '../ui/QueryState';
import AgendaEmptyState from './AgendaEmptyState';
import AgendaFooter from './AgendaFooter';
import AgendaMonthLoader from './AgendaMonthLoader';
import DayHeading from './DayHeading';
import EntryRow from './EntryRow';
import PendingMonthCard from './PendingMonthCard';

const INITIAL_ROW_COUNT = 20;

export default function AgendaView({ now, projectId, isFiltered, onClearFilter, onOpenItem, onPlan }) {
  const { sections, queryRanges, query, isLoaded, lastDay, isAutoPaging, addPage } = useAgenda(
    now,
    projectId,
  );
  const refreshControl = useRefreshControl(query.refetch);

  function renderEmptyState() {
    return (
      <AgendaEmptyState
        isFiltered={isFiltered}
        onClearFilter={onClearFilter}
        onPlan={onPlan && (() => onPlan(getDefaultStart(now, now)))}
      />
    );
  }

  function renderFooter() {
    if (isLoaded) return <AgendaFooter lastDay={lastDay} onShowLater={addPage} />;
    return sections.length > 0 ? <PendingMonthCard query={query} /> : null;
  }

  return (
    <>
      {queryRanges.map((queryRange) => (
        <AgendaMonthLoader key={queryRange.from} queryRange={queryRange} />
      ))}
      <SectionList
        sections={sections}
        renderSectionHeader={({ section }) => (
          <DayHeading dayKey={section.dayKey} todayKey={getDayKey(now)} />
        )}
        renderItem={({ item: entry }) => (
          <EntryRow entry={entry} itemState={getItemState(entry.item, now)} onOpen={onOpenItem} />
        )}
        stickySectionHeadersEnabled
        initialNumToRender={INITIAL_ROW_COUNT}
        onEndReached={isAutoPaging ? addPage : undefined}
        ListEmptyComponent={<QueryState query={query}>{renderEmptyState}</QueryState>}
        ListFooterComponent={renderFooter()}
        refreshControl={refreshControl}
        contentContainerStyle={styles.content}
      />
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: theme.spacing.lg, paddingBottom: theme.spacing.lg },
});
