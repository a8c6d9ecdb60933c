import { useEffect, useRef, useState } from 'react';
import { useWatch } from 'react-hook-form';

import { saveMorningDraft } from '@/db/draft-repository';
import { addMorningText } from '@/lib/day/morning';
import { planMorning } from '@/lib/plan/plan-morning';
import { detectSelfHarm } from '@/lib/safety/detect-self-harm';
import type { MorningDraft } from '@/types/device';
import type { DateString } from '@/types/journal';

import { useDatabaseMutation } from './mutations/use-database-mutation';
import { useSettings } from './queries/use-settings';
import { useDraftForm } from './use-draft-form';
import { useShowSupport } from './use-show-support';

export type MorningConversation = ReturnType<typeof useMorningConversation>;

export function useMorningConversation(initialDraft: MorningDraft) {
  const form = useDraftForm<MorningDraft>(initialDraft, saveMorningDraft);
  const [step, mood, areaOverride, safetyFlag] = useWatch({
    control: form.control,
    name: ['step', 'mood', 'areasToday', 'safetyFlag'],
  });
  const profileAreas = useSettings().profile?.areas ?? [];
  const areasToday = areaOverride ?? profileAreas;
  const showSupport = useShowSupport('morning');

  const [isSubmitted, setIsSubmitted] = useState(false);
  const modelCallRef = useRef<AbortController>(null);
  const planMutation = useDatabaseMutation(planMorning, {
    onSuccess({ isFlaggedByModel }) {
      if (isFlaggedByModel) showSupport();
    },
  });
  const addTextMutation = useDatabaseMutation(addMorningText);

  // Leaving the screen ends the wait for the model, so Today has a plan at once.
  useEffect(() => () => modelCallRef.current?.abort(), []);

  function checkSafety(field: MorningDraft['step']) {
    if (!detectSelfHarm(form.getValues(field))) return;
    form.setValue('safetyFlag', true);
    showSupport();
  }

  function submitAnswers() {
    if (mood === null || modelCallRef.current) return;
    modelCallRef.current = new AbortController();
    setIsSubmitted(true);
    checkSafety('planInput');
    planMutation.mutate(
      { ...form.getValues(), mood, areasToday, signal: modelCallRef.current.signal },
      {
        onError() {
          modelCallRef.current = null;
          setIsSubmitted(false);
        },
      },
    );
  }

  function sendAnswer() {
    if (step === 'planInput') return submitAnswers();
    checkSafety('moodNote');
    form.setValue('step', 'planInput');
  }

  /** Adds the typed text to the day that another device planned. */
  function addTextToDay(date: DateString) {
    setIsSubmitted(true);
    checkSafety(step);
    addTextMutation.mutate({ ...form.getValues(), date }, { onError: () => setIsSubmitted(false) });
  }

  return {
    form,
    step,
    mood,
    areasToday,
    safetyFlag,
    isSubmitted,
    /** The day that this conversation planned, which stays on screen past 04:00. */
    plannedDay: planMutation.data?.day,
    sendAnswer,
    addTextToDay,
    stopWaitingForModel: () => modelCallRef.current?.abort(),
  };
}
