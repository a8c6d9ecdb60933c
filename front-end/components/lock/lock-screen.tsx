import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/base/app-text';
import { Button } from '@/components/base/button';
import { Glow } from '@/components/base/glow';
import { IconTile } from '@/components/base/icon-tile';
import { Wordmark } from '@/components/base/logo';
import { HeaderBar } from '@/components/base/screen-header';
import { useDisplayVariant } from '@/components/base/screen-title';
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
  const titleVariant = useDisplayVariant();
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
        <View style={styles.headline}>
          <View style={styles.emblem}>
            <Glow color={Palette.sun} opacity={0.16} radius={120} />
            <IconTile icon="lock" size={72} />
          </View>
          <AppText variant={titleVariant} role="heading" isCentered>
            Morrow is locked
          </AppText>
          <AppText color={Palette.secondary} isCentered>
            Your days are just as you left them.
          </AppText>
        </View>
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
  headline: { flexGrow: 1, justifyContent: 'center', gap: Space.sm, paddingTop: Space.xxl },
  emblem: { alignItems: 'center', justifyContent: 'center', marginBottom: Space.lg },
  // The height is reserved, so that the horizon stays in position when the button appears.
  actions: { minHeight: Sizes.button * 2, justifyContent: 'flex-end', gap: Space.lg },
});
