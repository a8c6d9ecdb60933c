import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { showToast } from '@/hooks/feedback';
import { useServices } from '@/hooks/use-services';
import { exportJournal } from '@/lib/export/export-journal';

export const EXPORT_FAILURE_MESSAGE =
  "The file couldn't be made. Check that this phone has free space, then try again.";

interface ExportCallbacks {
  /** Called when the share sheet has closed, whether or not the file was saved. */
  onSuccess?(): void;
  /** Replaces the default toast. */
  onError?(): void;
}

export function useExportJournal({
  onSuccess,
  onError = () => showToast(EXPORT_FAILURE_MESSAGE),
}: ExportCallbacks = {}) {
  const services = useServices();
  const [progress, setProgress] = useState(0);
  const { mutate, isPending, isError } = useMutation({
    mutationFn: () => exportJournal(services, setProgress),
    onMutate: () => setProgress(0),
    onSuccess,
    onError,
  });
  return { exportJournal: () => mutate(), isExporting: isPending, hasFailed: isError, progress };
}
