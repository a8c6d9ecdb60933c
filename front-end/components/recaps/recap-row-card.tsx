import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/base/app-text';
import { Card } from '@/components/base/card';
import { Icon } from '@/components/base/icon';
import { Touchable } from '@/components/base/touchable';
import { Palette, Radii, Space } from '@/constants/theme';
import { NOT_ENOUGH_DAYS } from '@/content/recap-labels';
import { formatPeriodRange } from '@/lib/recap/periods';
import type { RecapRow } from '@/lib/recap/read-recaps';
import { useJournalTime } from '@/stores/time-store';
import type { Recap, RecapKind } from '@/types/journal';

import { formatCounts } from './format-counts';
import { MoodStrip } from './mood-strip';
import { PendingRecap, WriteOnPhoneButton } from './pending-recap';

interface RecapRowCardProps {
  kind: RecapKind;
  row: RecapRow;
}

// The minimum length skips the full stop of a leading abbreviation.
const FIRST_SENTENCE = /^.{20,}?[.?]”?(?= [A-Z])/;

export const RecapRowCard = memo(function RecapRowCard({ kind, row }: RecapRowCardProps) {
  const navigation = useNavigation();
  const { range, summary } = row;
  const title = formatPeriodRange(kind, range, useJournalTime().calendarDate);

  if (!summary) {
    return (
      <View accessible style={styles.gapRow}>
        <AppText variant="heading" color={Palette.secondary}>
          {title}
        </AppText>
        <AppText variant="small" color={Palette.muted}>
          {NOT_ENOUGH_DAYS}
        </AppText>
      </View>
    );
  }
  return (
    <Card style={styles.card}>
      <Touchable
        onPress={() => navigation.navigate('RecapDetail', { kind, periodStart: range.startDate })}
        style={styles.content}
      >
        <View style={styles.titleLine}>
          <AppText variant="heading" style={styles.title}>
            {title}
          </AppText>
          <Icon name="chevron-right" size={18} color={Palette.muted} />
        </View>
        <MoodStrip summary={summary} />
        {summary.recap ? <RecapExcerpt recap={summary.recap} /> : <PendingRecap period={summary} />}
        <AppText variant="caption" color={Palette.muted}>
          {formatCounts(summary)}
        </AppText>
      </Touchable>
      {!summary.recap && <WriteOnPhoneButton period={summary} />}
    </Card>
  );
});

function RecapExcerpt({ recap }: { recap: Recap }) {
  return (
    <>
      <AppText variant="small" numberOfLines={3}>
        {FIRST_SENTENCE.exec(recap.worked)?.[0] ?? recap.worked}
      </AppText>
      <AppText variant="small" color={Palette.secondary} numberOfLines={3}>
        <AppText variant="label" color={Palette.sun}>
          Next:
        </AppText>
        {` ${recap.suggestion}`}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: Space.lg },
  content: { gap: 10 },
  titleLine: { flexDirection: 'row', alignItems: 'center', gap: Space.sm },
  title: { flex: 1 },
  gapRow: {
    gap: Space.xs,
    padding: Space.lg,
    borderRadius: Radii.card,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: Palette.hairlineStrong,
  },
});
