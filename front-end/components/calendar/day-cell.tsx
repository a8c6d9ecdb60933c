import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { AppText } from '@/components/base/app-text';
import { Touchable } from '@/components/base/touchable';
import { AreaColors, Palette, Radii, Space } from '@/constants/theme';
import type { DaySummary } from '@/db/day-summaries';
import { describeDay } from '@/lib/calendar/calendar-labels';
import { parseDate } from '@/lib/day/dates';
import type { Area, DateString } from '@/types/journal';

import { DayFace } from './day-face';

interface DayCellProps {
  date: DateString;
  /** Undefined for a skipped date and for a future date, which must look the same. */
  summary: DaySummary | undefined;
  isToday: boolean;
  onPress(): void;
}

const FACE_SIZE = 36;
const DOT_RADIUS = 2.5;
const DOT_PITCH = 8;

export function DayCell({ date, summary, isToday, onPress }: DayCellProps) {
  return (
    <Touchable
      aria-label={describeDay(date, summary)}
      accessibilityHint={isToday ? 'Today' : undefined}
      onPress={onPress}
      style={[styles.cell, isToday && styles.today]}
    >
      <AppText
        variant={summary ? 'tag' : 'caption'}
        color={summary || isToday ? Palette.primary : Palette.muted}
      >
        {parseDate(date).date()}
      </AppText>
      <DayFace mood={summary?.mood} size={FACE_SIZE} />
      <View style={styles.dots}>{summary && <AreaDots areas={summary.areasToday} />}</View>
    </Touchable>
  );
}

function AreaDots({ areas }: { areas: Area[] }) {
  return (
    <Svg width={areas.length * DOT_PITCH} height={DOT_RADIUS * 2} aria-hidden>
      {areas.map((area, index) => (
        <Circle
          key={area}
          cx={(index + 0.5) * DOT_PITCH}
          cy={DOT_RADIUS}
          r={DOT_RADIUS}
          fill={AreaColors[area]}
        />
      ))}
    </Svg>
  );
}

const styles = StyleSheet.create({
  cell: {
    alignItems: 'center',
    gap: Space.xs,
    paddingTop: Space.xs,
    paddingBottom: 7,
    borderRadius: Radii.button,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  today: { borderColor: Palette.link, backgroundColor: Palette.controlSelected },
  dots: { height: DOT_RADIUS * 2 },
});
