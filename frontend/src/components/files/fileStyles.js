import { StyleSheet } from 'react-native';
import { theme } from '../../constants/theme';

export const fileStyles = StyleSheet.create({
  card: {
    paddingLeft: theme.spacing.sm,
    paddingRight: theme.spacing.md,
    borderRadius: theme.radii.md,
    backgroundColor: theme.colors.surface,
  },
});
