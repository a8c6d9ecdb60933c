import { StyleSheet } from 'react-native';

import { Card } from '@/components/base/card';
import { FeatureRow } from '@/components/base/icon-tile';
import { MoodLegend } from '@/components/charts/mood-legend';
import { AreaPills } from '@/components/day/area-pill';
import { Space } from '@/constants/theme';
import type { DaySummary } from '@/db/day-summaries';
import { AREAS } from '@/types/journal';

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
      <MoodLegend />
      <AreaPills areas={areas} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: Space.md },
});
