import { StyleSheet, View } from 'react-native';

import { DayFace } from '@/components/calendar/day-face';
import { MoodColors, Palette } from '@/constants/theme';
import type { PeriodSummary } from '@/db/period-summaries';
import { listDates } from '@/lib/day/dates';
import { describeMoods } from '@/lib/patterns/mood-statistics';
import { MOODS, type Mood } from '@/types/journal';

const STRIP_HEIGHT = 30;
const MIN_BAR_HEIGHT = 4;

/** The mood trend of a period: a face for each day of a week, a bar for each day of a month. */
export function MoodStrip({ summary }: { summary: PeriodSummary }) {
  const { kind, periodStart, periodEnd, moods } = summary;
  const moodsByDate = new Map(moods.map(({ date, mood }) => [date, mood]));
  return (
    <View role="img" aria-label={describeMoods(moods)} style={[styles.strip, styles[kind]]}>
      {listDates({ startDate: periodStart, endDate: periodEnd }).map((date) =>
        kind === 'week' ? (
          <DayFace key={date} mood={moodsByDate.get(date)} size={STRIP_HEIGHT} />
        ) : (
          <DayBar key={date} mood={moodsByDate.get(date)} />
        ),
      )}
    </View>
  );
}

function DayBar({ mood }: { mood: Mood | undefined }) {
  const moodStyle = mood && {
    height: MIN_BAR_HEIGHT + ((STRIP_HEIGHT - MIN_BAR_HEIGHT) * mood) / MOODS.length,
    backgroundColor: MoodColors[mood],
  };
  return <View style={[styles.bar, moodStyle]} />;
}

const styles = StyleSheet.create({
  strip: { height: STRIP_HEIGHT, flexDirection: 'row', alignItems: 'flex-end' },
  week: { maxWidth: 258, justifyContent: 'space-between' },
  month: { gap: 3 },
  bar: {
    flex: 1,
    height: MIN_BAR_HEIGHT,
    borderRadius: 3,
    backgroundColor: Palette.controlStrong,
  },
});
