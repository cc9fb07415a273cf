import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { theme } from '../../constants/theme';
import AppText from '../ui/AppText';
import Touchable from '../ui/Touchable';

export default function ProjectTabBar({ tabs, selectedTab, onSelect }) {
  const { t } = useTranslation();

  return (
    <View role="tablist" style={styles.bar}>
      {tabs.map((tab) => (
        <Touchable
          key={tab}
          role="tab"
          aria-selected={tab === selectedTab}
          onPress={() => onSelect(tab)}
          style={styles.tab}
        >
          <AppText
            variant="label"
            color={tab === selectedTab ? 'text' : 'textMuted'}
            numberOfLines={1}
            maxFontSizeMultiplier={theme.compactFontScale}
          >
            {t(`projects.tabs.${tab}`)}
          </AppText>
          {tab === selectedTab && <View style={styles.indicator} />}
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderBottomWidth: 1, borderBottomColor: theme.colors.border },
  tab: { flexGrow: 1, minHeight: theme.sizes.touchTarget, alignItems: 'center', justifyContent: 'center' },
  indicator: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: -1,
    height: 2,
    backgroundColor: theme.colors.accent,
  },
});
