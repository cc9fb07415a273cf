import { useNavigation } from '@react-navigation/native';
import { isEqual } from 'es-toolkit';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { theme } from '../../constants/theme';
import { useProjectTickets } from '../../hooks/useProjectTickets';
import { CLOSED_TICKET_FILTERS, DEFAULT_TICKET_FILTERS } from '../../utils/ticketFilters';
import FloatingButton from '../ui/FloatingButton';
import PagedList from '../ui/PagedList';
import Pill from '../ui/Pill';
import TicketFilterBar from './TicketFilterBar';
import TicketRow from './TicketRow';
import TicketsEmptyState from './TicketsEmptyState';

function renderTicket({ item }) {
  return <TicketRow ticket={item} />;
}

function TicketsTab({ project }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [filters, setFilters] = useState(DEFAULT_TICKET_FILTERS);
  const { query, hasMatches, isProjectEmpty } = useProjectTickets(project, filters);
  const isFiltered = !isEqual(filters, DEFAULT_TICKET_FILTERS);

  const emptyState = (
    <TicketsEmptyState
      isFiltered={isFiltered}
      isProjectEmpty={isProjectEmpty}
      isArchived={project.archived}
      onFiltersChange={setFilters}
    />
  );

  const closedTicketsButton = (
    <Pill
      label={t('tickets.list.showClosed')}
      icon="checkmark-done"
      onPress={() => setFilters(CLOSED_TICKET_FILTERS)}
    />
  );
  const listsAllOpenTickets = hasMatches && !isFiltered && !query.hasNextPage;
  const footerProps = listsAllOpenTickets && {
    ListFooterComponent: closedTicketsButton,
    ListFooterComponentStyle: styles.footer,
  };

  return (
    <>
      {(isFiltered || !isProjectEmpty) && <TicketFilterBar filters={filters} onChange={setFilters} />}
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

export default memo(TicketsTab);

const styles = StyleSheet.create({
  footer: { alignItems: 'center', marginTop: theme.spacing.md },
});
