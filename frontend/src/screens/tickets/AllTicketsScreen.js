import { isEqual } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useListProjectsQuery } from '../../api/project.api';
import { useListTicketsInfiniteQuery } from '../../api/ticket.api';
import AllTicketsEmptyState from '../../components/tickets/AllTicketsEmptyState';
import ProjectFilterPill from '../../components/tickets/ProjectFilterPill';
import TicketFilterBar from '../../components/tickets/TicketFilterBar';
import TicketList from '../../components/tickets/TicketList';
import IconButton from '../../components/ui/IconButton';
import PillRadioGroup from '../../components/ui/PillRadioGroup';
import Screen from '../../components/ui/Screen';
import ScreenHeader from '../../components/ui/ScreenHeader';
import SearchInput from '../../components/ui/SearchInput';
import { theme } from '../../constants/theme';
import { useTicketCounts } from '../../hooks/tickets/useTicketCounts';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useMembership } from '../../hooks/useMembership';
import { usePanelAudience } from '../../hooks/usePanelAudience';
import { ALL_TICKETS_FILTERS } from '../../utils/tickets/ticketFilters';
import {
  getViewCount,
  getViewParameters,
  listTicketViews,
  OVERDUE_POLLING_INTERVAL_MS,
} from '../../utils/tickets/ticketViews';

export default function AllTicketsScreen({ navigation, route }) {
  const { t } = useTranslation();
  const membership = useMembership();
  const { hasTeam } = usePanelAudience();
  const { data: counts } = useTicketCounts();
  const { data: projects = [] } = useListProjectsQuery();
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedValue(searchText.trim());

  const selectedView = route.params?.view;
  const views = listTicketViews(membership, { projects, counts, hasTeam, selectedView });
  // A change of role can remove the selected view.
  const view = views.includes(selectedView) ? selectedView : 'all';

  const [isFilterBarShown, setIsFilterBarShown] = useState(false);
  const [selectedFilters, setFilters] = useState(ALL_TICKETS_FILTERS);
  // The selected project may have been archived or deleted since.
  const projectId = projects.find(({ id }) => id === selectedFilters.projectId)?.id ?? null;
  const filters = { ...selectedFilters, projectId };
  const hasFilters = !isEqual(filters, ALL_TICKETS_FILTERS);

  const parameters = getViewParameters(view, { userId: membership.userId, filters, search });
  const pollingInterval = view === 'overdue' ? OVERDUE_POLLING_INTERVAL_MS : 0;
  const query = useListTicketsInfiniteQuery(parameters, { pollingInterval });

  function selectView(nextView) {
    navigation.setParams({ view: nextView });
  }

  function toggleFilterBar() {
    setIsFilterBarShown(!isFilterBarShown);
    setFilters(ALL_TICKETS_FILTERS);
  }

  function describeView(value) {
    const label = t(`queue.views.${value}`);
    const ticketCount = getViewCount(value, { projects, counts });
    // A count covers the whole view, so it would contradict a narrowed list.
    const hasCount = ticketCount > 0 && !hasFilters && search === '';
    return { value, label: hasCount ? `${label} ${ticketCount}` : label };
  }

  const filterToggle = (
    <IconButton
      role="switch"
      aria-checked={isFilterBarShown}
      icon={isFilterBarShown ? 'funnel' : 'funnel-outline'}
      color={isFilterBarShown ? 'accent' : 'text'}
      label={t('queue.filters.title')}
      onPress={toggleFilterBar}
    />
  );
  const emptyState = (
    <AllTicketsEmptyState
      view={view}
      hasSearch={search !== ''}
      hasFilters={hasFilters}
      onViewChange={selectView}
      onClearFilters={() => setFilters(ALL_TICKETS_FILTERS)}
    />
  );

  return (
    <Screen header={<ScreenHeader title={t('tickets.all.title')} action={filterToggle} />} isKeyboardAvoiding>
      <SearchInput
        aria-label={t('tickets.all.search')}
        placeholder={t('tickets.all.searchPlaceholder')}
        value={searchText}
        onChangeText={setSearchText}
        style={styles.search}
      />
      <PillRadioGroup options={views.map(describeView)} value={view} onChange={selectView} />
      {isFilterBarShown && (
        <TicketFilterBar filters={filters} defaultFilters={ALL_TICKETS_FILTERS} onChange={setFilters}>
          {(projects.length > 1 || projectId !== null) && (
            <ProjectFilterPill
              projects={projects}
              projectId={projectId}
              onChange={(nextProjectId) => setFilters({ ...filters, projectId: nextProjectId })}
            />
          )}
        </TicketFilterBar>
      )}
      <TicketList query={query} hasProjectName emptyState={emptyState} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: theme.spacing.lg, marginVertical: theme.spacing.xs },
});
