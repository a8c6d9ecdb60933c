import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/base/app-text';
import { Palette, Space } from '@/constants/theme';
import { WEEKDAY_INITIALS } from '@/content/recap-labels';
import { parseDate } from '@/lib/day/dates';
import { describeMoods, type DayMood } from '@/lib/patterns/mood-statistics';
import { buildRecapGrid } from '@/lib/recap/month-highlights';
import type { DateString } from '@/types/journal';

import { DayFace } from './mood-strip';

export function MonthMoodGrid({ monthStart, days }: { monthStart: DateString; days: DayMood[] }) {
  const moodsByDate = new Map(days.map(({ date, mood }) => [date, mood]));
  return (
    <View
      accessible
      role="img"
      aria-label={`Mood grid. ${describeMoods(days)}`}
      style={styles.grid}
    >
      <View style={styles.row}>
        {WEEKDAY_INITIALS.map((initial, index) => (
          <View key={index} style={styles.cell}>
            <GridLabel text={initial} />
          </View>
        ))}
      </View>
      {buildRecapGrid(monthStart).map((cells, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {cells.map((date, columnIndex) => (
            <View key={columnIndex} style={styles.cell}>
              {date !== null && (
                <>
                  <DayFace mood={moodsByDate.get(date)} />
                  <GridLabel text={parseDate(date).format('D')} />
                </>
              )}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

function GridLabel({ text }: { text: string }) {
  return (
    <AppText variant="caption" color={Palette.muted} maxFontSizeMultiplier={1.5}>
      {text}
    </AppText>
  );
}

const styles = StyleSheet.create({
  grid: { gap: Space.sm, marginHorizontal: -Space.xs },
  row: { flexDirection: 'row' },
  cell: { flex: 1, alignItems: 'center', gap: 2 },
});
