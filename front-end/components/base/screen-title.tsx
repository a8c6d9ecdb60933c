import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Palette, Space } from '@/constants/theme';

import { AppText } from './app-text';

const NARROW_WINDOW_WIDTH = 375;

/** Returns the largest heading variant whose lines fit this phone. */
export function useDisplayVariant(): 'display' | 'title' {
  return useWindowDimensions().width < NARROW_WINDOW_WIDTH ? 'title' : 'display';
}

export function ScreenTitle({ title, description }: { title: string; description?: string }) {
  return (
    <View style={styles.container}>
      <AppText variant={useDisplayVariant()} role="heading">
        {title}
      </AppText>
      {description !== undefined && <AppText color={Palette.secondary}>{description}</AppText>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 10, marginBottom: Space.xs },
});
