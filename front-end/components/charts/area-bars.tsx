import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/base/app-text';
import { AreaColors, Palette, Radii, Space } from '@/constants/theme';
import type { AreaCount } from '@/db/task-counts';
import { formatCount } from '@/lib/text/format-count';

interface AreaBarsProps {
  counts: AreaCount[];
}

const ROW_HEIGHT = 28;
const BAR_HEIGHT = 10;
/** Keeps the bar of a single task from filling the row. */
const MIN_SCALE_COUNT = 4;

/** Bars are relative to the largest count and have no track, so that none implies a target. */
export function AreaBars({ counts }: AreaBarsProps) {
  const rows = counts
    .filter(({ doneCount }) => doneCount > 0)
    .sort((first, second) => second.doneCount - first.doneCount);
  const scaleCount = Math.max(MIN_SCALE_COUNT, ...rows.map(({ doneCount }) => doneCount));
  const description = rows
    .map(({ area, doneCount }) => `${area}: ${formatCount(doneCount, 'thing')} done`)
    .join(', ');

  // Two columns, so that the bars align after the longest name at each text size.
  return (
    <View accessible role="img" aria-label={description} style={styles.chart}>
      <View>
        {rows.map(({ area }) => (
          <View key={area} style={styles.row}>
            <AppText variant="label" maxFontSizeMultiplier={1.6}>
              {area}
            </AppText>
          </View>
        ))}
      </View>
      <View style={styles.bars}>
        {rows.map(({ area, doneCount }) => (
          <View key={area} style={styles.row}>
            <View
              style={[styles.bar, { flexGrow: doneCount, backgroundColor: AreaColors[area] }]}
            />
            <AppText variant="caption" color={Palette.secondary} maxFontSizeMultiplier={1.6}>
              {String(doneCount).padEnd(String(scaleCount).length, '\u00a0')}
            </AppText>
            <View style={{ flexGrow: scaleCount - doneCount }} />
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', gap: Space.lg },
  bars: { flex: 1 },
  row: { flexGrow: 1, minHeight: ROW_HEIGHT, flexDirection: 'row', alignItems: 'center' },
  bar: {
    minWidth: BAR_HEIGHT,
    height: BAR_HEIGHT,
    marginRight: Space.sm,
    borderRadius: Radii.round,
  },
});
