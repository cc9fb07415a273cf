import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { theme } from '../../constants/theme';
import AppText from './AppText';
import ConfirmDialogForm from './ConfirmDialogForm';
import IconCircle from './IconCircle';
import Overlay from './Overlay';

// A shorter window needs the icon's space for the texts and the name input.
const MIN_WINDOW_HEIGHT_FOR_ICON = 660;

export default function ConfirmDialog({
  isVisible = true,
  icon = 'trash-outline',
  title,
  message,
  isDestructive = true,
  onClose,
  children,
  ...formProps
}) {
  const insets = useSafeAreaInsets();
  const hasIcon = useWindowDimensions().height >= MIN_WINDOW_HEIGHT_FOR_ICON;

  if (!isVisible) return null;

  return (
    <Overlay onClose={onClose} style={styles.overlay}>
      <Animated.View
        role="dialog"
        aria-label={title}
        entering={FadeIn.duration(180)}
        exiting={FadeOut.duration(120)}
        style={[styles.dialog, { marginBottom: Math.max(insets.bottom, theme.spacing.lg) }]}
      >
        <ConfirmDialogForm isDestructive={isDestructive} onClose={onClose} {...formProps}>
          <View style={styles.summary}>
            {hasIcon && (
              <IconCircle icon={icon} color={isDestructive ? 'danger' : 'accent'} style={styles.iconCircle} />
            )}
            <AppText role="heading" variant="title" style={styles.text}>
              {title}
            </AppText>
            {Boolean(message) && (
              <AppText variant="secondary" color="textMuted" style={styles.text}>
                {message}
              </AppText>
            )}
          </View>
          {children}
        </ConfirmDialogForm>
      </Animated.View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  overlay: { justifyContent: 'center', paddingHorizontal: theme.spacing.lg },
  dialog: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 342,
    alignSelf: 'center',
    marginTop: theme.spacing.lg,
    borderRadius: theme.radii.lg,
    backgroundColor: theme.colors.surface,
  },
  summary: { gap: theme.spacing.sm },
  iconCircle: { alignSelf: 'center', marginBottom: theme.spacing.sm },
  text: { textAlign: 'center' },
});
