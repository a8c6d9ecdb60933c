import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useForm, type DefaultValues, type FieldValues } from 'react-hook-form';

import type { SqlConnection } from '@/types/database';

import { showToast } from './feedback';
import { DATABASE_QUERY_KEY } from './query-keys';
import { useServices } from './use-services';

/** A form that saves each change as a draft, so that its text survives a killed app. */
export function useDraftForm<Draft extends FieldValues>(
  initialDraft: Draft & DefaultValues<Draft>,
  saveDraft: (connection: SqlConnection, draft: Draft) => Promise<void>,
) {
  const { database } = useServices();
  const queryClient = useQueryClient();
  const form = useForm<Draft>({ defaultValues: initialDraft });

  useEffect(() => {
    let hasReportedFailure = false;

    function reportFailure() {
      if (!hasReportedFailure) showToast("Your draft isn't saving. Your words are still here.");
      hasReportedFailure = true;
    }

    const unsubscribe = form.subscribe({
      formState: { values: true },
      callback({ values }) {
        database.transact((connection) => saveDraft(connection, values)).catch(reportFailure);
      },
    });
    return () => {
      unsubscribe();
      // Today shows whether a draft is waiting.
      void queryClient.invalidateQueries({ queryKey: DATABASE_QUERY_KEY });
    };
  }, [database, form, queryClient, saveDraft]);

  return form;
}
