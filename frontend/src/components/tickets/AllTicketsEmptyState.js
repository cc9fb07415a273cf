import { useTranslation } from 'react-i18next';
import EmptyState from '../ui/EmptyState';
import NoFilterMatchState from './NoFilterMatchState';

const ICONS_BY_VIEW = {
  all: 'ticket-outline',
  open: 'checkmark-done',
  assignedToMe: 'person-outline',
  awaitingReply: 'chatbubbles-outline',
  unassigned: 'people-outline',
  overdue: 'calendar-outline',
  awaitingClient: 'hourglass-outline',
  awaitingMyAnswer: 'chatbubbles-outline',
  requestedByMe: 'create-outline',
};

export default function AllTicketsEmptyState({ view, hasSearch, hasFilters, onViewChange, onClearFilters }) {
  const { t } = useTranslation();

  if (hasFilters) return <NoFilterMatchState onClear={onClearFilters} />;

  if (hasSearch) {
    return (
      <EmptyState
        icon="search"
        color="textMuted"
        title={t('tickets.list.noMatchTitle')}
        message={t('tickets.all.noMatchMessage')}
        actionLabel={t('tickets.all.searchAll')}
        actionVariant="secondary"
        onAction={view === 'all' ? undefined : () => onViewChange('all')}
      />
    );
  }

  return (
    <EmptyState
      icon={ICONS_BY_VIEW[view]}
      title={t(`queue.emptyTitles.${view}`)}
      message={t(`queue.emptyMessages.${view}`)}
    />
  );
}
