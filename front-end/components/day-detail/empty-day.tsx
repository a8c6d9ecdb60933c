import { useNavigation } from '@react-navigation/native';

import { Button } from '@/components/base/button';
import { EmptyState } from '@/components/base/empty-state';
import { isMorningHour } from '@/lib/day/journal-date';
import { useJournalTime } from '@/stores/time-store';
import type { DateString } from '@/types/journal';

/** Explains why `date` has no day, and offers the morning while it is available. */
export function EmptyDay({ date, wasDeleted }: { date: DateString; wasDeleted: boolean }) {
  const navigation = useNavigation();
  const { journalDate, hour } = useJournalTime();
  const morningButton = date === journalDate && isMorningHour(hour) && (
    <Button label="Start morning" icon="sunrise" onPress={() => navigation.navigate('Morning')} />
  );

  if (wasDeleted) {
    return (
      <EmptyState
        icon="smartphone"
        title="Deleted on another device"
        message="This day is no longer in your journal. Your other days are as they were."
      >
        {morningButton}
      </EmptyState>
    );
  }
  if (morningButton) {
    return (
      <EmptyState
        icon="sunrise"
        title="No check-in yet"
        message="It takes about two minutes, and any time today is fine."
      >
        {morningButton}
      </EmptyState>
    );
  }
  if (date > journalDate) {
    return (
      <EmptyState
        icon="sunrise"
        title="Still ahead"
        message="This day will be here when you are."
      />
    );
  }
  return (
    <EmptyState
      icon="cloud"
      title="No check-in"
      message="Some days go unwritten, and that takes nothing from the others."
    />
  );
}
