import { useSettings } from '@/hooks/queries/use-settings';
import { deleteAllData } from '@/lib/account/deletion';
import type { Settings } from '@/lib/profile/read-settings';

import { DeletionSheet } from './deletion-sheet';

function describeScope({ sessionState, accountId }: Settings['session']): string {
  if (sessionState === 'signed_in') {
    return "This removes all your days, recaps and settings from this phone, your backup and your other phones. It can't be undone. Your account stays.";
  }
  return accountId === null
    ? "This removes all your days, recaps and settings from this phone. It can't be undone."
    : 'This removes all your days, recaps and settings from this phone. The backup in your account stays: sign in first to delete that too.';
}

export function DeleteDataSheet({ onClose }: { onClose(): void }) {
  return (
    <DeletionSheet
      title="Delete all data?"
      description={describeScope(useSettings().session)}
      confirmLabel="Delete everything"
      successMessage="Your journal is deleted."
      runDeletion={deleteAllData}
      onClose={onClose}
    />
  );
}
