import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Palette, SkyColors, type SkyPhase } from '@/constants/theme';

/** How far the mean ridge line is above the bottom of the sky gradient. */
export const HILLS_OVERLAP = 18;

const HILLS_HEIGHT = 64;
const TOP_OFFSET = 34;

export function Hills({ phase }: { phase: SkyPhase }) {
  const [farColor, nearColor] = SkyColors[phase].hills;
  return (
    <View aria-hidden style={styles.hills}>
      <Svg width="100%" height={HILLS_HEIGHT} viewBox="0 -12 390 64" preserveAspectRatio="none">
        <Path d="M0 2C50-16 100-12 160 4S290 20 390-6V40H0z" fill={farColor} />
        <Path d="M0 26C70 34 120 12 200 18S320 40 390 20V50H0z" fill={nearColor} />
        <Path d="M0 38C90 28 150 50 240 48S340 36 390 42V54H0z" fill={Palette.canvas} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  hills: { height: HILLS_HEIGHT, marginTop: -TOP_OFFSET, pointerEvents: 'none' },
});
