import { useTranslation } from 'react-i18next';
import { DEFAULT_TICKET_FILTERS, hasFieldFilter } from '../../utils/tickets/ticketFilters';
import EmptyState from '../ui/EmptyState';
import NoFilterMatchState from './NoFilterMatchState';

export default function TicketsEmptyState({ filters, isProjectEmpty, isArchived, onFiltersChange }) {
  const { t } = useTranslation();

  if (hasFieldFilter(filters))
    return <NoFilterMatchState onClear={() => onFiltersChange(DEFAULT_TICKET_FILTERS)} />;

  if (filters.statusGroup === 'closed') {
    return (
      <EmptyState
        icon="checkmark-done"
        color="textMuted"
        title={t('tickets.list.noClosedTitle')}
        message={t('tickets.list.noClosedMessage')}
      />
    );
  }

  return (
    <EmptyState
      icon="ticket-outline"
      title={isProjectEmpty ? t('queue.emptyTitles.all') : t('tickets.list.noOpenTitle')}
      message={!isArchived && t('tickets.list.noOpenMessage')}
    />
  );
}
