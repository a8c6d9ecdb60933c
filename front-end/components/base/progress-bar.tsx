import { StyleSheet, View } from 'react-native';

import { Palette, Radii } from '@/constants/theme';

interface ProgressBarProps {
  accessibilityLabel: string;
  /** The completed share of the operation, 0..1. */
  fraction: number;
}

export function ProgressBar({ accessibilityLabel, fraction }: ProgressBarProps) {
  const percentage = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={accessibilityLabel}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percentage}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { overflow: 'hidden', borderRadius: Radii.round, backgroundColor: Palette.controlStrong },
  fill: { height: 6, borderRadius: Radii.round, backgroundColor: Palette.sun },
});
