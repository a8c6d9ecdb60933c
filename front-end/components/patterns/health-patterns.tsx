import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/base/app-text';
import { PlaceholderBar } from '@/components/base/placeholder-bar';
import { CardNote, TitledCard } from '@/components/base/titled-card';
import { HEALTH_APP_NAME } from '@/components/health/health-labels';
import { HealthSwitchRow } from '@/components/health/health-switch-row';
import { Palette, Space } from '@/constants/theme';
import { useHealthAccess, useHealthSnapshots } from '@/hooks/queries/use-health';
import {
  getHealthRange,
  listHealthComparisons,
  MIN_GROUP_DAY_COUNT,
} from '@/lib/patterns/health-comparison';
import type { Patterns } from '@/lib/patterns/read-patterns';
import { HEALTH_SIGNALS } from '@/types/health';

import { ComparisonCard } from './comparison-card';

const TITLE = 'Health and mood';

export function HealthPatterns({ patterns }: { patterns: Patterns }) {
  const access = useHealthAccess();

  if (access !== 'connected') {
    return (
      <TitledCard title={TITLE}>
        <CardNote>
          See your mornings beside sleep, steps, mindful minutes and daylight. Morrow only reads
          them, and they never leave this phone.
        </CardNote>
        <View style={styles.switchRow}>
          <HealthSwitchRow />
        </View>
      </TitledCard>
    );
  }
  if (patterns.days.length < MIN_GROUP_DAY_COUNT * 2) return <TooFewDaysCard />;
  return <HealthComparisons patterns={patterns} />;
}

function HealthComparisons({ patterns: { range, days } }: { patterns: Patterns }) {
  const snapshots = useHealthSnapshots(getHealthRange(range));

  if (!snapshots) {
    return (
      <TitledCard title={TITLE}>
        <View accessible role="progressbar" aria-label="Reading health data" style={styles.bars}>
          <PlaceholderBar width="100%" height={36} />
          <PlaceholderBar width="70%" />
        </View>
      </TitledCard>
    );
  }

  if (snapshots.every((snapshot) => HEALTH_SIGNALS.every((signal) => snapshot[signal] === null))) {
    return (
      <TitledCard title={TITLE}>
        <CardNote>
          Nothing shared for these days. You choose what Morrow sees in {HEALTH_APP_NAME}, and it
          appears here beside your mornings.
        </CardNote>
      </TitledCard>
    );
  }

  const comparisons = listHealthComparisons(days, snapshots);
  if (comparisons.length === 0) return <TooFewDaysCard />;
  return (
    <>
      {comparisons.map((comparison) => (
        <ComparisonCard key={comparison.signal} comparison={comparison} />
      ))}
      <AppText variant="footnote" color={Palette.muted} isCentered>
        Each morning sits beside the night or day before it. That shows what went together, not why.
        Worked out on this phone only.
      </AppText>
    </>
  );
}

function TooFewDaysCard() {
  return (
    <TitledCard title={TITLE}>
      <CardNote>
        A comparison appears once there are {MIN_GROUP_DAY_COUNT} mornings on each side, such as
        after longer and shorter sleep. There is no hurry.
      </CardNote>
    </TitledCard>
  );
}

const styles = StyleSheet.create({
  switchRow: { marginBottom: -Space.md, borderTopWidth: 1, borderTopColor: Palette.hairline },
  bars: { gap: Space.md },
});
