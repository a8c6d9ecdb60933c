import { deleteAccount } from '@/lib/account/deletion';

import { DeletionRow } from './deletion-row';

export function DeleteAccountRow() {
  return (
    <DeletionRow
      icon="user-x"
      label="Delete account"
      title="Delete your account?"
      description="Your account and its backup go, and the journal is removed from every phone that is signed in. This can't be undone."
      confirmLabel="Delete my account"
      successMessage="Your account and journal are deleted."
      runDeletion={deleteAccount}
    />
  );
}
