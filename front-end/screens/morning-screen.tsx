import { Canvas } from '@/components/base/canvas';
import { ModelConsent } from '@/components/morning/model-consent';
import { MorningQuestions } from '@/components/morning/morning-questions';
import { PlanReveal } from '@/components/morning/plan-reveal';
import { useDay } from '@/hooks/queries/use-day';
import { useInitialMorningDraft } from '@/hooks/queries/use-initial-drafts';
import { useSettings } from '@/hooks/queries/use-settings';
import { useMorningConversation } from '@/hooks/use-morning-conversation';
import { useJournalDate } from '@/stores/time-store';
import type { MorningDraft } from '@/types/device';
import type { ScreenProps } from '@/types/navigation';

export function MorningScreen({ navigation }: ScreenProps<'Morning'>) {
  const { profile, session } = useSettings();
  const initialDraft = useInitialMorningDraft();

  if (session.sessionState === 'signed_in' && profile?.modelConsent === null)
    return <ModelConsent />;
  if (!initialDraft) return <Canvas />;
  return (
    <Morning
      initialDraft={initialDraft}
      onDone={() => navigation.popTo('Tabs', { screen: 'Today' })}
    />
  );
}

function Morning({ initialDraft, onDone }: { initialDraft: MorningDraft; onDone(): void }) {
  const conversation = useMorningConversation(initialDraft);
  const today = useDay(useJournalDate());

  if (!conversation.isSubmitted) {
    return <MorningQuestions conversation={conversation} isPlannedElsewhere={Boolean(today)} />;
  }
  return (
    <PlanReveal
      day={today ?? conversation.plannedDay}
      onUseQuickPlan={conversation.stopWaitingForModel}
      onDone={onDone}
    />
  );
}
