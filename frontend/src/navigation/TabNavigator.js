import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useListUnreadTargetsQuery } from '../api/notification.api';
import ExactAlarmPrompt from '../components/notifications/ExactAlarmPrompt';
import Icon from '../components/ui/Icon';
import { theme } from '../constants/theme';
import { useUnreadCount } from '../hooks/notifications/useUnreadCount';
import CalendarScreen from '../screens/calendar/CalendarScreen';
import NotificationsScreen from '../screens/notifications/NotificationsScreen';
import ProjectsScreen from '../screens/projects/ProjectsScreen';
import SettingsScreen from '../screens/settings/SettingsScreen';

const Tab = createBottomTabNavigator();
const TAB_BAR_HEIGHT = 56;
const MAX_BADGE_COUNT = 99;

function createTabOptions(title, icon) {
  return {
    title,
    // The default label on iOS appends an untranslated "tab, 1 of 4".
    tabBarAccessibilityLabel: title,
    tabBarIcon: ({ focused }) => (
      <Icon name={focused ? icon : `${icon}-outline`} size={24} color={focused ? 'accent' : 'textMuted'} />
    ),
  };
}

function renderLayout({ children }) {
  return (
    <>
      {children}
      <ExactAlarmPrompt />
    </>
  );
}

export default function TabNavigator() {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const unreadCount = useUnreadCount();
  // `useHasUnread` reads this query on the screens above the tabs too.
  useListUnreadTargetsQuery(undefined, { isShown: true, selectFromResult: () => ({}) });
  const badgeOptions = unreadCount > 0 && {
    tabBarBadge: unreadCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : unreadCount,
    tabBarAccessibilityLabel: t('common.tabs.unreadNotifications', { unreadCount }),
  };

  return (
    <Tab.Navigator
      layout={renderLayout}
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: theme.colors.textMuted,
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: styles.label,
        tabBarBadgeStyle: styles.badge,
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
      }}
    >
      <Tab.Screen
        name="Projects"
        component={ProjectsScreen}
        options={createTabOptions(t('common.tabs.projects'), 'albums')}
      />
      <Tab.Screen
        name="Calendar"
        component={CalendarScreen}
        options={createTabOptions(t('common.tabs.calendar'), 'calendar')}
      />
      <Tab.Screen
        name="Notifications"
        component={NotificationsScreen}
        options={{ ...createTabOptions(t('common.tabs.notifications'), 'notifications'), ...badgeOptions }}
      />
      <Tab.Screen
        name="Settings"
        component={SettingsScreen}
        options={createTabOptions(t('common.tabs.settings'), 'settings')}
      />
    </Tab.Navigator>
  );
}

const styles = StyleSheet.create({
  // The negative margin cancels the item's padding, so that the longest label fits at 320 points.
  label: {
    fontFamily: 'System',
    fontWeight: '500',
    fontSize: 11,
    lineHeight: 14,
    marginHorizontal: -5,
    maxWidth: 96,
  },
  // A badge is at most as wide as its icon, so `99+` needs the reduced padding.
  badge: {
    end: -10,
    paddingHorizontal: 3,
    fontFamily: 'System',
    fontSize: 11,
    fontWeight: '700',
    color: theme.colors.onAccent,
  },
});
