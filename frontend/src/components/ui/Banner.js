import { StyleSheet, View } from 'react-native';
import { getTint, theme } from '../../constants/theme';
import AppText from './AppText';
import Icon from './Icon';

export default function Banner({ icon, text, color = 'warning', style, children }) {
  return (
    <View aria-live="polite" style={[styles.banner, { backgroundColor: getTint(color) }, style]}>
      <Icon name={icon} size={16} color={color} />
      <AppText variant="secondary" color={color} style={[styles.text, children && styles.textWithAction]}>
        {text}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: theme.spacing.sm,
    paddingHorizontal: theme.spacing.lg,
  },
  text: { flexShrink: 1, paddingVertical: 6 },
  textWithAction: { flexGrow: 1 },
});
