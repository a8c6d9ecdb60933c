import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { Glow } from '@/components/base/glow';
import { CelestialColors } from '@/constants/theme';

export interface SunPosition {
  radius: number;
  /** The position of the center across the sky, 0..1. */
  horizontalFraction: number;
  /** The height of the center above the bottom of the sky. A change is animated. */
  elevation: number;
}

const GLOW_SCALE = 3.2;
const MOON_SIZE = 36;

export function Sun({ radius, horizontalFraction, elevation }: SunPosition) {
  const elevationStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: withTiming(-elevation, { duration: 2400 }) }],
  }));
  const diameter = radius * 2;
  return (
    <Animated.View
      style={[
        styles.sun,
        { left: `${horizontalFraction * 100}%`, bottom: -radius, marginLeft: -radius },
        elevationStyle,
      ]}
    >
      <Glow color={CelestialColors.glow} opacity={0.5} radius={radius * GLOW_SCALE} />
      <View style={[styles.disc, { width: diameter, height: diameter, borderRadius: radius }]} />
    </Animated.View>
  );
}

export function Moon({ horizonHeight }: { horizonHeight: number }) {
  return (
    <View style={[styles.moon, { bottom: Math.max(horizonHeight - MOON_SIZE - 12, 20) }]}>
      <Svg width={MOON_SIZE} height={MOON_SIZE} viewBox="0 0 36 36">
        <Path
          d="M16.4 0.1A18 18 0 1 0 33.9 26.4A16 16 0 0 1 16.4 0.1z"
          fill={CelestialColors.moon}
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  sun: { position: 'absolute', alignItems: 'center', justifyContent: 'center' },
  disc: { backgroundColor: CelestialColors.sun },
  moon: { position: 'absolute', left: '76%' },
});
