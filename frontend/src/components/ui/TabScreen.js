import { StyleSheet, View } from 'react-native';
import { theme } from '../../constants/theme';
import AppText from './AppText';
import Screen from './Screen';

/** The root screen of a bottom tab. The tab bar applies the bottom inset. */
export default function TabScreen({ title, actions, children }) {
  return (
    <Screen hasBottomInset={false}>
      <View style={styles.header}>
        <AppText role="heading" variant="display" numberOfLines={1} adjustsFontSizeToFit style={styles.title}>
          {title}
        </AppText>
        {actions}
      </View>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.spacing.sm,
    paddingHorizontal: theme.spacing.lg,
  },
  title: { flex: 1 },
});
