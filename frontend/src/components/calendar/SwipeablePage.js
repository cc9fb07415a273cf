import { StyleSheet, useWindowDimensions } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const ACTIVATION_RANGE = [-16, 16];
const SWIPE_DISTANCE = 64;
const FLING_SECONDS = 0.1;

/**
 * Follows a horizontal drag. A swipe moves the page off the screen and calls `onSwipe` with 1 (to the left)
 * or -1 (to the right), after which the parent must mount a new page.
 */
export default function SwipeablePage({ onSwipe, children }) {
  const { width } = useWindowDimensions();
  const translateX = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateX: translateX.get() }] }));

  const panGesture = usePanGesture({
    activeOffsetX: ACTIVATION_RANGE,
    failOffsetY: ACTIVATION_RANGE,
    onUpdate: ({ translationX }) => translateX.set(translationX),
    onDeactivate: ({ translationX, velocityX, canceled }) => {
      const projectedDistance = translationX + velocityX * FLING_SECONDS;
      const isSwipe = !canceled && Math.abs(projectedDistance) >= SWIPE_DISTANCE;
      const direction = isSwipe ? -Math.sign(projectedDistance) : 0;

      translateX.set(withTiming(-direction * width));
      if (isSwipe) scheduleOnRN(onSwipe, direction);
    },
  });

  return (
    <GestureDetector gesture={panGesture} touchAction="pan-y">
      <Animated.View style={[styles.page, dragStyle]}>{children}</Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
});
