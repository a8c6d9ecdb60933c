import type { PropsWithChildren } from 'react';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

interface MonthSwiperProps extends PropsWithChildren {
  /** `monthOffset` is 1 for a swipe to the left and -1 for a swipe to the right. */
  onSwipe(monthOffset: number): void;
}

const ACTIVATION_DISTANCE = 16;
const SWIPE_DISTANCE = 56;
/** A quick flick counts as the distance that it would cover in this time. */
const PROJECTION_SECONDS = 0.1;
const DRAG_RATIO = 0.35;

export function MonthSwiper({ onSwipe, children }: MonthSwiperProps) {
  const offsetX = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offsetX.get() }] }));

  const pan = Gesture.Pan()
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onUpdate(({ translationX }) => offsetX.set(translationX * DRAG_RATIO))
    .onEnd(({ translationX, velocityX }, isCompleted) => {
      const distance = translationX + velocityX * PROJECTION_SECONDS;
      if (isCompleted && Math.abs(distance) >= SWIPE_DISTANCE) {
        scheduleOnRN(onSwipe, -Math.sign(distance));
      }
      offsetX.set(withTiming(0, { duration: 180 }));
    });

  return (
    <GestureDetector gesture={pan} touchAction="pan-y">
      <Animated.View style={dragStyle}>{children}</Animated.View>
    </GestureDetector>
  );
}
