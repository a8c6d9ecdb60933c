import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/base/app-text';
import { Card } from '@/components/base/card';
import { FeatureRow } from '@/components/base/icon-tile';
import { AreaPills } from '@/components/day/area-pill';
import { MoodFace } from '@/components/day/mood-face';
import { Palette, Space } from '@/constants/theme';
import { MOOD_LABELS } from '@/content/labels';
import type { DaySummary } from '@/db/day-summaries';
import { AREAS, MOODS } from '@/types/journal';

/** Explains the faces, and the dots of the areas that occur in `summaries`. */
export function CalendarLegend({ summaries }: { summaries: DaySummary[] }) {
  if (summaries.length === 0) {
    return (
      <Card>
        <FeatureRow
          icon="sunrise"
          title="An open month"
          description="Each morning you check in adds a face here, with a dot for each area."
        />
      </Card>
    );
  }

  const areas = AREAS.filter((area) => summaries.some((day) => day.areasToday.includes(area)));
  return (
    <Card style={styles.card}>
      <View style={styles.moods}>
        {MOODS.map((mood) => (
          <View key={mood} style={styles.mood}>
            <MoodFace mood={mood} size={22} />
            <AppText variant="caption" color={Palette.secondary}>
              {MOOD_LABELS[mood]}
            </AppText>
          </View>
        ))}
      </View>
      <AreaPills areas={areas} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: Space.md },
  moods: { flexDirection: 'row', flexWrap: 'wrap', gap: Space.sm },
  mood: { flexGrow: 1, alignItems: 'center', gap: Space.xs },
});
