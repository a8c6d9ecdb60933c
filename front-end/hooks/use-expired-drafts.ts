import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { saveExpiredDrafts } from '@/lib/day/evening';
import { useJournalDate } from '@/stores/time-store';

import { useDatabaseMutation } from './mutations/use-database-mutation';

/** Saves unsent evenings at launch and whenever the journal date changes. */
export function useExpiredDrafts(): void {
  const navigation = useNavigation();
  const journalDate = useJournalDate();
  const { mutate: saveDrafts } = useDatabaseMutation(saveExpiredDrafts, {
    onSuccess({ requiresSupport }) {
      if (requiresSupport) navigation.navigate('Support', { origin: 'edit' });
    },
    // The drafts stay in the database, and the next launch tries again.
    onError: () => undefined,
  });

  useEffect(() => saveDrafts(), [saveDrafts, journalDate]);
}
