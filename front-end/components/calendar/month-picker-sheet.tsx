import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/base/app-text';
import { Eyebrow } from '@/components/base/section';
import { Sheet } from '@/components/base/sheet';
import { Touchable } from '@/components/base/touchable';
import { Palette, Radii, Sizes, Space } from '@/constants/theme';
import { isMonthInBounds, listCalendarYears, type MonthBounds } from '@/lib/calendar/month-bounds';
import { formatMonth, parseDate } from '@/lib/day/dates';
import type { DateString } from '@/types/journal';

interface MonthPickerSheetProps {
  selectedMonth: DateString;
  bounds: MonthBounds;
  onSelect(monthStart: DateString): void;
  onClose(): void;
}

interface MonthButtonProps {
  monthStart: DateString;
  isSelected: boolean;
  isDisabled: boolean;
  onPress(): void;
}

/** Lists the months of all years together, so that any month takes one tap. */
export function MonthPickerSheet({
  selectedMonth,
  bounds,
  onSelect,
  onClose,
}: MonthPickerSheetProps) {
  return (
    <Sheet title="Go to a month" onClose={onClose}>
      {listCalendarYears(bounds).map(({ year, monthStarts }) => (
        <View key={year} style={styles.year}>
          <Eyebrow color={Palette.sun}>{year}</Eyebrow>
          <View style={styles.months}>
            {monthStarts.map((monthStart) => (
              <MonthButton
                key={monthStart}
                monthStart={monthStart}
                isSelected={monthStart === selectedMonth}
                isDisabled={!isMonthInBounds(monthStart, bounds)}
                onPress={() => onSelect(monthStart)}
              />
            ))}
          </View>
        </View>
      ))}
    </Sheet>
  );
}

function MonthButton({ monthStart, isSelected, isDisabled, onPress }: MonthButtonProps) {
  return (
    <Touchable
      aria-label={formatMonth(monthStart)}
      accessibilityHint={isSelected ? 'Showing now' : undefined}
      disabled={isDisabled}
      onPress={onPress}
      style={styles.touchTarget}
    >
      <View style={[styles.month, isSelected && styles.selected, isDisabled && styles.disabled]}>
        <AppText variant="label" maxFontSizeMultiplier={1.5}>
          {parseDate(monthStart).format('MMM')}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  year: { gap: Space.xs },
  months: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -2 },
  // Slightly under one sixth, so that rounding never wraps the sixth month.
  touchTarget: { width: '16.6%', minHeight: Sizes.touchTarget, padding: 2 },
  month: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: Radii.pill + 2,
    borderWidth: 1,
    borderColor: 'transparent',
    backgroundColor: Palette.control,
  },
  selected: { borderColor: Palette.link, backgroundColor: Palette.controlSelected },
  disabled: { opacity: 0.3, backgroundColor: 'transparent' },
});
