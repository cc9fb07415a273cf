import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { retryFailedRefetches, selectFailedRefetches } from '../../api/failedRefetches';
import { useConnectivity } from '../../hooks/useConnectivity';
import Banner from './Banner';
import Button from './Button';

/** Says that the shown data may be stale, unless OfflineBanner already gives the reason. */
export default function RefetchErrorBanner() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const isOnline = useConnectivity() === 'online';
  const hasFailedRefetch = useSelector((state) => selectFailedRefetches(state).length > 0);

  if (!isOnline || !hasFailedRefetch) return null;

  return (
    <Banner icon="alert-circle-outline" text={t('network.refetch.failed')}>
      <Button
        label={t('network.refetch.retry')}
        variant="link"
        isCompact
        onPress={() => dispatch(retryFailedRefetches())}
      />
    </Banner>
  );
}
