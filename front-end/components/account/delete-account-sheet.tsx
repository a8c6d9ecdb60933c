import { deleteAccount } from '@/lib/account/deletion';

import { DeletionSheet } from './deletion-sheet';

export function DeleteAccountSheet({ onClose }: { onClose(): void }) {
  return (
    <DeletionSheet
      title="Delete your account?"
      description="This deletes your account and its backup, and removes the journal from every signed-in phone. It can't be undone."
      confirmLabel="Delete my account"
      successMessage="Your account and journal are deleted."
      runDeletion={deleteAccount}
      onClose={onClose}
    />
  );
}
