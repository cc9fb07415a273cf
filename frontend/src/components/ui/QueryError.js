import { useTranslation } from 'react-i18next';
import { useConnectivity } from '../../hooks/useConnectivity';
import { getErrorText } from '../../utils/toast';
import AppText from './AppText';
import EmptyState from './EmptyState';
import ListRow from './ListRow';

/** With `isCompact` it is one `RowComponent`, for a section that fails while its screen stays usable. */
export default function QueryError({ error, isCompact = false, RowComponent = ListRow, onRetry }) {
  const { t } = useTranslation();
  const isOffline = useConnectivity() === 'offline';
  const { icon, color, title } = isOffline
    ? { icon: 'cloud-offline-outline', color: 'warning', title: t('common.notCached.title') }
    : { icon: 'alert-circle-outline', color: 'danger', title: t('common.loadFailed') };

  if (isCompact) {
    return (
      <RowComponent
        icon={icon}
        iconColor={color}
        label={title}
        value={<AppText color="accent">{t('common.retry')}</AppText>}
        hasChevron={false}
        onPress={() => onRetry()}
      />
    );
  }

  return (
    <EmptyState
      icon={icon}
      color={color}
      title={title}
      message={isOffline ? t('common.notCached.message') : getErrorText(error)}
      actionLabel={t('common.retry')}
      actionVariant="secondary"
      onAction={onRetry}
    />
  );
}
