import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { theme } from '../../constants/theme';
import { useHasUnread } from '../../hooks/notifications/useHasUnread';
import AppText from '../ui/AppText';
import Touchable from '../ui/Touchable';
import UnreadDot from '../ui/UnreadDot';

const NOTIFICATION_TARGETS_BY_TAB = { tickets: 'ticket', goals: 'goals', releases: 'releases', chat: 'chat' };

export default function ProjectTab({ projectId, tab, isSelected, onPress }) {
  const { t } = useTranslation();
  const hasUnread = useHasUnread({ projectId, target: NOTIFICATION_TARGETS_BY_TAB[tab] });
  const hasDot = hasUnread && !isSelected;
  const label = t(`projects.tabs.${tab}`);

  return (
    <Touchable
      role="tab"
      aria-label={hasDot ? `${label}, ${t('common.unread')}` : label}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.tab}
    >
      <View>
        <AppText
          variant="label"
          color={isSelected ? 'text' : 'textMuted'}
          numberOfLines={1}
          maxFontSizeMultiplier={theme.compactFontScale}
        >
          {label}
        </AppText>
        {hasDot && <UnreadDot style={styles.dot} />}
      </View>
      {isSelected && <View style={styles.indicator} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tab: { flexGrow: 1, minHeight: theme.sizes.touchTarget, alignItems: 'center', justifyContent: 'center' },
  // Outside the layout, so that the tabs do not shift when it appears.
  dot: { position: 'absolute', top: 0, right: -11 },
  indicator: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: -1,
    height: 2,
    backgroundColor: theme.colors.accent,
  },
});
