import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Button } from '@/components/base/button';
import { FeatureRow } from '@/components/base/icon-tile';
import { ScreenTitle } from '@/components/base/screen-title';
import { MoodFace } from '@/components/day/mood-face';
import { Palette, Space } from '@/constants/theme';
import { useIsShortWindow } from '@/hooks/use-is-short-window';
import { buildMonotonePath } from '@/lib/patterns/monotone-path';
import type { Mood } from '@/types/journal';

/** The order rises and falls, so that the illustration shows no direction as the goal. */
const ILLUSTRATION_MOODS: Mood[] = [2, 5, 3, 1, 4];
const ILLUSTRATION_SIZE = { width: 280, height: 132 };
const FACE_SIZE = 40;

const FACES = ILLUSTRATION_MOODS.map((mood, index) => ({
  mood,
  x: FACE_SIZE / 2 + (index / 4) * (ILLUSTRATION_SIZE.width - FACE_SIZE),
  y: FACE_SIZE / 2 + ((5 - mood) / 4) * (ILLUSTRATION_SIZE.height - FACE_SIZE),
}));

/** The content of the tab until the first check-in. */
export function PatternsIntroduction({ onOpenToday }: { onOpenToday(): void }) {
  const isShortWindow = useIsShortWindow();
  return (
    <View style={styles.container}>
      {!isShortWindow && <Illustration />}
      <ScreenTitle
        title="Days take shape"
        description={'It starts with your first morning.\nNothing here is a score.'}
      />
      <FeatureRow icon="sunrise" title="Morning mood" description="Over weeks, months and years." />
      <FeatureRow icon="check-circle" title="Small things done" description="Gathered by area." />
      <FeatureRow icon="heart" title="Health and mood" description="Side by side, if you like." />
      <View style={styles.action}>
        <Button label="Go to Today" onPress={onOpenToday} />
      </View>
    </View>
  );
}

function Illustration() {
  return (
    <View aria-hidden style={styles.illustration}>
      <Svg {...ILLUSTRATION_SIZE}>
        <Path
          d={buildMonotonePath(FACES)}
          fill="none"
          stroke={Palette.link}
          strokeWidth={2.5}
          strokeLinecap="round"
          strokeDasharray="0.1 8"
        />
      </Svg>
      {FACES.map(({ mood, x, y }) => (
        <View key={mood} style={[styles.face, { left: x, top: y }]}>
          <MoodFace mood={mood} size={FACE_SIZE} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center', gap: Space.md },
  illustration: { alignSelf: 'center', marginBottom: Space.xl },
  action: { marginTop: Space.sm },
  face: { position: 'absolute', margin: -FACE_SIZE / 2 },
});
