import { StyleSheet } from 'react-native';
import { theme } from '../../constants/theme';
import Button from './Button';

/** The list beneath needs a bottom padding of `theme.sizes.floatingButtonInset`. */
export default function FloatingButton({ label, icon = 'add', onPress }) {
  return <Button label={label} icon={icon} onPress={onPress} style={styles.button} />;
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: theme.spacing.lg,
    bottom: theme.spacing.lg,
    paddingLeft: theme.spacing.lg,
    boxShadow: theme.shadow,
  },
});
