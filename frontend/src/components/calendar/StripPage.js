import { useDeferredValue, useState } from 'react';
import { StyleSheet, View } from 'react-native';

/** `offset` is 0 for the visible page. Those at -1 and 1 render in the background, so they never delay it. */
export default function StripPage({ offset, children }) {
  // The deferred value alone would take a page that has just left back to an older period.
  const [renderedChildren, setRenderedChildren] = useState(null);
  const isBackgroundRender = useDeferredValue(children, null) === children;
  const isVisible = offset === 0;
  const transform = [{ translateX: `${100 * offset}%` }];

  if ((isVisible || isBackgroundRender) && renderedChildren !== children) setRenderedChildren(children);

  return (
    <View
      aria-hidden={!isVisible}
      style={[isVisible ? styles.visible : StyleSheet.absoluteFill, { transform }]}
    >
      {renderedChildren}
    </View>
  );
}

const styles = StyleSheet.create({
  visible: { flexGrow: 1, flexShrink: 1 },
});
