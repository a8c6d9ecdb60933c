import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/base/app-text';
import { Card } from '@/components/base/card';
import type { IconName } from '@/components/base/icon';
import { IconTile } from '@/components/base/icon-tile';
import { ProgressBar } from '@/components/base/progress-bar';
import { Palette } from '@/constants/theme';

interface FileSummaryCardProps {
  icon: IconName;
  title: string;
  detail: string;
  /** Shows a progress bar while it is set. */
  progress?: { accessibilityLabel: string; fraction: number };
}

export function FileSummaryCard({ icon, title, detail, progress }: FileSummaryCardProps) {
  return (
    <Card style={styles.card}>
      <View accessible style={styles.summary}>
        <IconTile icon={icon} />
        <View style={styles.texts}>
          <AppText variant="heading">{title}</AppText>
          <AppText variant="small" color={Palette.secondary}>
            {detail}
          </AppText>
        </View>
      </View>
      {progress && <ProgressBar {...progress} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 14 },
  summary: { flexDirection: 'row', alignItems: 'center', gap: 14 },
  texts: { flex: 1 },
});
