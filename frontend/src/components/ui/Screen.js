import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { theme } from '../../constants/theme';
import OfflineBanner from './OfflineBanner';
import RefetchErrorBanner from './RefetchErrorBanner';

/**
 * With `isKeyboardAvoiding`, `children` end above the keyboard. KeyboardAvoidingView treats its offset in its
 * parent as its offset in the window, so it must be a direct child of the full-screen view.
 */
export default function Screen({ header, hasBottomInset = true, isKeyboardAvoiding = false, children }) {
  const insets = useSafeAreaInsets();
  const safeAreaPadding = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: hasBottomInset ? insets.bottom : 0,
  };

  return (
    <View style={[styles.screen, safeAreaPadding]}>
      <OfflineBanner />
      <RefetchErrorBanner />
      {header}
      {isKeyboardAvoiding ? (
        <KeyboardAvoidingView behavior="padding" style={styles.content}>
          {children}
        </KeyboardAvoidingView>
      ) : (
        <View style={styles.content}>{children}</View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: theme.colors.background },
  content: { flex: 1 },
});
