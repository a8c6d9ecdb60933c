import { useLayoutEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { Screen } from '@/components/base/screen';
import { ScreenHeader } from '@/components/base/screen-header';
import { CalendarLegend } from '@/components/calendar/calendar-legend';
import { MonthGrid } from '@/components/calendar/month-grid';
import { MonthHeader } from '@/components/calendar/month-header';
import { MonthPickerSheet } from '@/components/calendar/month-picker-sheet';
import { MonthSwiper } from '@/components/calendar/month-swiper';
import { ThisMonthButton } from '@/components/calendar/this-month-button';
import { useMonthBounds, useMonthSummaries } from '@/hooks/queries/use-calendar';
import { canShiftMonth } from '@/lib/calendar/month-bounds';
import { addMonths, formatMonth } from '@/lib/day/dates';
import type { DateString } from '@/types/journal';
import type { ScreenProps } from '@/types/navigation';

export function CalendarScreen({ navigation }: ScreenProps<'Calendar'>) {
  const bounds = useMonthBounds();
  const [monthStart, setMonthStart] = useState(bounds.lastMonth);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const summaries = useMonthSummaries(monthStart);

  // From iOS 26 a swipe anywhere goes back, and would take the swipe to the previous month.
  useLayoutEffect(() => navigation.setOptions({ fullScreenGestureEnabled: false }), [navigation]);

  function showMonth(selectedMonth: DateString) {
    setMonthStart(selectedMonth);
    setIsPickerOpen(false);
    AccessibilityInfo.announceForAccessibility(formatMonth(selectedMonth));
  }

  function shiftMonth(monthOffset: number) {
    if (canShiftMonth(monthStart, monthOffset, bounds)) {
      showMonth(addMonths(monthStart, monthOffset));
    }
  }

  const thisMonthButton = monthStart !== bounds.lastMonth && (
    <ThisMonthButton onPress={() => showMonth(bounds.lastMonth)} />
  );

  return (
    <Screen header={<ScreenHeader title="Calendar" accessory={thisMonthButton} />}>
      <MonthHeader
        monthStart={monthStart}
        bounds={bounds}
        onShiftMonth={shiftMonth}
        onOpenPicker={() => setIsPickerOpen(true)}
      />
      <MonthSwiper onSwipe={shiftMonth}>
        <MonthGrid
          monthStart={monthStart}
          summaries={summaries ?? []}
          onSelectDate={(date) => navigation.navigate('DayDetail', { date })}
        />
      </MonthSwiper>
      {summaries && <CalendarLegend summaries={summaries} />}
      {isPickerOpen && (
        <MonthPickerSheet
          selectedMonth={monthStart}
          bounds={bounds}
          onSelect={showMonth}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Screen>
  );
}
