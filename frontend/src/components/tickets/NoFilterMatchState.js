import { useTranslation } from 'react-i18next';
import EmptyState from '../ui/EmptyState';

export default function NoFilterMatchState({ onClear }) {
  const { t } = useTranslation();

  return (
    <EmptyState
      icon="funnel-outline"
      color="textMuted"
      title={t('tickets.list.noMatchTitle')}
      message={t('tickets.list.noMatchMessage')}
      actionLabel={t('tickets.filters.clear')}
      actionVariant="secondary"
      onAction={onClear}
    />
  );
}
