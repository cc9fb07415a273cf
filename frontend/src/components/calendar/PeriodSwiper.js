import { useWindowDimensions } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

const ACTIVATION_DISTANCE = 16;
const SHIFT_DISTANCE = 64;
const FLING_SECONDS = 0.1;
const DRAG_RATIO = 0.5;

/** Calls `onShift(1)` after a swipe to the left and `onShift(-1)` after one to the right. */
export default function PeriodSwiper({ onShift, style, children }) {
  const { width } = useWindowDimensions();
  const dragOffset = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({
    opacity: 1 - Math.abs(dragOffset.get()) / width,
    transform: [{ translateX: dragOffset.get() * DRAG_RATIO }],
  }));

  function handleDragEnd({ translationX, velocityX }, isCompleted) {
    const projectedDistance = translationX + velocityX * FLING_SECONDS;
    if (!isCompleted || Math.abs(projectedDistance) < SHIFT_DISTANCE) {
      dragOffset.set(withTiming(0));
      return;
    }

    const direction = -Math.sign(projectedDistance);
    onShift(direction);
    // The new period enters from the side opposite to the drag.
    dragOffset.set(withSequence(withTiming(direction * width, { duration: 0 }), withTiming(0)));
  }

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onUpdate(({ translationX }) => dragOffset.set(translationX))
    .onEnd(handleDragEnd);

  return (
    <GestureDetector gesture={dragGesture} touchAction="pan-y">
      <Animated.View style={[style, dragStyle]}>{children}</Animated.View>
    </GestureDetector>
  );
}
