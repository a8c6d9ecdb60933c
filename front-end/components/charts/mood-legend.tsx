import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/base/app-text';
import { MoodFace } from '@/components/day/mood-face';
import { Palette, Space } from '@/constants/theme';
import { MOOD_LABELS } from '@/content/labels';
import { countMoodDays, type DayMood } from '@/lib/patterns/mood-statistics';
import { formatCount } from '@/lib/text/format-count';
import { MOODS, type Mood } from '@/types/journal';

/** The largest scale at which the five labels fit one row of a narrow phone. */
const MAX_LABEL_SCALE = 1.3;

/** Names the five faces. With `days`, each face also has its number of days. */
export function MoodLegend({ days }: { days?: DayMood[] }) {
  return (
    <View style={styles.legend}>
      {MOODS.map((mood) => (
        <LegendItem key={mood} mood={mood} dayCount={days && countMoodDays(days, mood)} />
      ))}
    </View>
  );
}

function LegendItem({ mood, dayCount }: { mood: Mood; dayCount: number | undefined }) {
  const label = MOOD_LABELS[mood];
  return (
    <View
      accessible
      role="group"
      aria-label={dayCount === undefined ? label : `${label}: ${formatCount(dayCount, 'day')}`}
      style={styles.item}
    >
      <MoodFace mood={mood} size={24} />
      <AppText
        variant="caption"
        color={Palette.secondary}
        maxFontSizeMultiplier={MAX_LABEL_SCALE}
        style={styles.label}
      >
        {label}
      </AppText>
      {dayCount !== undefined && (
        <AppText variant="tag" maxFontSizeMultiplier={MAX_LABEL_SCALE}>
          {dayCount}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', justifyContent: 'space-between' },
  item: { minWidth: '18%', alignItems: 'center' },
  label: { marginTop: Space.xs },
});
