import { useTranslation } from 'react-i18next';
import EmptyState from '../ui/EmptyState';

const ICONS_BY_VIEW = {
  all: 'ticket-outline',
  assignedToMe: 'person-outline',
  awaitingReply: 'chatbubbles-outline',
  unassigned: 'people-outline',
  overdue: 'calendar-outline',
  createdByMe: 'create-outline',
};

export default function AllTicketsEmptyState({ view, hasSearch, onViewChange }) {
  const { t } = useTranslation();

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
      title={t(`tickets.all.emptyTitles.${view}`)}
      message={t(`tickets.all.emptyMessages.${view}`)}
    />
  );
}
