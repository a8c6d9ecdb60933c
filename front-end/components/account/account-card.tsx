import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/base/app-text';
import { Card } from '@/components/base/card';
import { Icon, type IconName } from '@/components/base/icon';
import { TextButton } from '@/components/base/text-button';
import { Palette, Space } from '@/constants/theme';
import { useBackupStatus } from '@/hooks/queries/use-backup-status';
import { useSettings } from '@/hooks/queries/use-settings';
import { useClockValue } from '@/hooks/use-clock-value';
import { describeBackupStatus, isBackedUp } from '@/lib/account/backup-status';
import { useSyncStore } from '@/stores/sync-store';

import { SignOutSheet } from './sign-out-sheet';

interface StatusCardProps {
  icon: IconName;
  iconColor: string;
  title: string;
  caption: string;
  actionLabel: string;
  onAction(): void;
}

const SIGNED_OUT_CONTENT = {
  signed_out: {
    icon: 'smartphone',
    iconColor: Palette.link,
    title: 'Only on this phone',
    caption: 'Not backed up',
  },
  expired: {
    icon: 'cloud-off',
    iconColor: Palette.sun,
    title: 'Sign-in expired',
    caption: 'Your days are kept',
  },
} as const;

export function AccountCard() {
  const navigation = useNavigation();
  const { sessionState } = useSettings().session;
  if (sessionState === 'signed_in') return <SignedInCard />;
  return (
    <StatusCard
      {...SIGNED_OUT_CONTENT[sessionState]}
      actionLabel="Sign in"
      onAction={() => navigation.navigate('SignIn')}
    />
  );
}

function SignedInCard() {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const status = useBackupStatus();
  const isSyncing = useSyncStore((state) => state.isSyncing);
  const caption = useClockValue((now) =>
    status ? describeBackupStatus(status, isSyncing, now) : 'Checking…',
  );
  const isWaiting = status !== undefined && !isBackedUp(status);

  return (
    <>
      <StatusCard
        icon={isWaiting ? 'upload-cloud' : 'cloud'}
        iconColor={isWaiting ? Palette.link : Palette.done}
        title="Signed in"
        caption={caption}
        actionLabel="Sign out"
        onAction={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <SignOutSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

function StatusCard({ icon, iconColor, title, caption, actionLabel, onAction }: StatusCardProps) {
  return (
    <Card style={styles.card}>
      <Icon name={icon} size={22} color={iconColor} />
      <View accessible style={styles.texts}>
        <AppText variant="strong">{title}</AppText>
        <AppText variant="caption" color={Palette.muted}>
          {caption}
        </AppText>
      </View>
      <TextButton label={actionLabel} onPress={onAction} style={styles.action} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: Space.md, paddingVertical: Space.md },
  texts: { flex: 1 },
  action: { maxWidth: '35%' },
});
