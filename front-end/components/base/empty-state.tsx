import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { Palette, Space } from '@/constants/theme';
import { useIsShortWindow } from '@/hooks/use-is-short-window';

import { AppText } from './app-text';
import { Glow } from './glow';
import type { IconName } from './icon';
import { IconTile } from './icon-tile';

interface EmptyStateProps extends PropsWithChildren {
  icon: IconName;
  title: string;
  message: string;
}

/** Explains an empty or error state. Its children are the buttons for what to do next. */
export function EmptyState({ icon, title, message, children }: EmptyStateProps) {
  const isShortWindow = useIsShortWindow();
  return (
    <View style={styles.container}>
      <View style={styles.illustration}>
        <Glow color={Palette.sun} opacity={0.14} radius={isShortWindow ? 60 : 110} />
        <IconTile icon={icon} size={64} />
      </View>
      <AppText variant="title" role="heading" isCentered>
        {title}
      </AppText>
      <AppText color={Palette.secondary} isCentered>
        {message}
      </AppText>
      {Boolean(children) && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: 10,
    paddingVertical: Space.xxl,
    paddingHorizontal: Space.sm,
  },
  illustration: { alignItems: 'center', justifyContent: 'center', marginBottom: Space.md },
  actions: { gap: 10, marginTop: Space.lg },
});
