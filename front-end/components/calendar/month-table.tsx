import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/base/app-text';
import { Palette, Space } from '@/constants/theme';
import type { DateString } from '@/types/journal';

interface MonthTableProps {
  weekdayInitials: string[];
  /** A cell outside the month is null. */
  weeks: (DateString | null)[][];
  renderDate(date: DateString): ReactNode;
}

/** Lays out the dates of a month in seven columns, below the weekday initials. */
export function MonthTable({ weekdayInitials, weeks, renderDate }: MonthTableProps) {
  return (
    <View style={styles.table}>
      <View aria-hidden style={[styles.row, styles.weekdays]}>
        {weekdayInitials.map((initial, columnIndex) => (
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
      {weeks.map((week, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {week.map((date, columnIndex) => (
            <View key={columnIndex} style={styles.column}>
              {date && renderDate(date)}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  table: { gap: Space.xs },
  row: { flexDirection: 'row' },
  weekdays: { marginBottom: Space.xs },
  column: { flex: 1 },
});
