import { useTranslation } from 'react-i18next';
import { CLOSED_TICKET_FILTERS, DEFAULT_TICKET_FILTERS } from '../../utils/ticketFilters';
import EmptyState from '../ui/EmptyState';

export default function TicketsEmptyState({ isFiltered, isProjectEmpty, isArchived, onFiltersChange }) {
  const { t } = useTranslation();

  if (isFiltered) {
    return (
      <EmptyState
        icon="funnel-outline"
        color="textMuted"
        title={t('tickets.list.noMatchTitle')}
        message={t('tickets.list.noMatchMessage')}
        actionLabel={t('tickets.filters.clear')}
        actionVariant="secondary"
        onAction={() => onFiltersChange(DEFAULT_TICKET_FILTERS)}
      />
    );
  }

  return (
    <EmptyState
      icon="ticket-outline"
      title={isProjectEmpty ? t('tickets.all.empty.all') : t('tickets.list.emptyTitle')}
      message={!isArchived && t('tickets.list.emptyMessage')}
      actionLabel={t('tickets.list.showClosed')}
      actionVariant="link"
      onAction={isProjectEmpty ? undefined : () => onFiltersChange(CLOSED_TICKET_FILTERS)}
    />
  );
}
