import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { ActionRow } from '@/components/base/action-row';
import { CardList } from '@/components/base/card';
import { Palette } from '@/constants/theme';
import { useBackupStatus } from '@/hooks/queries/use-backup-status';
import { useSettings } from '@/hooks/queries/use-settings';
import { useClockValue } from '@/hooks/use-clock-value';
import { describeBackupStatus, isBackedUp } from '@/lib/account/backup-status';
import { useSyncStore } from '@/stores/sync-store';

import { SignOutSheet } from './sign-out-sheet';

const SIGNED_OUT_CONTENT = {
  signed_out: {
    icon: 'smartphone',
    iconColor: Palette.link,
    title: 'Only on this phone',
    status: 'Not backed up',
  },
  expired: {
    icon: 'cloud-off',
    iconColor: Palette.sun,
    title: 'Sign-in expired',
    status: 'Your days are kept',
  },
} as const;

export function AccountCard() {
  const navigation = useNavigation();
  const { sessionState } = useSettings().session;
  return (
    <CardList>
      {sessionState === 'signed_in' ? (
        <SignedInRow />
      ) : (
        <ActionRow
          {...SIGNED_OUT_CONTENT[sessionState]}
          actionLabel="Sign in"
          onAction={() => navigation.navigate('SignIn')}
        />
      )}
    </CardList>
  );
}

function SignedInRow() {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const status = useBackupStatus();
  const isSyncing = useSyncStore((state) => state.isSyncing);
  const statusText = useClockValue((now) =>
    status ? describeBackupStatus(status, isSyncing, now) : 'Checking…',
  );
  const isWaiting = status !== undefined && !isBackedUp(status);

  return (
    <>
      <ActionRow
        icon={isWaiting ? 'upload-cloud' : 'cloud'}
        iconColor={isWaiting ? Palette.link : Palette.done}
        title="Signed in"
        status={statusText}
        actionLabel="Sign out"
        onAction={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <SignOutSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
