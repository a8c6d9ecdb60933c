import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/base/app-text';
import { Icon } from '@/components/base/icon';
import { Touchable } from '@/components/base/touchable';
import { Palette, Sizes, Space } from '@/constants/theme';
import { useAdjacentDates } from '@/hooks/queries/use-calendar';
import { appendOtherYear, formatDayTitle } from '@/lib/calendar/calendar-labels';
import { parseDate } from '@/lib/day/dates';
import { useJournalDate } from '@/stores/time-store';
import type { DateString } from '@/types/journal';

interface DayLinkProps {
  date: DateString;
  onSelectDate(date: DateString): void;
}

/** Links to the nearest check-ins before and after `date`. */
export function AdjacentDayLinks({ date, onSelectDate }: DayLinkProps) {
  const { previousDate, nextDate } = useAdjacentDates(date) ?? {};
  if (!previousDate && !nextDate) return null;
  return (
    <View style={styles.row}>
      {previousDate && (
        <DayLink direction="Previous" date={previousDate} onSelectDate={onSelectDate} />
      )}
      {nextDate && <DayLink direction="Next" date={nextDate} onSelectDate={onSelectDate} />}
    </View>
  );
}

function DayLink({
  direction,
  date,
  onSelectDate,
}: DayLinkProps & { direction: 'Previous' | 'Next' }) {
  const journalDate = useJournalDate();
  const isNext = direction === 'Next';
  return (
    <Touchable
      aria-label={`${direction} day, ${formatDayTitle(date, journalDate)}`}
      onPress={() => onSelectDate(date)}
      style={[styles.link, isNext && styles.nextLink]}
    >
      <Icon name={isNext ? 'chevron-right' : 'chevron-left'} size={18} color={Palette.link} />
      <AppText variant="label" color={Palette.link} style={styles.label}>
        {appendOtherYear(parseDate(date).format('D MMM'), date, journalDate)}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: Space.md },
  link: {
    flex: 1,
    minHeight: Sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: Space.xs,
  },
  nextLink: { flexDirection: 'row-reverse' },
  label: { flexShrink: 1 },
});
