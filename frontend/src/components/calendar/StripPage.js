import { useDeferredValue } from 'react';
import { StyleSheet, View } from 'react-native';

/** `offset` is 0 for the visible page. Those at -1 and 1 render in the background, so they never delay it. */
export default function StripPage({ offset, children }) {
  const deferredChildren = useDeferredValue(children, null);
  const isVisible = offset === 0;
  const transform = [{ translateX: `${100 * offset}%` }];

  return (
    <View
      aria-hidden={!isVisible}
      style={[isVisible ? styles.visible : StyleSheet.absoluteFill, { transform }]}
    >
      {isVisible ? children : deferredChildren}
    </View>
  );
}

const styles = StyleSheet.create({
  visible: { flexGrow: 1, flexShrink: 1 },
});
