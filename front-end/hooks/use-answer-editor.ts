import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { saveAnswerEdit } from '@/lib/day/conflict-answers';
import { detectSelfHarm } from '@/lib/safety/detect-self-harm';
import { cleanText } from '@/lib/text/clean-text';
import type { AnswerField, DateString, StoredDay } from '@/types/journal';
import type { ScreenProps } from '@/types/navigation';

import { useDatabaseMutation } from './mutations/use-database-mutation';
import { useExitGuard } from './use-exit-guard';

export interface EditedAnswer {
  date: DateString;
  field: AnswerField;
  /** The answer in the database, which sync can change. Null if the day does not exist. */
  storedText: string | null;
}

export function useAnswerEditor({ date, field, storedText }: EditedAnswer) {
  const navigation = useNavigation<ScreenProps<'EditAnswer'>['navigation']>();
  const [initialText] = useState(storedText ?? '');
  const { control } = useForm<Record<AnswerField, string>>({
    defaultValues: { [field]: initialText },
  });
  const text = cleanText(useWatch({ control, name: field }));
  const hasChanges = text !== initialText;
  const exitGuard = useExitGuard(hasChanges);
  const saving = useDatabaseMutation(saveAnswerEdit);

  function finishSave(savedDay: StoredDay | null | undefined) {
    const requiresSupport = detectSelfHarm(text);
    if (!savedDay) {
      if (requiresSupport) navigation.navigate('Support', { origin: 'edit' });
      return;
    }
    exitGuard.allowExit();
    if (requiresSupport) navigation.replace('Support', { origin: 'edit' });
    else navigation.goBack();
  }

  function saveAnswer() {
    if (hasChanges) saving.mutate({ date, field, text, initialText }, { onSettled: finishSave });
    else navigation.goBack();
  }

  return { control, text, exitGuard, isSaving: saving.isPending, saveAnswer };
}
