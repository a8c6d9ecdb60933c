import { hasErrorCode } from '@/api/api-error';
import { AppText } from '@/components/base/app-text';
import { Button } from '@/components/base/button';
import { Notice } from '@/components/base/notice';
import { Sheet } from '@/components/base/sheet';
import { TextButton } from '@/components/base/text-button';
import { Palette } from '@/constants/theme';
import { showToast } from '@/hooks/feedback';
import { useDatabaseMutation } from '@/hooks/mutations/use-database-mutation';
import { useExportJournal } from '@/hooks/mutations/use-export-journal';
import { describeDeletionError } from '@/lib/account/error-messages';
import type { Services } from '@/types/services';

interface DeletionSheetProps {
  title: string;
  description: string;
  confirmLabel: string;
  successMessage: string;
  runDeletion(services: Services): Promise<void>;
  onClose(): void;
}

/** The confirmation, progress and failure of a deletion, with an offer to export first. */
export function DeletionSheet(props: DeletionSheetProps) {
  const { title, description, confirmLabel, successMessage, runDeletion, onClose } = props;
  const { exportJournal, isExporting } = useExportJournal();
  const deletion = useDatabaseMutation(runDeletion, {
    onSuccess: () => showToast(successMessage),
    onError(error) {
      // The phone is now signed out, so a second attempt would not reach the account.
      if (!hasErrorCode(error, 'unauthorized')) return;
      showToast(describeDeletionError(error));
      onClose();
    },
  });

  return (
    <Sheet title={title} description={description} onClose={onClose} isLocked={deletion.isPending}>
      <AppText variant="small" color={Palette.secondary}>
        A subscription carries on until you cancel it in the store.
      </AppText>
      {deletion.error && <Notice message={describeDeletionError(deletion.error)} />}
      <Button
        label="Export first"
        icon="share"
        variant="secondary"
        isBusy={isExporting}
        isDisabled={deletion.isPending}
        onPress={exportJournal}
      />
      <Button
        label={deletion.isPending ? 'Deleting…' : confirmLabel}
        variant="destructive"
        isBusy={deletion.isPending}
        isDisabled={isExporting}
        onPress={() => deletion.mutate()}
      />
      <TextButton label="Cancel" isDisabled={deletion.isPending} onPress={onClose} />
    </Sheet>
  );
}
