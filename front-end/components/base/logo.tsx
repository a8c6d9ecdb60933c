import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Palette, Space } from '@/constants/theme';

import { AppText } from './app-text';

export function LogoMark({ size = 26 }: { size?: number }) {
  return (
    <Svg width={size} height={size} viewBox="0 2 32 32" aria-hidden>
      <Path d="M6 16a10 10 0 0 1 20 0z" fill={Palette.sun} />
      <Path
        d="M4 20h24M8.5 24.5h15M13 29h6"
        stroke={Palette.primary}
        strokeWidth={2}
        strokeLinecap="round"
      />
    </Svg>
  );
}

export function Wordmark() {
  return (
    <View style={styles.wordmark}>
      <LogoMark size={28} />
      <AppText variant="title" maxFontSizeMultiplier={1}>
        morrow
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  wordmark: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: Space.sm },
});
