import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

/** A drag becomes a swipe after this distance sideways, and a scroll after it vertically. */
const ACTIVATION_DISTANCE = 16;
const SWIPE_DISTANCE = 48;

/** 1 for the next period, -1 for the previous one. */
export type SwipeDirection = 1 | -1;

interface Props {
  onSwipe(direction: SwipeDirection): void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A row that follows a horizontal drag. After a swipe, its new content slides in. */
export function SwipeArea({ onSwipe, style, children }: Props) {
  const offset = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  const pan = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onUpdate(({ translationX }) => offset.set(translationX))
    .onEnd(({ translationX }, isCompleted) => {
      if (isCompleted && Math.abs(translationX) >= SWIPE_DISTANCE) {
        onSwipe(translationX < 0 ? 1 : -1);
        offset.set(-translationX);
      }
      offset.set(withTiming(0));
    });
  return (
    <GestureDetector gesture={pan}>
      <View collapsable={false} style={[styles.viewport, style]}>
        <Animated.View style={[styles.row, dragStyle]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { overflow: 'hidden' },
  row: { flexDirection: 'row' },
});
