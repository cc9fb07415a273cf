import { StyleSheet, View } from 'react-native';
import { getTint, theme } from '../../constants/theme';
import AppText from './AppText';
import Icon from './Icon';

export default function Chip({ label, icon, color = 'textMuted', isPlain = false, style }) {
  return (
    <View style={[styles.chip, !isPlain && [styles.tinted, { backgroundColor: getTint(color) }], style]}>
      {icon && <Icon name={icon} size={13} color={color} />}
      <AppText
        variant={isPlain ? 'caption' : 'captionStrong'}
        color={color}
        numberOfLines={1}
        style={styles.label}
      >
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: { flexDirection: 'row', alignItems: 'center', gap: theme.spacing.xs, maxWidth: '100%' },
  tinted: {
    paddingHorizontal: theme.spacing.sm,
    paddingVertical: theme.spacing.xs,
    borderRadius: theme.radii.pill,
  },
  label: { flexShrink: 1 },
});
