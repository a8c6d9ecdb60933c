import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/base/app-text';
import { DayFace } from '@/components/calendar/day-face';
import { MonthTable } from '@/components/calendar/month-table';
import { Palette, Space } from '@/constants/theme';
import { WEEKDAY_INITIALS } from '@/content/recap-labels';
import { parseDate } from '@/lib/day/dates';
import { describeMoods, type DayMood } from '@/lib/patterns/mood-statistics';
import { buildRecapGrid } from '@/lib/recap/month-highlights';
import type { DateString } from '@/types/journal';

const FACE_SIZE = 30;

export function MonthMoodGrid({ monthStart, days }: { monthStart: DateString; days: DayMood[] }) {
  const moodsByDate = new Map(days.map(({ date, mood }) => [date, mood]));
  return (
    <View
      accessible
      role="img"
      aria-label={`Mood grid. ${describeMoods(days)}`}
      style={styles.grid}
    >
      <MonthTable
        weekdayInitials={WEEKDAY_INITIALS}
        weeks={buildRecapGrid(monthStart)}
        renderDate={(date) => (
          <View style={styles.cell}>
            <AppText variant="caption" color={Palette.secondary} maxFontSizeMultiplier={1.5}>
              {parseDate(date).date()}
            </AppText>
            <DayFace mood={moodsByDate.get(date)} size={FACE_SIZE} />
          </View>
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { marginHorizontal: -Space.xs },
  cell: { alignItems: 'center', gap: 2, paddingBottom: Space.xs },
});
