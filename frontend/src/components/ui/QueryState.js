import { useTranslation } from 'react-i18next';
import { useConnectivity } from '../../hooks/useConnectivity';
import { getErrorText } from '../../utils/toast';
import EmptyState from './EmptyState';
import NotFoundState from './NotFoundState';
import Spinner from './Spinner';

/**
 * Renders `children(data)` when the RTK Query result `query` has data for its current argument, and its
 * loading or error state otherwise. Cached data takes precedence over every error but a 404.
 */
export default function QueryState({ query, notFoundTitle, children }) {
  const { t } = useTranslation();
  const connectivity = useConnectivity();
  const { currentData, error, isFetching, refetch } = query;

  if (error?.status === 404) return <NotFoundState title={notFoundTitle} />;
  if (currentData !== undefined) return children(currentData);
  if (!error || isFetching) return <Spinner />;

  const retryProps = { actionLabel: t('common.retry'), actionVariant: 'secondary', onAction: refetch };
  if (connectivity === 'offline') {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        color="warning"
        title={t('common.notCached.title')}
        message={t('common.notCached.message')}
        {...retryProps}
      />
    );
  }
  return (
    <EmptyState
      icon="alert-circle-outline"
      color="danger"
      title={t('common.loadFailed')}
      message={getErrorText(error)}
      {...retryProps}
    />
  );
}
