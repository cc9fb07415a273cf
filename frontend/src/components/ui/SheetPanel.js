import { useEffect } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, {
  Easing,
  FadeIn,
  SlideOutDown,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { getTint, theme } from '../../constants/theme';
import AppText from './AppText';

const INITIAL_OFFSET = 240;
const SLIDE_TIMING = { duration: 220, easing: Easing.out(Easing.cubic) };
const DISMISS_DISTANCE = 80;
const FLING_SECONDS = 0.1;

/** The visible part of a BottomSheet. Dragging its handle or title downwards closes it. */
export default function SheetPanel({ title, header, footer, contentStyle, onClose, children }) {
  const insets = useSafeAreaInsets();
  const verticalOffset = useSharedValue(INITIAL_OFFSET);
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateY: verticalOffset.get() }] }));

  // SlideInDown would animate to the position measured at mount, which a keyboard or loaded content changes.
  useEffect(() => {
    verticalOffset.set(withTiming(0, SLIDE_TIMING));
  }, [verticalOffset]);

  const dragGesture = usePanGesture({
    testID: 'sheet-drag',
    onUpdate: ({ translationY }) => verticalOffset.set(Math.max(translationY, 0)),
    onDeactivate: ({ translationY, velocityY, canceled }) => {
      const projectedDistance = translationY + velocityY * FLING_SECONDS;
      if (!canceled && projectedDistance > DISMISS_DISTANCE) scheduleOnRN(onClose);
      else verticalOffset.set(withTiming(0, SLIDE_TIMING));
    },
  });

  return (
    <Animated.View
      entering={FadeIn.duration(120)}
      exiting={SlideOutDown.duration(180)}
      style={styles.container}
    >
      <Animated.View
        role="dialog"
        aria-label={title}
        style={[styles.panel, { paddingBottom: insets.bottom + theme.spacing.md }, offsetStyle]}
      >
        <GestureDetector gesture={dragGesture}>
          <View collapsable={false} style={styles.dragArea}>
            <View style={styles.handle} />
            {Boolean(title) && (
              <AppText role="heading" variant="heading" numberOfLines={2}>
                {title}
              </AppText>
            )}
          </View>
        </GestureDetector>
        {header && <View style={styles.fixedSection}>{header}</View>}
        <ScrollView
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, contentStyle]}
        >
          {children}
        </ScrollView>
        {footer && <View style={styles.fixedSection}>{footer}</View>}
      </Animated.View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  container: { flexShrink: 1, marginTop: theme.sizes.touchTarget },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: theme.radii.lg,
    borderTopRightRadius: theme.radii.lg,
    backgroundColor: theme.colors.surface,
  },
  dragArea: { gap: theme.spacing.md, paddingHorizontal: theme.spacing.lg, paddingVertical: theme.spacing.sm },
  handle: {
    width: 36,
    height: 4,
    alignSelf: 'center',
    borderRadius: theme.radii.pill,
    backgroundColor: getTint('textMuted', 0.45),
  },
  fixedSection: {
    gap: theme.spacing.sm,
    paddingHorizontal: theme.spacing.lg,
    paddingVertical: theme.spacing.sm,
  },
  content: { gap: theme.spacing.lg, paddingHorizontal: theme.spacing.lg, paddingVertical: theme.spacing.xs },
});
