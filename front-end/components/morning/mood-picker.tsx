import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/base/app-text';
import { Card } from '@/components/base/card';
import { Touchable } from '@/components/base/touchable';
import { MoodFace } from '@/components/day/mood-face';
import { Palette, Radii, Space } from '@/constants/theme';
import { MOOD_LABELS } from '@/content/labels';
import { playHaptic } from '@/hooks/feedback';
import { useIsShortWindow } from '@/hooks/use-is-short-window';
import { MOODS, type Mood } from '@/types/journal';

interface MoodPickerProps {
  value: Mood | null;
  onChange(mood: Mood): void;
}

export function MoodPicker({ value, onChange }: MoodPickerProps) {
  const faceSize = useIsShortWindow() ? 40 : 48;

  function pickMood(mood: Mood) {
    playHaptic('selection');
    onChange(mood);
  }

  return (
    <Card style={styles.card}>
      <View role="radiogroup" aria-label="Mood" style={styles.row}>
        {MOODS.map((mood) => {
          const isPicked = mood === value;
          const isDimmed = value !== null && !isPicked;
          return (
            <Touchable
              key={mood}
              role="radio"
              aria-label={`${MOOD_LABELS[mood]}, ${mood} of 5`}
              aria-checked={isPicked}
              onPress={() => pickMood(mood)}
              style={styles.option}
            >
              <View style={[styles.ring, isPicked && styles.picked, isDimmed && styles.dimmed]}>
                <MoodFace mood={mood} size={faceSize} />
              </View>
              <AppText
                variant="caption"
                isCentered
                maxFontSizeMultiplier={1.2}
                color={isPicked ? Palette.primary : Palette.muted}
              >
                {`${mood}\n${MOOD_LABELS[mood]}`}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: Space.sm },
  row: { flexDirection: 'row' },
  option: { flex: 1, alignItems: 'center', gap: 6 },
  ring: { padding: 3, borderRadius: Radii.round, borderWidth: 2, borderColor: 'transparent' },
  picked: { borderColor: Palette.primary },
  dimmed: { opacity: 0.6 },
});
