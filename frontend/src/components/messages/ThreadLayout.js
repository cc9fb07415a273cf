import { StyleSheet, View } from 'react-native';

/** Gives `children` the height above `composer`. The enclosing Screen needs `isKeyboardAvoiding`. */
export default function ThreadLayout({ composer, children }) {
  return (
    <View style={styles.layout}>
      <View style={styles.content}>{children}</View>
      {composer}
    </View>
  );
}

const styles = StyleSheet.create({
  // A composer that is taller than the space above the keyboard is clipped at its top, so Send stays visible.
  layout: { flex: 1, justifyContent: 'flex-end', overflow: 'hidden' },
  content: { flex: 1, overflow: 'hidden' },
});
