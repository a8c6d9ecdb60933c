import { useSettings } from '@/hooks/queries/use-settings';
import { deleteAllData } from '@/lib/account/deletion';
import type { Settings } from '@/lib/profile/read-settings';

import { DeletionRow } from './deletion-row';

function describeScope({ sessionState, accountId }: Settings['session']): string {
  if (sessionState === 'signed_in') {
    return "Every day, recap and setting goes from this phone, your backup and your other phones. Your account stays. This can't be undone.";
  }
  return accountId === null
    ? "Every day, recap and setting goes from this phone. This can't be undone."
    : 'Every day, recap and setting goes from this phone. The backup in your account stays: sign in first to delete that too.';
}

export function DeleteDataRow() {
  return (
    <DeletionRow
      icon="trash-2"
      label="Delete all data"
      title="Delete all data?"
      description={describeScope(useSettings().session)}
      confirmLabel="Delete everything"
      successMessage="Your journal is deleted."
      runDeletion={deleteAllData}
    />
  );
}
