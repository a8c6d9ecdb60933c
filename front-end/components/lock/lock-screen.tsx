import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/base/app-text';
import { Button } from '@/components/base/button';
import { EmptyState } from '@/components/base/empty-state';
import { Wordmark } from '@/components/base/logo';
import { HeaderBar } from '@/components/base/screen-header';
import { SkyScreen } from '@/components/sky/sky-screen';
import { Palette, Sizes, Space } from '@/constants/theme';
import { useIsShortWindow } from '@/hooks/use-is-short-window';

interface LockScreenProps {
  /** Whether the system prompt was dismissed. */
  isCancelled: boolean;
  onUnlock(): void;
}

export function LockScreen({ isCancelled, onUnlock }: LockScreenProps) {
  const isShortWindow = useIsShortWindow();
  return (
    <SkyScreen
      phase="night"
      isSkyFlexible
      horizonHeight={isShortWindow ? 90 : 150}
      header={
        <HeaderBar>
          <Wordmark />
        </HeaderBar>
      }
      headline={
        <EmptyState
          icon="lock"
          title="Morrow is locked"
          message="Your days are just as you left them."
        />
      }
    >
      <View style={styles.actions}>
        {isCancelled && (
          <>
            <AppText variant="small" color={Palette.secondary} isCentered>
              Use your face, fingerprint or passcode.
            </AppText>
            <Button label="Unlock" icon="unlock" onPress={onUnlock} />
          </>
        )}
      </View>
    </SkyScreen>
  );
}

const styles = StyleSheet.create({
  // The height is reserved, so that the horizon stays in position when the button appears.
  actions: { minHeight: Sizes.button * 2, justifyContent: 'flex-end', gap: Space.lg },
});
