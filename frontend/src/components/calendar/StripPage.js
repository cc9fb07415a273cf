import { useDeferredValue, useState } from 'react';
import { StyleSheet, View } from 'react-native';

/** `offset` is 0 for the visible page. Those at -1 and 1 render in the background, so they never delay it. */
export default function StripPage({ periodIndex, offset, style, children }) {
  // Rendering the deferred value itself would revert a page to an older period when quick taps hide it.
  const [renderedPage, setRenderedPage] = useState({ periodIndex, children: null });
  const isBackgroundRender = useDeferredValue(children, null) === children;
  const isVisible = offset === 0;
  const transform = [{ translateX: `${100 * offset}%` }];
  // A reused page holds its previous period until the background render, and a quick swipe must not show it.
  const opacity = renderedPage.periodIndex === periodIndex ? 1 : 0;

  if ((isVisible || isBackgroundRender) && renderedPage.children !== children) {
    setRenderedPage({ periodIndex, children });
  }

  return (
    <View aria-hidden={!isVisible} style={[!isVisible && styles.adjacent, style, { transform, opacity }]}>
      {renderedPage.children}
    </View>
  );
}

const styles = StyleSheet.create({
  adjacent: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0, pointerEvents: 'none' },
});
