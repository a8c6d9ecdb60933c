import { LinearGradient } from 'expo-linear-gradient';
import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { Palette } from '@/constants/theme';

import { Glow } from './glow';

/** `ground` is for screens that draw a sky. */
export type CanvasTone = 'glow' | 'dusk' | 'ground';

const TOP_COLORS: Record<CanvasTone, string> = {
  glow: Palette.canvasTop,
  dusk: Palette.canvasDusk,
  ground: Palette.canvas,
};

/** The full-screen background. */
export function Canvas({ tone = 'glow', children }: PropsWithChildren<{ tone?: CanvasTone }>) {
  return (
    <View style={styles.canvas}>
      <LinearGradient
        colors={[TOP_COLORS[tone], Palette.canvas, Palette.canvasBottom]}
        locations={[0, 0.45, 1]}
        style={StyleSheet.absoluteFill}
      />
      {tone === 'glow' && (
        <Glow color={Palette.accent} opacity={0.26} radius={320} style={styles.glow} />
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  canvas: { flex: 1, overflow: 'hidden', backgroundColor: Palette.canvas },
  glow: { top: -320, left: -260 },
});
