import { useEffect, type PropsWithChildren } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';

interface FadeUpProps extends PropsWithChildren {
  delayMs?: number;
  style?: StyleProp<ViewStyle>;
}

const RISE_DISTANCE = 10;

/** Fades its children in on mount. Reanimated skips the animation under Reduce Motion. */
export function FadeUp({ delayMs = 0, style, children }: FadeUpProps) {
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(withDelay(delayMs, withTiming(1, { duration: 320 })));
  }, [progress, delayMs]);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * RISE_DISTANCE }],
  }));

  return <Animated.View style={[style, animatedStyle]}>{children}</Animated.View>;
}
