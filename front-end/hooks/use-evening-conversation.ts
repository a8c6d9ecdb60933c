import { useState } from 'react';
import { useWatch } from 'react-hook-form';

import { saveEveningDraft } from '@/db/draft-repository';
import { setSafetyFlag } from '@/lib/day/answers';
import { closeDay } from '@/lib/day/evening';
import { updateDay, type JournalServices } from '@/lib/day/update-day';
import { reflectOnDay } from '@/lib/plan/reflect-on-day';
import { detectSelfHarm } from '@/lib/safety/detect-self-harm';
import type { EveningDraft } from '@/types/device';
import type { DateString, StoredDay } from '@/types/journal';

import { playHaptic } from './feedback';
import { useDatabaseMutation } from './mutations/use-database-mutation';
import { useDraftForm } from './use-draft-form';
import { useShowSupport } from './use-show-support';

export type EveningConversation = ReturnType<typeof useEveningConversation>;

function flagDay(services: JournalServices, date: DateString) {
  return updateDay(services, date, setSafetyFlag);
}

export function useEveningConversation(initialDraft: EveningDraft) {
  const form = useDraftForm<EveningDraft>(initialDraft, saveEveningDraft);
  const step = useWatch({ control: form.control, name: 'step' });
  const [hasReachedReview, setHasReachedReview] = useState(step === 'review');
  const [phase, setPhase] = useState<'writing' | 'saving' | 'reflecting' | 'closed'>('writing');
  const showSupport = useShowSupport('evening');

  const flagMutation = useDatabaseMutation(flagDay);
  const closeMutation = useDatabaseMutation(closeDay);
  const reflectMutation = useDatabaseMutation(reflectOnDay, {
    onSuccess({ isFlaggedByModel }) {
      if (isFlaggedByModel) showSupport();
    },
    // The day is closed and has its library reflection.
    onError: () => undefined,
  });

  function sendAnswer() {
    if (step === 'review') return;
    if (detectSelfHarm(form.getValues(step))) {
      flagMutation.mutate(initialDraft.date);
      showSupport();
    }
    const isLastAnswer = step === 'eveningCarry' || hasReachedReview;
    setHasReachedReview(isLastAnswer);
    form.setValue('step', isLastAnswer ? 'review' : 'eveningCarry');
  }

  function startReflection(savedDay: StoredDay | null) {
    if (savedDay?.state !== 'closed') return setPhase('writing');
    playHaptic('success');
    setPhase('reflecting');
    reflectMutation.mutate(savedDay, { onSettled: () => setPhase('closed') });
  }

  function submitAnswers() {
    setPhase('saving');
    closeMutation.mutate(form.getValues(), {
      onSuccess: startReflection,
      onError: () => setPhase('writing'),
    });
  }

  return { form, step, phase, isFlagged: !flagMutation.isIdle, sendAnswer, submitAnswers };
}
