import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/base/app-text';
import { Icon } from '@/components/base/icon';
import { CardNote, TitledCard } from '@/components/base/titled-card';
import { MoodFace } from '@/components/day/mood-face';
import { SIGNAL_ICONS } from '@/components/health/health-labels';
import { Palette, Space } from '@/constants/theme';
import { MOOD_LABELS } from '@/content/labels';
import { describeHealthValue, formatHealthValue } from '@/lib/health/format-health-value';
import { describeComparison } from '@/lib/patterns/describe-comparison';
import type { ComparisonGroup, HealthComparison } from '@/lib/patterns/health-comparison';
import { formatCount } from '@/lib/text/format-count';
import type { HealthSignal } from '@/types/health';

interface GroupSummaryProps {
  group: ComparisonGroup;
  label: string;
  accessibilityLabel?: string;
}

const TITLES: Record<HealthSignal, string> = {
  sleepMinutes: 'Sleep and mood',
  steps: 'Steps and mood',
  mindfulMinutes: 'Mindful minutes and mood',
  daylightMinutes: 'Daylight and mood',
};

export function ComparisonCard({ comparison }: { comparison: HealthComparison }) {
  const { signal, threshold, upper, lower } = comparison;
  return (
    <TitledCard
      title={TITLES[signal]}
      accessory={<Icon name={SIGNAL_ICONS[signal]} size={16} color={Palette.link} />}
    >
      <View style={styles.groups}>
        <GroupSummary
          group={upper}
          label={`${formatHealthValue(signal, threshold)} or more`}
          accessibilityLabel={`${describeHealthValue(signal, threshold)} or more`}
        />
        <GroupSummary group={lower} label={signal === 'steps' ? 'Fewer' : 'Less'} />
      </View>
      <CardNote>{describeComparison(comparison)}</CardNote>
    </TitledCard>
  );
}

function GroupSummary({ group, label, accessibilityLabel = label }: GroupSummaryProps) {
  const dayCountText = formatCount(group.dayCount, 'day');
  const moodLabel = MOOD_LABELS[group.typicalMood];
  return (
    <View
      accessible
      role="group"
      aria-label={`${accessibilityLabel}: ${dayCountText}, around ${moodLabel}`}
      style={styles.group}
    >
      <MoodFace mood={group.typicalMood} />
      <View style={styles.texts}>
        <AppText variant="small">{label}</AppText>
        <AppText variant="caption" color={Palette.muted}>
          {dayCountText}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  groups: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: Space.sm,
  },
  group: {
    minWidth: '42%',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: Space.sm,
  },
  texts: { flexShrink: 1 },
});
