import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useListTicketsInfiniteQuery } from '../../api/ticket.api';
import AllTicketsEmptyState from '../../components/tickets/AllTicketsEmptyState';
import TicketRow from '../../components/tickets/TicketRow';
import PagedList from '../../components/ui/PagedList';
import PillRadioGroup from '../../components/ui/PillRadioGroup';
import Screen from '../../components/ui/Screen';
import ScreenHeader from '../../components/ui/ScreenHeader';
import SearchInput from '../../components/ui/SearchInput';
import { theme } from '../../constants/theme';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useMembership } from '../../hooks/useMembership';
import { getTicketViews } from '../../utils/tickets/ticketFilters';

// A ticket becomes overdue without a write, so no event reports it.
const OVERDUE_POLLING_INTERVAL_MS = 30_000;

function renderTicket({ item }) {
  return <TicketRow ticket={item} hasProjectName />;
}

export default function AllTicketsScreen() {
  const { t } = useTranslation();
  const views = getTicketViews(useMembership());
  const [selectedView, setSelectedView] = useState('all');
  // A change of role can remove the selected view.
  const view = selectedView in views ? selectedView : 'all';
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedValue(searchText.trim());
  const pollingInterval = view === 'overdue' ? OVERDUE_POLLING_INTERVAL_MS : 0;
  const query = useListTicketsInfiniteQuery({ ...views[view], search }, { pollingInterval });
  const viewOptions = Object.keys(views).map((value) => ({ value, label: t(`tickets.all.views.${value}`) }));

  const emptyState = (
    <AllTicketsEmptyState view={view} hasSearch={search !== ''} onViewChange={setSelectedView} />
  );

  return (
    <Screen header={<ScreenHeader title={t('tickets.all.title')} />} isKeyboardAvoiding>
      <SearchInput
        aria-label={t('tickets.all.search')}
        placeholder={t('tickets.all.searchPlaceholder')}
        value={searchText}
        onChangeText={setSearchText}
        style={styles.search}
      />
      <PillRadioGroup options={viewOptions} value={view} onChange={setSelectedView} />
      <PagedList query={query} renderItem={renderTicket} emptyState={emptyState} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: theme.spacing.lg, marginVertical: theme.spacing.xs },
});
