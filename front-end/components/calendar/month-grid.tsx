import { StyleSheet, View } from 'react-native';

import { Sizes } from '@/constants/theme';
import type { DaySummary } from '@/db/day-summaries';
import { useFirstWeekdayIndex } from '@/hooks/use-first-weekday-index';
import { buildMonthGrid, DAYS_PER_WEEK, listWeekdayInitials } from '@/lib/calendar/month-grid';
import { useJournalDate } from '@/stores/time-store';
import type { DateString } from '@/types/journal';

import { DayCell } from './day-cell';
import { MonthTable } from './month-table';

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
      <MonthTable
        weekdayInitials={listWeekdayInitials(firstWeekdayIndex)}
        weeks={buildMonthGrid(monthStart, firstWeekdayIndex)}
        renderDate={(date) => (
          <DayCell
            date={date}
            summary={summaries.find((summary) => summary.date === date)}
            isToday={date === journalDate}
            onPress={() => onSelectDate(date)}
          />
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // On a narrow phone the grid extends into the margins, so that a cell stays a full touch target.
  grid: { alignSelf: 'center', width: '100%', minWidth: DAYS_PER_WEEK * Sizes.touchTarget },
});
