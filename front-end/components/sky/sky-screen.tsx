import { LinearGradient } from 'expo-linear-gradient';
import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FooterFade, ScreenFrame, useContentStyle } from '@/components/base/screen';
import { applyOpacity, Palette, Sizes, SkyColors, Space } from '@/constants/theme';

import { Sky, type SkyProps } from './sky';

interface SkyScreenProps extends Omit<SkyProps, 'style'> {
  header: ReactNode;
  /** Text in the sky, below the header. */
  headline?: ReactNode;
  footer?: ReactNode;
  /** Gives spare height to the sky instead of the content. */
  isSkyFlexible?: boolean;
}

const OVERSCROLL_HEIGHT = 1000;

/** A scrolling screen that starts with a sky. */
export function SkyScreen({
  header,
  headline,
  footer,
  isSkyFlexible = false,
  children,
  ...skyProps
}: SkyScreenProps) {
  const { top } = useSafeAreaInsets();
  const contentStyle = useContentStyle();
  const [isScrolled, setIsScrolled] = useState(false);
  const zenithColor = SkyColors[skyProps.phase].gradient[0];

  return (
    <ScreenFrame tone="ground" footer={footer}>
      <ScrollView
        contentContainerStyle={styles.flexible}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={100}
        onScroll={({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > Space.sm)}
      >
        <View style={[styles.overscroll, { backgroundColor: zenithColor }]} />
        <Sky {...skyProps} style={isSkyFlexible && styles.flexible}>
          {header}
          <View style={[styles.headline, styles.flexible]}>{headline}</View>
        </Sky>
        <View
          style={[
            contentStyle,
            styles.content,
            isSkyFlexible && styles.rigid,
            Boolean(footer) && styles.contentAboveFooter,
          ]}
        >
          <LinearGradient
            colors={[Palette.canvas, applyOpacity(Palette.canvas, 0)]}
            style={styles.groundFade}
          />
          {children}
        </View>
      </ScrollView>
      {Boolean(footer) && <FooterFade />}
      {/* Keeps the status bar legible over scrolled content. */}
      {isScrolled && (
        <LinearGradient
          colors={[zenithColor, applyOpacity(zenithColor, 0.9), applyOpacity(zenithColor, 0)]}
          locations={[0, 0.7, 1]}
          style={[styles.statusBarScrim, { height: top + Space.sm }]}
        />
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  flexible: { flexGrow: 1 },
  rigid: { flexGrow: 0 },
  overscroll: {
    position: 'absolute',
    top: -OVERSCROLL_HEIGHT,
    width: '100%',
    height: OVERSCROLL_HEIGHT,
  },
  headline: { gap: Space.sm, paddingHorizontal: Sizes.screenMargin },
  content: { paddingTop: Space.xs },
  contentAboveFooter: { paddingBottom: Space.lg },
  groundFade: { position: 'absolute', top: -1, left: 0, right: 0, height: 80 },
  statusBarScrim: { position: 'absolute', top: 0, width: '100%', pointerEvents: 'none' },
});
