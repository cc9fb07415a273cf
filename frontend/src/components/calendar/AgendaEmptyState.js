import { useTranslation } from 'react-i18next';
import EmptyState from '../ui/EmptyState';

export default function AgendaEmptyState({ isFiltered, onClearFilter, onPlan }) {
  const { t } = useTranslation();

  if (isFiltered) {
    return (
      <EmptyState
        icon="funnel-outline"
        title={t('calendar.agenda.noMatchTitle')}
        actionLabel={t('calendar.agenda.showAllProjects')}
        actionVariant="secondary"
        onAction={onClearFilter}
      />
    );
  }
  return (
    <EmptyState
      icon="calendar-outline"
      title={t('calendar.agenda.emptyTitle')}
      message={t('calendar.agenda.emptyMessage')}
      actionLabel={t('calendar.planMeeting')}
      actionVariant="secondary"
      onAction={onPlan}
    />
  );
}
