import { useTranslation } from 'react-i18next';
import { useConnectivity } from '../../hooks/useConnectivity';
import Banner from './Banner';

export default function OfflineBanner() {
  const { t } = useTranslation();
  const connectivity = useConnectivity();

  if (connectivity === 'online') return null;
  return <Banner icon="cloud-offline-outline" text={t(`common.connectivity.${connectivity}`)} />;
}
