import { endOfMonth } from 'date-fns';
import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { refetchCalendar } from '../../api/calendar.api';
import { theme } from '../../constants/theme';
import { useAgenda } from '../../hooks/useAgenda';
import { useDateFormat } from '../../hooks/useDateFormat';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { getDayKey } from '../../utils/calendarDays';
import { getItemState } from '../../utils/calendarItems';
import { getDefaultStart } from '../../utils/meetingForm';
import AppText from '../ui/AppText';
import Button from '../ui/Button';
import EmptyState from '../ui/EmptyState';
import AgendaMonthLoader from './AgendaMonthLoader';
import DayHeading from './DayHeading';
import EntryRow from './EntryRow';

export default function AgendaView({ now, projectId, onClearFilter, onOpenItem, onPlan }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { formatDate } = useDateFormat();
  const { sections, months, pendingMonth, isAutoPaging, addPage } = useAgenda(now, projectId);
  const refreshControl = useRefreshControl(() => dispatch(refetchCalendar()));

  const emptyState = projectId ? (
    <EmptyState
      icon="funnel-outline"
      title={t('calendar.agenda.noMatchTitle')}
      actionLabel={t('calendar.agenda.showAllProjects')}
      actionVariant="secondary"
      onAction={onClearFilter}
    />
  ) : (
    <EmptyState
      icon="calendar-outline"
      title={t('calendar.agenda.emptyTitle')}
      message={t('calendar.agenda.emptyMessage')}
      actionLabel={t('calendar.planMeeting')}
      actionVariant="secondary"
      onAction={onPlan && (() => onPlan(getDefaultStart(now, now)))}
    />
  );

  const footer = (
    <View style={styles.footer}>
      {months.map((month) => (
        <AgendaMonthLoader
          key={month.getTime()}
          month={month}
          projectId={projectId}
          isStateVisible={month === pendingMonth}
        />
      ))}
      {!pendingMonth && (
        <>
          <AppText variant="secondary" color="textMuted">
            {t('calendar.agenda.shownUntil', { date: formatDate(endOfMonth(months.at(-1))) })}
          </AppText>
          <Button variant="link" isCompact label={t('calendar.agenda.showLater')} onPress={addPage} />
        </>
      )}
    </View>
  );

  return (
    <SectionList
      sections={sections}
      renderSectionHeader={({ section }) => <DayHeading dayKey={section.dayKey} todayKey={getDayKey(now)} />}
      renderItem={({ item: entry }) => (
        <EntryRow entry={entry} itemState={getItemState(entry.item, now)} onOpen={onOpenItem} />
      )}
      stickySectionHeadersEnabled
      initialNumToRender={20}
      onEndReached={isAutoPaging ? addPage : undefined}
      ListEmptyComponent={pendingMonth ? null : emptyState}
      ListFooterComponent={footer}
      refreshControl={refreshControl}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: theme.spacing.lg },
  footer: { alignItems: 'center', paddingVertical: theme.spacing.lg },
});
