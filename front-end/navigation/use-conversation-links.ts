import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { Linking } from 'react-native';

import { findDay } from '@/db/day-reads';
import { useServices } from '@/hooks/use-services';
import { getJournalTime, isMorningHour } from '@/lib/day/journal-date';
import type { ReminderKind } from '@/types/services';

const CONVERSATION_URL = /\/(morning|evening)\/?$/;

/**
 * Opens a conversation from a reminder tap or from `morrow://morning` and `morrow://evening`.
 * A conversation that is no longer available leads to Today.
 */
export function useConversationLinks(): void {
  const { database, clock, reminders } = useServices();
  const navigation = useNavigation();

  const openConversation = useEffectEvent(async (kind: ReminderKind) => {
    const { journalDate, hour } = getJournalTime(clock);
    const day = await database.read((connection) => findDay(connection, journalDate));

    if (kind === 'morning' && !day && isMorningHour(hour)) {
      navigation.navigate('Morning', undefined, { pop: true });
    } else if (kind === 'evening' && day?.state === 'morning_done') {
      navigation.navigate('Evening', { date: journalDate }, { pop: true });
    } else {
      navigation.navigate('Tabs', { screen: 'Today' }, { pop: true });
    }
  });

  useEffect(() => reminders.addTapListener((kind) => void openConversation(kind)), [reminders]);

  useEffect(() => {
    function openUrl(url: string | null) {
      const kind = url?.match(CONVERSATION_URL)?.[1];
      if (kind === 'morning' || kind === 'evening') void openConversation(kind);
    }
    void Linking.getInitialURL().then(openUrl);
    const subscription = Linking.addEventListener('url', ({ url }) => openUrl(url));
    return () => subscription.remove();
  }, []);
}
