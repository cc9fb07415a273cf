import { useTranslation } from 'react-i18next';
import { useServices } from '../../hooks/useServices';
import ListGroup from '../ui/ListGroup';
import ListRow from '../ui/ListRow';

export default function NotificationPermissionWarning() {
  const { t } = useTranslation();
  const { systemActions } = useServices();

  return (
    <ListGroup>
      <ListRow
        icon="notifications-off-outline"
        color="warning"
        label={t('settings.notifications.deniedTitle')}
        description={t('settings.notifications.deniedMessage')}
      />
      <ListRow
        icon="settings-outline"
        label={t('common.openSettings')}
        onPress={() => systemActions.openSettings()}
      />
    </ListGroup>
  );
}
