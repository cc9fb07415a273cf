import { useDeferredValue, useState } from 'react';
import { StyleSheet, View } from 'react-native';

/** `offset` is 0 for the visible page. Those at -1 and 1 render in the background, so they never delay it. */
export default function StripPage({ periodIndex, offset, style, children }) {
  // Rendering the deferred value itself would revert a page to an older period when quick taps hide it.
  const [renderedPage, setRenderedPage] = useState({ periodIndex, children: null });
  const isBackgroundRender = useDeferredValue(children, null) === children;
  const isVisible = offset === 0;
  // A reused page holds its previous period until it renders, so it stays beyond the reach of a swipe.
  const isOutdated = renderedPage.periodIndex !== periodIndex;
  const transform = [{ translateX: `${offset * (isOutdated ? 200 : 100)}%` }];

  if ((isVisible || isBackgroundRender) && renderedPage.children !== children) {
    setRenderedPage({ periodIndex, children });
  }

  return (
    <View aria-hidden={!isVisible} style={[!isVisible && StyleSheet.absoluteFill, style, { transform }]}>
      {renderedPage.children}
    </View>
  );
}
