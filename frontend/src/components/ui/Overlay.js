import { Portal } from '@gorhom/portal';
import { useNavigation } from '@react-navigation/native';
import { use, useEffect, useEffectEvent, useId } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Pressable, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { theme } from '../../constants/theme';
import { interceptBackPress } from '../../utils/backPress';
import { OverlayContext } from './OverlayProvider';

/**
 * The base of sheets and dialogs. It uses a portal instead of a native Modal, because iOS cannot present
 * a picker, a share sheet or another Modal during a Modal's dismissal, and a Modal would cover toasts.
 */
export default function Overlay({ onClose, style, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const overlayId = useId();
  const registerOverlay = use(OverlayContext);
  const closeOverlay = useEffectEvent(() => onClose());

  useEffect(() => {
    Keyboard.dismiss();
    return registerOverlay();
  }, [registerOverlay]);

  // A tap on a system notification can open another screen beneath the overlay.
  useEffect(() => navigation.addListener('blur', () => closeOverlay()), [navigation]);

  useEffect(() => interceptBackPress(() => closeOverlay()), []);

  return (
    <Portal>
      <View key={overlayId} collapsable={false} onAccessibilityEscape={onClose} style={styles.overlay}>
        <Animated.View
          entering={FadeIn.duration(180)}
          exiting={FadeOut.duration(180)}
          style={styles.backdrop}
        >
          <Pressable
            role="button"
            aria-label={t('common.close')}
            onPress={onClose}
            style={styles.backdropButton}
          />
        </Animated.View>
        <KeyboardAvoidingView
          behavior="padding"
          pointerEvents="box-none"
          style={[styles.content, { paddingTop: insets.top }, style]}
        >
          {children}
        </KeyboardAvoidingView>
      </View>
    </Portal>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', inset: 0, overflow: 'hidden' },
  backdrop: { position: 'absolute', inset: 0, backgroundColor: theme.colors.backdrop },
  backdropButton: { flex: 1 },
  content: { flex: 1 },
});
