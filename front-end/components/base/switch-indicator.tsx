import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { Palette, Radii } from '@/constants/theme';

const THUMB_TRAVEL = 20;

/** Draws a switch. The row around it handles the press and carries the role. */
export function SwitchIndicator({ isOn }: { isOn: boolean }) {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: 160 }) }],
  }));
  return (
    <View style={[styles.track, isOn && styles.trackOn]}>
      <Animated.View style={[styles.thumb, thumbStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    width: 48,
    padding: 3,
    marginVertical: -2,
    borderRadius: Radii.round,
    backgroundColor: Palette.hairlineStrong,
  },
  trackOn: { backgroundColor: Palette.accent },
  thumb: { width: 22, height: 22, borderRadius: Radii.round, backgroundColor: Palette.onAccent },
});
