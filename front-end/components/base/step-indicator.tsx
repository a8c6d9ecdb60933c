import { StyleSheet, View } from 'react-native';

import { Palette, Radii, Space } from '@/constants/theme';

/** Progress through a two-step flow. */
export function StepIndicator({ step }: { step: 1 | 2 }) {
  return (
    <View accessible role="img" aria-label={`Step ${step} of 2`} style={styles.row}>
      <View style={[styles.segment, styles.reached]} />
      <View style={[styles.segment, step === 2 && styles.reached]} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: Space.xs },
  segment: {
    width: 22,
    height: 4,
    borderRadius: Radii.round,
    backgroundColor: Palette.hairlineStrong,
  },
  reached: { backgroundColor: Palette.sun },
});
