import { useState } from 'react';

import { playHaptic, showToast } from '@/hooks/feedback';
import type { ExportFile } from '@/lib/export/export-format';
import { importJournal } from '@/lib/export/import-journal';
import { formatCount } from '@/lib/text/format-count';

import { useDatabaseMutation } from './use-database-mutation';

export function useImportJournal(onImported: () => void) {
  const [progress, setProgress] = useState(0);
  const { mutate, isPending, isError } = useDatabaseMutation(
    (services, file: ExportFile) => {
      setProgress(0);
      return importJournal(services, file, setProgress);
    },
    {
      onSuccess(addedDayCount) {
        onImported();
        // The second import of a double tap adds nothing, and must not replace the first toast.
        if (addedDayCount === 0) return;
        playHaptic('success');
        showToast(`${formatCount(addedDayCount, 'day')} added to your journal.`);
      },
      // The sheet shows the failure beside its retry button.
      onError: () => undefined,
    },
  );
  return { importJournal: mutate, isImporting: isPending, hasFailed: isError, progress };
}
