import { StyleSheet, View } from 'react-native';
import { theme } from '../../constants/theme';

/** Decorative. The control around it says "unread" in its label. */
export default function UnreadDot({ style }) {
  return <View style={[styles.dot, style]} />;
}

const styles = StyleSheet.create({
  dot: { width: 8, height: 8, borderRadius: theme.radii.pill, backgroundColor: theme.colors.accent },
});
