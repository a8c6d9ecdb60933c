import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Sizes, Space } from '@/constants/theme';

import { AppText } from './app-text';
import { IconButton } from './icon-button';

interface ScreenHeaderProps {
  title?: string;
  /** `close` is for a full-screen layer, `back` for a pushed screen. */
  exit?: 'back' | 'close';
  /** Replaces the default action, which is to go back. */
  onExit?(): void;
  accessory?: ReactNode;
}

/** A row below the status bar. */
export function HeaderBar({ children }: PropsWithChildren) {
  const { top } = useSafeAreaInsets();
  return <View style={[styles.bar, { marginTop: Math.max(top, Space.sm) }]}>{children}</View>;
}

export function ScreenHeader({ title, exit = 'back', onExit, accessory }: ScreenHeaderProps) {
  const navigation = useNavigation();
  return (
    <HeaderBar>
      <IconButton
        icon={exit === 'back' ? 'arrow-left' : 'x'}
        accessibilityLabel={exit === 'back' ? 'Back' : 'Close'}
        onPress={onExit ?? (() => navigation.goBack())}
      />
      <View style={styles.title}>
        {title !== undefined && (
          <AppText variant="heading" role="heading" numberOfLines={2} maxFontSizeMultiplier={1.3}>
            {title}
          </AppText>
        )}
      </View>
      {accessory}
    </HeaderBar>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: Sizes.touchTarget + Space.sm + Space.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: Space.sm,
    paddingTop: Space.sm,
    paddingBottom: Space.md,
    paddingHorizontal: Sizes.screenMargin,
  },
  title: { flex: 1, marginLeft: 6 },
});
