import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/base/app-text';
import { Card } from '@/components/base/card';
import { Palette, Space } from '@/constants/theme';
import { MOOD_LABELS } from '@/content/labels';
import type { PeriodSummary } from '@/db/period-summaries';
import { roundMood } from '@/lib/patterns/mood-statistics';

const NARROW_WINDOW_WIDTH = 350;

/** A count of 0 has no tile, so that nothing reads as a score. */
export function RecapStatistics({ summary }: { summary: PeriodSummary }) {
  const { daysCheckedIn, tasksDone, moodAvg } = summary;
  return (
    <View style={styles.row}>
      <StatisticTile value={String(daysCheckedIn)} label="check-ins" />
      {tasksDone > 0 && (
        <StatisticTile
          value={String(tasksDone)}
          label={tasksDone === 1 ? 'thing done' : 'things done'}
        />
      )}
      <StatisticTile value={MOOD_LABELS[roundMood(moodAvg)]} label="usual mood" />
    </View>
  );
}

function StatisticTile({ value, label }: { value: string; label: string }) {
  const isNarrow = useWindowDimensions().width < NARROW_WINDOW_WIDTH;
  return (
    <View accessible style={styles.tile}>
      <Card style={styles.card}>
        <AppText variant={isNarrow ? 'heading' : 'title'}>{value}</AppText>
        <AppText variant={isNarrow ? 'footnote' : 'caption'} color={Palette.muted}>
          {label}
        </AppText>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: Space.sm },
  tile: { flexGrow: 1 },
  card: { flexGrow: 1, paddingVertical: Space.md, paddingHorizontal: Space.md },
});
