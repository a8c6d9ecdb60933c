import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/base/app-text';
import { Palette, Sizes, Space } from '@/constants/theme';
import type { DaySummary } from '@/db/day-summaries';
import { useFirstWeekdayIndex } from '@/hooks/use-first-weekday-index';
import { buildMonthGrid, DAYS_PER_WEEK, listWeekdayInitials } from '@/lib/calendar/month-grid';
import { useJournalDate } from '@/stores/time-store';
import type { DateString } from '@/types/journal';

import { DayCell } from './day-cell';

interface MonthGridProps {
  monthStart: DateString;
  summaries: DaySummary[];
  onSelectDate(date: DateString): void;
}

export function MonthGrid({ monthStart, summaries, onSelectDate }: MonthGridProps) {
  const journalDate = useJournalDate();
  const firstWeekdayIndex = useFirstWeekdayIndex();

  return (
    <View style={styles.grid}>
      <View aria-hidden style={[styles.row, styles.weekdays]}>
        {listWeekdayInitials(firstWeekdayIndex).map((initial, columnIndex) => (
          <AppText
            key={columnIndex}
            variant="caption"
            color={Palette.muted}
            isCentered
            style={styles.column}
          >
            {initial}
          </AppText>
        ))}
      </View>
      {buildMonthGrid(monthStart, firstWeekdayIndex).map((week, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {week.map((date, columnIndex) => (
            <View key={columnIndex} style={styles.column}>
              {date && (
                <DayCell
                  date={date}
                  summary={summaries.find((summary) => summary.date === date)}
                  isToday={date === journalDate}
                  onPress={() => onSelectDate(date)}
                />
              )}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // On a narrow phone the grid extends into the margins, so that a cell stays a full touch target.
  grid: {
    alignSelf: 'center',
    width: '100%',
    minWidth: DAYS_PER_WEEK * Sizes.touchTarget,
    gap: Space.xs,
  },
  row: { flexDirection: 'row' },
  weekdays: { marginBottom: Space.xs },
  column: { flex: 1 },
});
