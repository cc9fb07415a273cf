import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

/** Keeps `composer` directly above the keyboard, and gives `children` the remaining height. */
export default function ThreadLayout({ composer, children }) {
  return (
    <KeyboardAvoidingView behavior="padding" automaticOffset style={styles.layout}>
      <View style={styles.content}>{children}</View>
      {composer}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  // A composer that is taller than the space above the keyboard is clipped at its top, so Send stays visible.
  layout: { flex: 1, justifyContent: 'flex-end', overflow: 'hidden' },
  content: { flex: 1, overflow: 'hidden' },
});
