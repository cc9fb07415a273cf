import { StyleSheet, View } from 'react-native';
import { theme } from '../../constants/theme';
import Touchable from './Touchable';

/** An outlined surface. With `onPress` it is a Touchable. */
export default function Card({ style, ...containerProps }) {
  const Container = containerProps.onPress ? Touchable : View;
  return <Container style={[styles.card, style]} {...containerProps} />;
}

const styles = StyleSheet.create({
  card: {
    gap: theme.spacing.sm,
    padding: theme.spacing.md,
    borderWidth: 1,
    borderColor: theme.colors.border,
    borderRadius: theme.radii.md,
    backgroundColor: theme.colors.surface,
  },
});
