import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/base/app-text';
import { TitledCard } from '@/components/base/titled-card';
import { AreaBars } from '@/components/charts/area-bars';
import { MoodFace } from '@/components/day/mood-face';
import { applyOpacity, MoodColors, Palette, Space } from '@/constants/theme';
import { MOOD_LABELS } from '@/content/labels';
import { useAreaCounts } from '@/hooks/queries/use-recaps';
import { formatDateRange, formatLongDate, parseDate } from '@/lib/day/dates';
import { selectCarryDays, summarizeWeeks, type WeekSummary } from '@/lib/recap/month-highlights';
import type { PeriodContent } from '@/lib/recap/read-recaps';

import { formatCounts } from './format-counts';
import { MonthMoodGrid } from './month-mood-grid';
import { RecapText } from './recap-text';

export function MonthSections({ summary, days }: PeriodContent) {
  const { periodStart, periodEnd, tasksDone } = summary;
  const areaCounts = useAreaCounts({ startDate: periodStart, endDate: periodEnd });
  const carryDays = selectCarryDays(days);

  return (
    <>
      <TitledCard title="Mood">
        <MonthMoodGrid monthStart={periodStart} days={days} />
      </TitledCard>
      <RecapText summary={summary} />
      <TitledCard title="Week by week">
        {summarizeWeeks(periodStart, days).map((week) => (
          <WeekRow key={week.range.startDate} week={week} />
        ))}
      </TitledCard>
      {areaCounts && tasksDone > 0 && (
        <TitledCard title="Small things done">
          <AreaBars counts={areaCounts} />
        </TitledCard>
      )}
      {carryDays.length > 0 && (
        <TitledCard title="Worth rereading">
          {carryDays.map(({ date, eveningCarry }) => (
            <View key={date} accessible style={styles.carryLine}>
              <AppText>{`“${eveningCarry}”`}</AppText>
              <AppText variant="caption" color={Palette.muted}>
                {formatLongDate(date)}
              </AppText>
            </View>
          ))}
        </TitledCard>
      )}
    </>
  );
}

function WeekRow({ week }: { week: WeekSummary }) {
  const { range, usualMood } = week;
  const isSingleDate = range.startDate === range.endDate;
  return (
    <View accessible style={styles.weekRow}>
      <MoodFace mood={usualMood} size={32} />
      <View style={styles.weekTexts}>
        <View style={styles.titleLine}>
          <AppText variant="label">
            {isSingleDate ? parseDate(range.startDate).format('D MMMM') : formatDateRange(range)}
          </AppText>
          <AppText variant="tag" color={MoodColors[usualMood]}>
            {MOOD_LABELS[usualMood]}
          </AppText>
        </View>
        <AppText variant="small" color={Palette.muted}>
          {formatCounts(week)}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  weekRow: { flexDirection: 'row', alignItems: 'center', gap: Space.md },
  weekTexts: { flex: 1 },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: Space.sm,
  },
  carryLine: {
    gap: 2,
    paddingLeft: Space.md,
    borderLeftWidth: 2,
    borderLeftColor: applyOpacity(Palette.sun, 0.6),
  },
});
