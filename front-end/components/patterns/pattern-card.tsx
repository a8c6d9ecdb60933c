import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/base/app-text';
import { Card } from '@/components/base/card';
import { Eyebrow } from '@/components/base/section';
import { Palette } from '@/constants/theme';

interface PatternCardProps extends PropsWithChildren {
  title: string;
  accessory?: ReactNode;
}

export function PatternCard({ title, accessory, children }: PatternCardProps) {
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <View style={styles.title}>
          <Eyebrow>{title}</Eyebrow>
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
  header: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1 },
});
