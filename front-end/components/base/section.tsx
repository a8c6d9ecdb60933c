import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { Palette, Space } from '@/constants/theme';

import { AppText } from './app-text';

export function Eyebrow({
  color = Palette.muted,
  children,
}: PropsWithChildren<{ color?: string }>) {
  return (
    <AppText variant="eyebrow" role="heading" color={color}>
      {children}
    </AppText>
  );
}

/** An eyebrow above a group of cards. */
export function Section({ title, children }: PropsWithChildren<{ title: string }>) {
  return (
    <View style={styles.section}>
      <Eyebrow>{title}</Eyebrow>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 10, marginTop: Space.xs },
});
