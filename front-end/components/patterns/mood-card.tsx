import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/base/app-text';
import { CardNote, TitledCard } from '@/components/base/titled-card';
import { MoodLegend } from '@/components/charts/mood-legend';
import { MoodLineChart } from '@/components/charts/mood-line-chart';
import { MoodPixelGrid } from '@/components/charts/mood-pixel-grid';
import { Palette, Space } from '@/constants/theme';
import { getChartRange, isLongRange } from '@/lib/patterns/pattern-range';
import { formatRangeTitle, listAxisLabels } from '@/lib/patterns/range-labels';
import type { Patterns } from '@/lib/patterns/read-patterns';
import { buildWeeklyTrend } from '@/lib/patterns/weekly-trend';
import { formatCount } from '@/lib/text/format-count';
import { useJournalDate } from '@/stores/time-store';

const SPARSE_DAY_COUNT = 4;
/** With fewer days, a line through the days themselves is more legible than weekly means. */
const TREND_MIN_DAY_COUNT = 21;

export function MoodCard({ patterns, pager }: { patterns: Patterns; pager: ReactNode }) {
  const { kind, days, firstDate } = patterns;
  const range = kind === 'year' ? patterns.range : getChartRange(patterns.range, firstDate);
  const journalDate = useJournalDate();
  const hasTrend = kind === 'months' && isLongRange(range) && days.length >= TREND_MIN_DAY_COUNT;
  const isSparse =
    range.endDate >= journalDate && days.length > 0 && days.length <= SPARSE_DAY_COUNT;

  return (
    <TitledCard title="Morning mood" accessory={pager}>
      <AppText variant="heading" aria-live="polite" style={styles.title}>
        {formatRangeTitle(kind, range, journalDate)}
      </AppText>
      {kind === 'year' ? (
        <MoodPixelGrid range={range} days={days} />
      ) : (
        <MoodLineChart
          range={range}
          days={days}
          labels={listAxisLabels(range)}
          trend={hasTrend ? buildWeeklyTrend(days) : undefined}
        />
      )}
      {kind === 'year' && days.length > 0 && (
        <View style={styles.legend}>
          <MoodLegend days={days} />
        </View>
      )}
      {hasTrend && <CardNote>Dots are mornings. The line is weekly.</CardNote>}
      {isSparse && (
        <CardNote>
          {formatCount(days.length, 'morning')} here so far. The shape grows with each one you add.
        </CardNote>
      )}
    </TitledCard>
  );
}

const styles = StyleSheet.create({
  title: { marginTop: -Space.xs, pointerEvents: 'none' },
  legend: {
    marginTop: Space.xs,
    paddingTop: Space.md,
    borderTopWidth: 1,
    borderTopColor: Palette.hairline,
  },
});
