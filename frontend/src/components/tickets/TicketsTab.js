import { useNavigation } from '@react-navigation/native';
import { isEqual } from 'es-toolkit';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useHasUnread } from '../../hooks/notifications/useHasUnread';
import { useCreatedTicketListener } from '../../hooks/tickets/useCreatedTicketListener';
import { useProjectTickets } from '../../hooks/tickets/useProjectTickets';
import { DEFAULT_TICKET_FILTERS, matchesTicketFilters } from '../../utils/tickets/ticketFilters';
import FloatingButton from '../ui/FloatingButton';
import TicketFilterBar from './TicketFilterBar';
import TicketList from './TicketList';
import TicketsEmptyState from './TicketsEmptyState';

function TicketsTab({ project, filters, onFiltersChange }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { query, isProjectEmpty } = useProjectTickets(project, filters);
  const hasUnreadClosed = useHasUnread({ projectId: project.id, isClosed: true });
  // An active filter stays visible in an empty project, because it could hide the next ticket created.
  const hasFilterBar = !isProjectEmpty || !isEqual(filters, DEFAULT_TICKET_FILTERS);

  useCreatedTicketListener((ticket) => {
    const isHidden = ticket.projectId === project.id && !matchesTicketFilters(ticket, filters);
    if (isHidden) onFiltersChange(DEFAULT_TICKET_FILTERS);
  });

  const emptyState = (
    <TicketsEmptyState
      filters={filters}
      isProjectEmpty={isProjectEmpty}
      isArchived={project.archived}
      onFiltersChange={onFiltersChange}
    />
  );

  return (
    <>
      {hasFilterBar && (
        <TicketFilterBar filters={filters} hasUnreadClosed={hasUnreadClosed} onChange={onFiltersChange} />
      )}
      <TicketList
        query={query}
        isReadOnly={project.archived}
        emptyState={emptyState}
        hasFloatingButton={!project.archived}
      />
      {!project.archived && (
        <FloatingButton
          label={t('tickets.editor.newTitle')}
          onPress={() => navigation.navigate('TicketEditor', { projectId: project.id })}
        />
      )}
    </>
  );
}

export default memo(TicketsTab);
