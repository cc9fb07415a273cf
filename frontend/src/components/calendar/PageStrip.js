import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import StripPage from './StripPage';

/**
 * Shows `renderPage(dayKey)` for the current period of `pager`. The adjacent periods stay mounted beside it,
 * so that a swipe reveals them and a change of period only moves the pages.
 * With `isFullHeight` the strip fills its parent; otherwise it is as high as the current page.
 */
export default function PageStrip({ pager, renderPage, isFullHeight = false, style }) {
  const heightStyle = isFullHeight && styles.fullHeight;

  return (
    <View style={[styles.viewport, heightStyle, style]}>
      <Animated.View style={[heightStyle, pager.swipeStyle]}>
        {pager.pages.map(({ key, dayKey, ...page }) => (
          <StripPage key={key} {...page} style={isFullHeight && StyleSheet.absoluteFill}>
            {renderPage(dayKey)}
          </StripPage>
        ))}
        {/* These take the touches on a page that slides out. */}
        <View collapsable={false} style={[styles.overlay, styles.previousOverlay]} />
        <View collapsable={false} style={[styles.overlay, styles.nextOverlay]} />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: { overflow: 'hidden' },
  fullHeight: { flex: 1 },
  overlay: { position: 'absolute', top: 0, bottom: 0, width: '100%' },
  previousOverlay: { right: '100%' },
  nextOverlay: { left: '100%' },
});
