import { StyleSheet } from 'react-native';

import { AppText } from '@/components/base/app-text';
import { Card } from '@/components/base/card';
import { Palette, Space } from '@/constants/theme';

interface QuoteCardProps {
  title: string;
  text: string;
  numberOfLines?: number;
}

/** A sun-tinted card for words worth rereading. */
export function QuoteCard({ title, text, numberOfLines }: QuoteCardProps) {
  return (
    <Card tint={Palette.sun} style={styles.card}>
      <AppText variant="eyebrow" color={Palette.sun}>
        {title}
      </AppText>
      <AppText numberOfLines={numberOfLines}>{text}</AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: Space.sm - 2 },
});
