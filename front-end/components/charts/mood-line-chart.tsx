import { useId, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Path, Stop } from 'react-native-svg';

import { AppText } from '@/components/base/app-text';
import { MoodFace } from '@/components/day/mood-face';
import { MoodColors, Palette } from '@/constants/theme';
import { getDayDifference } from '@/lib/day/dates';
import { buildMonotonePath } from '@/lib/patterns/monotone-path';
import { describeMoods, type DayMood } from '@/lib/patterns/mood-statistics';
import { MOODS, type DateRange, type DateString } from '@/types/journal';

interface MoodLineChartProps {
  range: DateRange;
  /** The check-ins of `range`, oldest first. The line bridges a date without one. */
  days: DayMood[];
  labels: { date: DateString; text: string }[];
  /** When set, the line follows these mean moods and the days are drawn faintly behind it. */
  trend?: { date: DateString; mood: number }[];
}

const FACE_SIZE = 14;
const MOOD_ROW_HEIGHT = 22;
const PLOT_HEIGHT = MOOD_ROW_HEIGHT * MOODS.length;
const PLOT_INSET = { left: FACE_SIZE + 14, right: 8 };
const LABEL_WIDTH = 64;
const DOT_RADIUS = { min: 2.5, max: 5 };
/** Outlines on smaller, denser dots would make the line look dashed. */
const MIN_OUTLINED_DOT_RADIUS = 3.5;

function getY(mood: number): number {
  return PLOT_HEIGHT - (mood - 0.5) * MOOD_ROW_HEIGHT;
}

export function MoodLineChart({ range, days, labels, trend }: MoodLineChartProps) {
  const gradientId = useId();
  const [width, setWidth] = useState(0);
  const plotWidth = width - PLOT_INSET.left - PLOT_INSET.right;
  const dayWidth = plotWidth / Math.max(getDayDifference(range.endDate, range.startDate), 1);
  const dotRadius = Math.min(Math.max(dayWidth * 0.36, DOT_RADIUS.min), DOT_RADIUS.max);

  function getX(date: DateString): number {
    return PLOT_INSET.left + getDayDifference(date, range.startDate) * dayWidth;
  }

  const points = (trend ?? days).map(({ date, mood }) => ({ x: getX(date), y: getY(mood) }));
  const linePath = buildMonotonePath(points);
  const gridPath = MOODS.map((mood) => `M${FACE_SIZE + 6},${getY(mood)}H${width}`).join('');

  return (
    <View
      accessible
      role="img"
      aria-label={`Mood chart. ${describeMoods(days)}`}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      <View style={styles.plot}>
        {plotWidth > 0 && (
          <Svg width={width} height={PLOT_HEIGHT} style={StyleSheet.absoluteFill}>
            <Defs>
              <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
                <Stop offset={0} stopColor={MoodColors[3]} stopOpacity={0.26} />
                <Stop offset={1} stopColor={MoodColors[3]} stopOpacity={0} />
              </LinearGradient>
            </Defs>
            <Path d={gridPath} stroke={Palette.control} />
            {points.length > 1 && (
              <>
                <Path
                  d={`${linePath}V${PLOT_HEIGHT}H${points[0]?.x}Z`}
                  fill={`url(#${gradientId})`}
                />
                <Path
                  d={linePath}
                  fill="none"
                  stroke={Palette.link}
                  strokeWidth={2}
                  strokeLinecap="round"
                />
              </>
            )}
            {days.map(({ date, mood }) => (
              <Circle
                key={date}
                cx={getX(date)}
                cy={getY(mood)}
                r={dotRadius}
                fill={MoodColors[mood]}
                fillOpacity={trend ? 0.6 : 1}
                stroke={dotRadius < MIN_OUTLINED_DOT_RADIUS ? 'none' : Palette.sheet}
                strokeWidth={1.5}
              />
            ))}
          </Svg>
        )}
        {MOODS.map((mood) => (
          <MoodFace key={mood} mood={mood} size={FACE_SIZE} />
        ))}
      </View>
      <View style={styles.labels}>
        {plotWidth > 0 &&
          labels.map(({ date, text }) => (
            <AppText
              key={date}
              variant="caption"
              color={Palette.muted}
              maxFontSizeMultiplier={1.2}
              isCentered
              style={[styles.label, { left: getX(date) - LABEL_WIDTH / 2 }]}
            >
              {text}
            </AppText>
          ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  plot: { height: PLOT_HEIGHT, flexDirection: 'column-reverse', justifyContent: 'space-around' },
  labels: { height: 22 },
  label: { position: 'absolute', bottom: 0, width: LABEL_WIDTH },
});
