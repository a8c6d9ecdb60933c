import { useEffect } from 'react';
import { StyleSheet, type DimensionValue } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { Palette, Radii } from '@/constants/theme';

/** A pulsing bar in the position of text that is loading. */
export function PlaceholderBar({ width, height = 12 }: { width: DimensionValue; height?: number }) {
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.45, { duration: 900 }), -1, true));
  }, [opacity]);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  return <Animated.View style={[styles.bar, { width, height }, pulseStyle]} />;
}

const styles = StyleSheet.create({
  bar: { borderRadius: Radii.round, backgroundColor: Palette.controlStrong },
});
