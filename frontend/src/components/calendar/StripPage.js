import { useDeferredValue, useState } from 'react';
import { StyleSheet, View } from 'react-native';

/** `offset` is 0 for the visible page. Those at -1 and 1 render in the background, so they never delay it. */
export default function StripPage({ offset, style, children }) {
  // Rendering the deferred value itself would revert a page to an older period when quick taps hide it.
  const [renderedChildren, setRenderedChildren] = useState(null);
  const isBackgroundRender = useDeferredValue(children, null) === children;
  const isVisible = offset === 0;
  const transform = [{ translateX: `${100 * offset}%` }];

  if ((isVisible || isBackgroundRender) && renderedChildren !== children) setRenderedChildren(children);

  return (
    <View aria-hidden={!isVisible} style={[!isVisible && StyleSheet.absoluteFill, style, { transform }]}>
      {renderedChildren}
    </View>
  );
}
