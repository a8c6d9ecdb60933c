import { StyleSheet, View } from 'react-native';

import { MoodFace } from '@/components/day/mood-face';
import { Palette, Radii } from '@/constants/theme';
import type { Mood } from '@/types/journal';

/** The mood of a date. A date without a check-in is a neutral disc. */
export function DayFace({ mood, size }: { mood: Mood | undefined; size: number }) {
  if (mood) return <MoodFace mood={mood} size={size} />;
  return <View style={[styles.disc, { width: size, height: size }]} />;
}

const styles = StyleSheet.create({
  disc: { borderRadius: Radii.round, backgroundColor: Palette.control },
});
