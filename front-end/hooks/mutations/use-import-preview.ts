import { useMutation } from '@tanstack/react-query';

import { showToast } from '@/hooks/feedback';
import { useServices } from '@/hooks/use-services';
import { previewImport } from '@/lib/export/preview-import';
import type { PickedFile } from '@/types/services';

/** Picks a file and reads it. `preview` stays idle while the picker is open and if it is cancelled. */
export function useImportPreview() {
  const services = useServices();
  const preview = useMutation({
    mutationFn: (pickedFile: PickedFile) => previewImport(services, pickedFile),
    // The result holds a whole journal, so it is released as soon as it is reset.
    gcTime: 0,
    // The sheet shows the cause.
    onError: () => undefined,
  });
  const picker = useMutation({
    mutationFn: () => services.fileStorage.pickFile(),
    onSuccess(pickedFile) {
      if (pickedFile) preview.mutate(pickedFile);
    },
    onError: () => showToast("That file couldn't be opened. Please try again."),
  });

  function pickFile() {
    if (!picker.isPending) picker.mutate();
  }
  return { pickFile, preview };
}
