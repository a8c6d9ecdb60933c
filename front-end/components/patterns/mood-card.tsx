import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/base/app-text';
import { MoodLineChart } from '@/components/charts/mood-line-chart';
import { MoodPixelGrid } from '@/components/charts/mood-pixel-grid';
import { MoodFace } from '@/components/day/mood-face';
import { Palette, Space } from '@/constants/theme';
import { MOOD_LABELS } from '@/content/labels';
import { countMoods, type DayMood } from '@/lib/patterns/mood-statistics';
import {
  formatRangeTitle,
  getChartRange,
  isLongRange,
  listAxisLabels,
} from '@/lib/patterns/pattern-range';
import type { Patterns } from '@/lib/patterns/read-patterns';
import { buildWeeklyTrend } from '@/lib/patterns/weekly-trend';
import { formatCount } from '@/lib/text/format-count';
import { useJournalDate } from '@/stores/time-store';

import { CardNote, PatternCard } from './pattern-card';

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
    <PatternCard title="Morning mood" accessory={pager}>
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
      {kind === 'year' && days.length > 0 && <MoodLegend days={days} />}
      {hasTrend && <CardNote>Dots are mornings. The line is weekly.</CardNote>}
      {isSparse && (
        <CardNote>
          {formatCount(days.length, 'morning')} here so far. The shape grows with each one you add.
        </CardNote>
      )}
    </PatternCard>
  );
}

function MoodLegend({ days }: { days: DayMood[] }) {
  return (
    <View style={styles.legend}>
      {countMoods(days).map(({ mood, dayCount }) => (
        <View
          key={mood}
          accessible
          role="group"
          aria-label={`${MOOD_LABELS[mood]}: ${formatCount(dayCount, 'day')}`}
          style={styles.legendItem}
        >
          <MoodFace mood={mood} size={24} />
          <AppText variant="tag" style={styles.legendLabel}>
            {MOOD_LABELS[mood]}
          </AppText>
          <AppText variant="caption" color={Palette.muted}>
            {dayCount}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  title: { marginTop: -Space.xs, pointerEvents: 'none' },
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: Space.sm,
    marginTop: Space.xs,
    paddingTop: Space.md,
    borderTopWidth: 1,
    borderTopColor: Palette.hairline,
  },
  legendItem: { flexGrow: 1, alignItems: 'center' },
  legendLabel: { marginTop: Space.xs },
});
