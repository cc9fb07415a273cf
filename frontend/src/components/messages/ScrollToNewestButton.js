import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { theme } from '../../constants/theme';
import IconButton from '../ui/IconButton';

/** The distance from a thread's newest message, in points, from which a list shows this button. */
export const SCROLL_BUTTON_THRESHOLD = 400;

export default function ScrollToNewestButton({ onPress }) {
  const { t } = useTranslation();

  return (
    <IconButton
      icon="chevron-down"
      label={t('messages.scrollToNewest')}
      variant="filled"
      onPress={onPress}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: theme.spacing.md,
    bottom: theme.spacing.md,
    borderWidth: 1,
    borderColor: theme.colors.border,
    boxShadow: theme.shadow,
  },
});
