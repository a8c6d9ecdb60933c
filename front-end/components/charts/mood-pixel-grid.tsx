import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/base/app-text';
import { MoodFace } from '@/components/day/mood-face';
import { MoodColors, Palette, Space } from '@/constants/theme';
import { formatMonth, getMonthRange, listDates, parseDate } from '@/lib/day/dates';
import {
  describeMoods,
  getMeanMood,
  roundMood,
  type DayMood,
} from '@/lib/patterns/mood-statistics';
import { listMonthStarts } from '@/lib/patterns/pattern-range';
import type { DateRange, DateString } from '@/types/journal';

const MAX_MONTH_LENGTH = 31;
const FACE_SIZE = 14;

/** A row for each month and a pixel for each date. A skipped date looks like a future one. */
export function MoodPixelGrid({ range, days }: { range: DateRange; days: DayMood[] }) {
  return (
    <View style={styles.grid}>
      {listMonthStarts(range).map((monthStart) => (
        <MonthRow key={monthStart} monthStart={monthStart} days={days} />
      ))}
    </View>
  );
}

function MonthRow({ monthStart, days }: { monthStart: DateString; days: DayMood[] }) {
  const month = getMonthRange(monthStart);
  const monthDays = days.filter(({ date }) => date >= month.startDate && date <= month.endDate);
  const colorsByDate = new Map(monthDays.map(({ date, mood }) => [date, MoodColors[mood]]));

  return (
    <View
      accessible
      role="img"
      aria-label={`${formatMonth(monthStart)}. ${describeMoods(monthDays)}`}
      style={styles.row}
    >
      <AppText variant="caption" color={Palette.muted} maxFontSizeMultiplier={1.3}>
        {parseDate(monthStart).format('MMM')}
      </AppText>
      <View style={styles.cells}>
        {listDates(month).map((date) => (
          <View key={date} style={styles.cell}>
            <View
              style={[styles.pixel, { backgroundColor: colorsByDate.get(date) ?? Palette.control }]}
            />
          </View>
        ))}
      </View>
      <View style={styles.face}>
        {monthDays.length > 0 && (
          <MoodFace mood={roundMood(getMeanMood(monthDays))} size={FACE_SIZE} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { gap: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: Space.sm },
  cells: { flex: 1, flexDirection: 'row' },
  cell: { width: `${100 / MAX_MONTH_LENGTH}%`, paddingHorizontal: 0.75 },
  pixel: { height: FACE_SIZE, borderRadius: 2 },
  face: { width: FACE_SIZE },
});
