import { LinearGradient } from 'expo-linear-gradient';
import type { PropsWithChildren } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { SkyColors, type SkyPhase } from '@/constants/theme';

import { Hills, HILLS_OVERLAP } from './hills';
import { Stars } from './stars';
import { Moon, Sun, type SunPosition } from './sun';

export interface SkyProps extends PropsWithChildren {
  phase: SkyPhase;
  /** The height of the bright band that holds the sun. Children stay above it. */
  horizonHeight?: number;
  sun?: Partial<SunPosition>;
  style?: StyleProp<ViewStyle>;
}

/** A sky over hills that grows with its children. */
export function Sky({ phase, horizonHeight = 110, sun, style, children }: SkyProps) {
  const [zenithColor, ...horizonColors] = SkyColors[phase].gradient;
  const radius = sun?.radius ?? Math.min(horizonHeight * 0.38, 44);
  const position: SunPosition = {
    radius,
    horizontalFraction: sun?.horizontalFraction ?? 0.74,
    elevation: sun?.elevation ?? (phase === 'day' ? radius + HILLS_OVERLAP : HILLS_OVERLAP + 2),
  };

  return (
    <View style={style}>
      <View style={styles.atmosphere}>
        <View aria-hidden style={StyleSheet.absoluteFill}>
          <LinearGradient colors={[zenithColor, horizonColors[0]]} style={styles.upperSky} />
          <LinearGradient
            colors={horizonColors}
            locations={[0, 0.6, 1]}
            style={[styles.horizon, { height: horizonHeight + 1 }]}
          />
          {phase !== 'day' && <Stars count={phase === 'night' ? 44 : 14} />}
          {phase === 'night' ? <Moon horizonHeight={horizonHeight} /> : <Sun {...position} />}
        </View>
        {children}
        <View style={{ height: horizonHeight }} />
      </View>
      <Hills phase={phase} />
    </View>
  );
}

const styles = StyleSheet.create({
  atmosphere: { flexGrow: 1, overflow: 'hidden' },
  upperSky: { flex: 1 },
  // The overlap hides a seam at fractional heights.
  horizon: { marginTop: -1 },
});
