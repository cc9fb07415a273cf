import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import StripPage from './StripPage';

/**
 * Shows `renderPage(dayKey)` for the current period of `pager`. The adjacent periods stay mounted beside it,
 * so that a swipe reveals them and a change of period only moves the pages.
 */
export default function PageStrip({ pager, renderPage, style }) {
  return (
    <View style={[styles.viewport, style]}>
      <Animated.View style={[styles.pages, pager.swipeStyle]}>
        {pager.pages.map(({ key, offset, dayKey }) => (
          <StripPage key={key} offset={offset}>
            {renderPage(dayKey)}
          </StripPage>
        ))}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: { overflow: 'hidden' },
  pages: { flexGrow: 1, flexShrink: 1 },
});
