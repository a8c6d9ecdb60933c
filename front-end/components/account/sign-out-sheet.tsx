import { Button } from '@/components/base/button';
import { Sheet } from '@/components/base/sheet';
import { TextButton } from '@/components/base/text-button';
import { useDatabaseMutation } from '@/hooks/mutations/use-database-mutation';
import { signOut } from '@/lib/account/session';

import { UnsyncedDaysNotice } from './unsynced-days-notice';

export function SignOutSheet({ onClose }: { onClose(): void }) {
  const { mutate: runSignOut, isPending, variables: choice } = useDatabaseMutation(signOut);
  const isRemoving = isPending && choice === 'remove';
  const isKeeping = isPending && choice === 'keep';

  return (
    <Sheet
      title="Sign out?"
      description="Your backup stays in your account. You can keep the journal on this phone too, or remove it."
      onClose={onClose}
      isLocked={isPending}
    >
      <UnsyncedDaysNotice />
      <Button
        label="Keep it on this phone"
        isBusy={isKeeping}
        isDisabled={isRemoving}
        onPress={() => runSignOut('keep')}
      />
      <Button
        label="Remove from this phone"
        variant="secondary"
        isBusy={isRemoving}
        isDisabled={isKeeping}
        onPress={() => runSignOut('remove')}
      />
      <TextButton label="Stay signed in" isDisabled={isPending} onPress={onClose} />
    </Sheet>
  );
}
