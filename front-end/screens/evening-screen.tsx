import { StyleSheet } from 'react-native';

import { Button } from '@/components/base/button';
import { Canvas } from '@/components/base/canvas';
import { FadeUp } from '@/components/base/fade-up';
import { ScreenHeader } from '@/components/base/screen-header';
import { EveningQuestions } from '@/components/evening/evening-questions';
import { ExpiredEvening } from '@/components/evening/expired-evening';
import { ClosedDay } from '@/components/today/closed-day';
import { useDay } from '@/hooks/queries/use-day';
import { useInitialEveningDraft } from '@/hooks/queries/use-initial-drafts';
import { useEveningConversation } from '@/hooks/use-evening-conversation';
import { useJournalDate } from '@/stores/time-store';
import type { EveningDraft } from '@/types/device';
import type { Day } from '@/types/journal';
import type { ScreenProps } from '@/types/navigation';

interface EveningProps {
  initialDraft: EveningDraft;
  day: Day | null;
  onDone(): void;
}

export function EveningScreen({ navigation, route }: ScreenProps<'Evening'>) {
  const { date } = route.params;
  const initialDraft = useInitialEveningDraft(date);
  const day = useDay(date);

  if (!initialDraft || day === undefined) return <Canvas tone="dusk" />;
  return (
    <Evening
      // A reminder tap can give an open screen a later date.
      key={date}
      initialDraft={initialDraft}
      day={day}
      onDone={() => navigation.popTo('Tabs', { screen: 'Today' })}
    />
  );
}

function Evening({ initialDraft, day, onDone }: EveningProps) {
  const conversation = useEveningConversation(initialDraft);
  const journalDate = useJournalDate();
  const { phase } = conversation;

  if (day && (phase === 'reflecting' || phase === 'closed')) {
    return (
      <Canvas tone="dusk">
        <FadeUp style={styles.nightSky}>
          <ClosedDay
            day={day}
            isReflectionLoading={phase === 'reflecting'}
            header={<ScreenHeader title="Evening" exit="close" />}
            footer={<Button label="Done" isDoubleTapGuarded onPress={onDone} />}
          />
        </FadeUp>
      </Canvas>
    );
  }
  if (day && day.date < journalDate)
    return <ExpiredEvening draft={conversation.form.getValues()} />;
  return <EveningQuestions conversation={conversation} day={day} />;
}

const styles = StyleSheet.create({
  nightSky: { flex: 1 },
});
