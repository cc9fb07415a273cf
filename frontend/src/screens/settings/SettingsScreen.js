import { canManagePanel } from '@kwitek/common';
import Constants from 'expo-constants';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import LanguageRow from '../../components/settings/LanguageRow';
import PanelAdminRows from '../../components/settings/PanelAdminRows';
import SignOutRow from '../../components/settings/SignOutRow';
import UnreadChip from '../../components/settings/UnreadChip';
import UnsentRow from '../../components/settings/UnsentRow';
import AppText from '../../components/ui/AppText';
import Avatar from '../../components/ui/Avatar';
import ListGroup from '../../components/ui/ListGroup';
import ListRow from '../../components/ui/ListRow';
import TabScreen from '../../components/ui/TabScreen';
import { theme } from '../../constants/theme';
import { useIsNotificationPermissionDenied } from '../../hooks/notifications/useIsNotificationPermissionDenied';
import { useDeviceCalendarLabel } from '../../hooks/sync/useDeviceCalendarLabel';
import { useAccount } from '../../hooks/useAccount';
import { useSupport } from '../../hooks/useSupport';
import { countUnreadInOtherPanels } from '../../utils/panels';

export default function SettingsScreen({ navigation }) {
  const { t } = useTranslation();
  const { user, panel, membership, panels } = useAccount();
  const calendarLabel = useDeviceCalendarLabel();
  const isPermissionDenied = useIsNotificationPermissionDenied();
  const { contactSupport, openPrivacyPolicy } = useSupport();

  return (
    <TabScreen title={t('common.tabs.settings')}>
      <ScrollView contentContainerStyle={styles.content}>
        <ListGroup>
          <ListRow
            aria-label={`${t('settings.profile.title')}, ${user.name}`}
            leading={<Avatar person={user} size={44} />}
            label={user.name}
            description={user.email}
            labelLineCount={1}
            descriptionLineCount={1}
            onPress={() => navigation.navigate('Profile')}
          />
        </ListGroup>
        <ListGroup>
          <LanguageRow />
          <ListRow
            icon="notifications-outline"
            label={t('common.tabs.notifications')}
            value={isPermissionDenied ? t('settings.notifications.off') : undefined}
            onPress={() => navigation.navigate('NotificationSettings')}
          />
          <ListRow
            icon="phone-portrait-outline"
            label={t('sync.title')}
            value={calendarLabel}
            onPress={() => navigation.navigate('DeviceCalendar')}
          />
          <UnsentRow />
        </ListGroup>
        <ListGroup title={panel.name}>
          {canManagePanel(membership) ? (
            <PanelAdminRows panel={panel} />
          ) : (
            <ListRow
              icon="person-outline"
              label={t('settings.role')}
              value={t(`members.roles.${membership.role}`)}
            />
          )}
          <ListRow
            icon="swap-horizontal-outline"
            label={t('settings.panels.title')}
            trailing={<UnreadChip unreadCount={countUnreadInOtherPanels({ panel, panels })} />}
            onPress={() => navigation.navigate('Panels')}
          />
        </ListGroup>
        <ListGroup>
          <ListRow icon="help-buoy-outline" label={t('settings.support.contact')} onPress={contactSupport} />
          <ListRow
            icon="shield-checkmark-outline"
            label={t('settings.support.privacyPolicy')}
            onPress={openPrivacyPolicy}
          />
        </ListGroup>
        <ListGroup>
          <SignOutRow />
        </ListGroup>
        <AppText variant="caption" color="textMuted" style={styles.version}>
          {t('settings.version', { version: Constants.expoConfig.version })}
        </AppText>
      </ScrollView>
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  content: { gap: theme.spacing.lg, padding: theme.spacing.lg, paddingTop: theme.spacing.xs },
  version: { textAlign: 'center' },
});
