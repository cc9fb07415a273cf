import { useEffect, useRef } from 'react';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';
import { theme } from '../../constants/theme';
import AppText from './AppText';
import ConfirmDialogActions from './ConfirmDialogActions';
import IconHalo from './IconHalo';
import Overlay from './Overlay';

export default function ConfirmDialog({
  isVisible = true,
  icon = 'trash-outline',
  title,
  message,
  isDestructive = true,
  onClose,
  children,
  ...actionProps
}) {
  const scrollViewRef = useRef(null);

  // The keyboard shrinks the dialog, whose inputs and buttons are at the end of its content.
  useEffect(() => {
    if (!isVisible) return undefined;
    const subscription = Keyboard.addListener('keyboardDidShow', () => scrollViewRef.current?.scrollToEnd());
    return () => subscription.remove();
  }, [isVisible]);

  if (!isVisible) return null;

  return (
    <Overlay onClose={onClose} style={styles.overlay}>
      <Animated.View
        role="dialog"
        aria-label={title}
        entering={FadeIn.duration(180)}
        exiting={FadeOut.duration(120)}
        style={styles.dialog}
      >
        <ScrollView
          ref={scrollViewRef}
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          <View style={styles.summary}>
            <IconHalo icon={icon} color={isDestructive ? 'danger' : 'accent'} style={styles.halo} />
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
          <ConfirmDialogActions isDestructive={isDestructive} onClose={onClose} {...actionProps} />
        </ScrollView>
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
    marginVertical: theme.spacing.lg,
    borderRadius: theme.radii.lg,
    backgroundColor: theme.colors.surface,
  },
  content: { gap: theme.spacing.lg, padding: theme.spacing.xl },
  summary: { gap: theme.spacing.sm },
  halo: { alignSelf: 'center', marginBottom: theme.spacing.sm },
  text: { textAlign: 'center' },
});
