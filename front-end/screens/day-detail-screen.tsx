import { useState } from 'react';

import { IconButton } from '@/components/base/icon-button';
import { Screen } from '@/components/base/screen';
import { ScreenHeader } from '@/components/base/screen-header';
import { AdjacentDayLinks } from '@/components/day-detail/adjacent-day-links';
import { DayContent } from '@/components/day-detail/day-content';
import { EmptyDay } from '@/components/day-detail/empty-day';
import { RemovalSheet } from '@/components/day-detail/removal-sheet';
import { showToast } from '@/hooks/feedback';
import { useDatabaseMutation } from '@/hooks/mutations/use-database-mutation';
import { useDay } from '@/hooks/queries/use-day';
import { formatDayTitle } from '@/lib/calendar/calendar-labels';
import { deleteDay } from '@/lib/day/delete-day';
import { useJournalDate } from '@/stores/time-store';
import type { ScreenProps } from '@/types/navigation';

export function DayDetailScreen(props: ScreenProps<'DayDetail'>) {
  // The key resets the scroll position and the state when a link changes the date.
  return <DayDetail key={props.route.params.date} {...props} />;
}

function DayDetail({ navigation, route }: ScreenProps<'DayDetail'>) {
  const { date } = route.params;
  const title = formatDayTitle(date, useJournalDate());
  const day = useDay(date);
  const deletion = useDatabaseMutation(deleteDay);
  const [isConfirming, setIsConfirming] = useState(false);

  const [hasShownDay, setHasShownDay] = useState(false);
  if (day && !hasShownDay) setHasShownDay(true);
  const isDeletedHere = deletion.isPending || deletion.isSuccess;

  function confirmDeletion() {
    deletion.mutate(date, {
      onSuccess() {
        showToast('Day deleted.');
        navigation.goBack();
      },
    });
  }

  const deleteButton = day && (
    <IconButton
      icon="trash-2"
      accessibilityLabel="Delete this day"
      onPress={() => setIsConfirming(true)}
    />
  );

  return (
    <Screen header={<ScreenHeader title={title} accessory={deleteButton} />}>
      {day && <DayContent day={day} />}
      {day === null && !isDeletedHere && <EmptyDay date={date} wasDeleted={hasShownDay} />}
      {day !== undefined && (
        <AdjacentDayLinks
          date={date}
          onSelectDate={(selectedDate) => navigation.setParams({ date: selectedDate })}
        />
      )}
      {day && isConfirming && (
        <RemovalSheet
          title="Delete this day?"
          description={`This removes ${title} from your journal, with its answers, tasks and reflection. It can't be undone.`}
          confirmLabel="Delete day"
          isBusy={deletion.isPending}
          onConfirm={confirmDeletion}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </Screen>
  );
}
