import { useNavigation } from '@react-navigation/native';
import { isEqual } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useListTicketsInfiniteQuery } from '../../api/ticket.api';
import { theme } from '../../constants/theme';
import { DEFAULT_TICKET_FILTERS, getFilterParameters } from '../../utils/ticketFilters';
import EmptyState from '../ui/EmptyState';
import FloatingButton from '../ui/FloatingButton';
import PagedList from '../ui/PagedList';
import Pill from '../ui/Pill';
import TicketFilterBar from './TicketFilterBar';
import TicketRow from './TicketRow';

function renderTicket({ item }) {
  return <TicketRow ticket={item} />;
}

export default function TicketsTab({ project }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [filters, setFilters] = useState(DEFAULT_TICKET_FILTERS);
  const query = useListTicketsInfiniteQuery({ projectId: project.id, ...getFilterParameters(filters) });
  const isFiltered = !isEqual(filters, DEFAULT_TICKET_FILTERS);

  const emptyState = isFiltered ? (
    <EmptyState
      icon="funnel-outline"
      color="textMuted"
      title={t('tickets.list.noMatchTitle')}
      message={t('tickets.list.noMatchMessage')}
      actionLabel={t('tickets.filters.clear')}
      actionVariant="secondary"
      onAction={() => setFilters(DEFAULT_TICKET_FILTERS)}
    />
  ) : (
    <EmptyState
      icon="ticket-outline"
      title={t('tickets.list.emptyTitle')}
      message={!project.archived && t('tickets.list.emptyMessage')}
    />
  );

  const closedTicketsButton = (
    <Pill
      label={t('tickets.list.showClosed')}
      icon="checkmark-done"
      onPress={() => setFilters({ ...filters, status: 'closed' })}
    />
  );
  const hasTickets = project.openCount + project.doneCount > 0;
  const isClosedTicketsButtonVisible = hasTickets && !isFiltered && !query.hasNextPage;
  const footerProps = isClosedTicketsButtonVisible && {
    ListFooterComponent: closedTicketsButton,
    ListFooterComponentStyle: styles.footer,
  };

  return (
    <>
      <TicketFilterBar filters={filters} onChange={setFilters} />
      <PagedList
        query={query}
        renderItem={renderTicket}
        emptyState={emptyState}
        hasFloatingButton={!project.archived}
        {...footerProps}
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

const styles = StyleSheet.create({
  footer: { alignItems: 'center', marginTop: theme.spacing.md },
});
