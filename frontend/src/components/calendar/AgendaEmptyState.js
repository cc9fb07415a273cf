import { useTranslation } from 'react-i18next';
import { usePlanLabel } from '../../hooks/calendar/usePlanLabel';
import EmptyState from '../ui/EmptyState';

export default function AgendaEmptyState({ isFiltered, onClearFilter, onPlan }) {
  const { t } = useTranslation();
  const planLabel = usePlanLabel();

  if (isFiltered) {
    return (
      <EmptyState
        icon="funnel-outline"
        title={t('calendar.agenda.noMatchTitle')}
        actionLabel={t('calendar.agenda.showAll')}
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
      actionLabel={planLabel}
      actionVariant="secondary"
      onAction={onPlan}
    />
  );
}
