import { useTranslation } from 'react-i18next';
import EmptyState from './EmptyState';
import Screen from './Screen';

export default function RenderErrorScreen({ onRetry }) {
  const { t } = useTranslation();

  return (
    <Screen>
      <EmptyState
        icon="warning-outline"
        color="danger"
        title={t('common.renderError.title')}
        message={t('common.renderError.message')}
        actionLabel={t('common.retry')}
        onAction={onRetry}
      />
    </Screen>
  );
}
