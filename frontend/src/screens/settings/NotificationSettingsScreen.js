import { isStaff } from '@kwitek/common';
import { useTranslation } from 'react-i18next';
import {
  useGetNotificationSettingsQuery,
  useUpdateNotificationSettingsMutation,
} from '../../api/account.api';
import NotificationPermissionWarning from '../../components/settings/NotificationPermissionWarning';
import UnconfirmedEmailBanner from '../../components/settings/UnconfirmedEmailBanner';
import FormScreen from '../../components/ui/FormScreen';
import ListGroup from '../../components/ui/ListGroup';
import QueryState from '../../components/ui/QueryState';
import ScreenHeader from '../../components/ui/ScreenHeader';
import SwitchRow from '../../components/ui/SwitchRow';
import { useIsNotificationPermissionDenied } from '../../hooks/notifications/useIsNotificationPermissionDenied';
import { useAccount } from '../../hooks/useAccount';
import { runAction } from '../../utils/runAction';

export default function NotificationSettingsScreen() {
  const { t } = useTranslation();
  const { panels, user } = useAccount();
  const query = useGetNotificationSettingsQuery();
  const [updateSettings] = useUpdateNotificationSettingsMutation();
  const isPermissionDenied = useIsNotificationPermissionDenied();
  // The settings apply to all of the user's panels. Only a team gets assignments, and only clients releases.
  const receivesAssignments = panels.some((panel) => isStaff(panel) && panel.hasTeam !== false);
  const receivesReleases = !panels.every(isStaff);
  const emailHintKey = user.isEmailVerified === false ? 'unconfirmedHint' : 'emailHint';

  function saveSetting(name, isEnabled) {
    runAction(() => updateSettings({ [name]: isEnabled }).unwrap(), { isOptimistic: true });
  }

  function renderSwitch(name, icon) {
    return (
      <SwitchRow
        icon={icon}
        label={t(`settings.notifications.labels.${name}`)}
        isChecked={query.data[name]}
        onChange={(isEnabled) => saveSetting(name, isEnabled)}
      />
    );
  }

  function renderSettings() {
    return (
      <>
        <ListGroup title={t('settings.notifications.sections.tickets')}>
          {renderSwitch('ticketNew', 'ticket-outline')}
          {renderSwitch('comments', 'chatbubble-outline')}
          {receivesAssignments && renderSwitch('assigned', 'person-outline')}
          {renderSwitch('statusChanges', 'checkmark-circle-outline')}
        </ListGroup>
        <ListGroup
          title={t('settings.notifications.sections.projects')}
          hint={t('settings.notifications.mutingHint')}
        >
          {renderSwitch('chat', 'chatbubbles-outline')}
          {renderSwitch('deadlines', 'flag-outline')}
          {renderSwitch('meetings', 'calendar-outline')}
          {receivesReleases && renderSwitch('releases', 'cube-outline')}
        </ListGroup>
        <ListGroup
          title={t('settings.notifications.sections.email')}
          hint={t(`settings.notifications.${emailHintKey}`)}
        >
          {renderSwitch('emailDigest', 'mail-outline')}
        </ListGroup>
        <UnconfirmedEmailBanner />
      </>
    );
  }

  return (
    <FormScreen header={<ScreenHeader title={t('common.tabs.notifications')} />}>
      {isPermissionDenied && <NotificationPermissionWarning />}
      <QueryState query={query}>{renderSettings}</QueryState>
    </FormScreen>
  );
}
