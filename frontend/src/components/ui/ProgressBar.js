import { clamp } from 'es-toolkit';
import { StyleSheet, View } from 'react-native';
import { theme } from '../../constants/theme';

/** `progress` is a fraction from 0 to 1. */
export default function ProgressBar({ progress, label, color = 'accent', style }) {
  const percentage = Math.round(clamp(progress, 0, 1) * 100);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={[styles.track, style]}
    >
      <View style={[styles.fill, { width: `${percentage}%`, backgroundColor: theme.colors[color] }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 4, borderRadius: theme.radii.pill, backgroundColor: theme.colors.border },
  fill: { height: '100%', borderRadius: theme.radii.pill },
});
