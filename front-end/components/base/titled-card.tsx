import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Palette, Space } from '@/constants/theme';

import { AppText } from './app-text';
import { Card } from './card';
import { Eyebrow } from './section';

interface TitledCardProps extends PropsWithChildren {
  title: string;
  titleColor?: string;
  /** Shown at the end of the title's row. */
  accessory?: ReactNode;
}

export function TitledCard({ title, titleColor, accessory, children }: TitledCardProps) {
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <View style={styles.title}>
          <Eyebrow color={titleColor}>{title}</Eyebrow>
        </View>
        {accessory}
      </View>
      {children}
    </Card>
  );
}

export function CardNote({ children }: PropsWithChildren) {
  return (
    <AppText variant="small" color={Palette.secondary}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10 },
  header: { flexDirection: 'row', alignItems: 'center', gap: Space.sm },
  title: { flex: 1 },
});
