import Svg, { Circle, Path } from 'react-native-svg';

import { MoodColors, Palette } from '@/constants/theme';
import type { Mood } from '@/types/journal';

const OPEN_EYES = 'M14.5 15.5v2M25.5 15.5v2';

const FEATURE_PATHS: Record<Mood, string> = {
  1: 'M11 16.5q3 2.6 6 0M23 16.5q3 2.6 6 0M14 28.4q6-5 12 0',
  2: `${OPEN_EYES}M14 27.5q6-2.5 12 0`,
  3: `${OPEN_EYES}M14 26.5h12`,
  4: `${OPEN_EYES}M14 24.8q6 4.5 12 0`,
  5: 'M11 17q3-4 6 0M23 17q3-4 6 0M14 23.4q6 8 12 0',
};

/** Decorative: the text or control beside it names the mood. */
export function MoodFace({ mood, size = 36 }: { mood: Mood; size?: number }) {
  return (
    <Svg width={size} height={size} viewBox="0 0 40 40" aria-hidden>
      <Circle cx={20} cy={20} r={20} fill={MoodColors[mood]} />
      <Path
        d={FEATURE_PATHS[mood]}
        fill="none"
        stroke={Palette.onBright}
        strokeWidth={2.2}
        strokeLinecap="round"
      />
    </Svg>
  );
}
