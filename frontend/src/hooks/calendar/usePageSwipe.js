import { useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { Easing, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const ACTIVATION_DISTANCE = 16;
const SHIFT_DISTANCE = 64;
const FLING_SECONDS = 0.1;
const SNAP_TIMING = { easing: Easing.out(Easing.cubic) };

/**
 * Returns a horizontal `swipeGesture`, and the `swipeStyle` of an Animated.View that follows it.
 * Calls `onShift(1)` after a swipe to the left and `onShift(-1)` after one to the right.
 */
export function usePageSwipe(pageWidth, onShift) {
  // `translateX` rests at `-swipedDistance`, which `left` cancels. Resetting it after a swipe would flicker,
  // because the UI thread applies the reset in another frame than React's commit of the shifted pages.
  const [swipedDistance, setSwipedDistance] = useState(0);
  const translateX = useSharedValue(0);
  const translateStyle = useAnimatedStyle(() => ({ transform: [{ translateX: translateX.get() }] }));

  function shiftPage(direction) {
    setSwipedDistance(swipedDistance + direction * pageWidth);
    onShift(direction);
  }

  // These callbacks are worklets, so a page that renders in the background does not stall the drag.
  const swipeGesture = Gesture.Pan()
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onUpdate(({ translationX }) => translateX.set(translationX - swipedDistance))
    .onEnd(({ translationX, velocityX }, isCompleted) => {
      const projectedDistance = translationX + velocityX * FLING_SECONDS;
      const isShift = isCompleted && Math.abs(projectedDistance) >= SHIFT_DISTANCE;
      const direction = isShift ? -Math.sign(projectedDistance) : 0;

      translateX.set(withTiming(-swipedDistance - direction * pageWidth, SNAP_TIMING));
      if (isShift) scheduleOnRN(shiftPage, direction);
    });

  return { swipeGesture, swipeStyle: [{ left: swipedDistance }, translateStyle] };
}
