import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { LinearGradient } from 'expo-linear-gradient';
import { use, type PropsWithChildren, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { applyOpacity, Palette, Sizes, Space } from '@/constants/theme';

import { Canvas, type CanvasTone } from './canvas';

interface ScreenFrameProps extends PropsWithChildren {
  tone?: CanvasTone;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
}

interface ScreenProps extends ScreenFrameProps {
  header: ReactNode;
}

/** Returns the height of the home indicator area, or 0 where the tab bar covers it. */
function useBottomInset(): number {
  const { bottom } = useSafeAreaInsets();
  return use(BottomTabBarHeightContext) === undefined ? bottom : 0;
}

/** Returns the content container style for a scroll view or list that has no footer below it. */
export function useContentStyle() {
  return [styles.content, { paddingBottom: useBottomInset() + Space.xl }];
}

/** The canvas, keyboard avoidance and footer. Use it directly for a screen with its own list. */
export function ScreenFrame({ tone, footer, children }: ScreenFrameProps) {
  const bottomInset = useBottomInset();
  const footerPadding = Math.max(bottomInset, Space.lg);
  return (
    <Canvas tone={tone}>
      <KeyboardAvoidingView
        behavior="padding"
        // The keyboard covers the home indicator, so the footer needs less padding above it.
        keyboardVerticalOffset={Space.md - footerPadding}
        style={styles.fill}
      >
        {children}
        {Boolean(footer) && (
          <View style={[styles.footer, { paddingBottom: footerPadding }]}>{footer}</View>
        )}
      </KeyboardAvoidingView>
    </Canvas>
  );
}

/** Softens the edge where scrolling content meets the footer. It follows the scroll view. */
export function FooterFade() {
  return (
    <LinearGradient
      colors={[applyOpacity(Palette.footer, 0), Palette.footer]}
      style={styles.footerFade}
    />
  );
}

/** A fixed header above scrolling content. */
export function Screen({ header, footer, tone, children }: ScreenProps) {
  const contentStyle = useContentStyle();
  return (
    <ScreenFrame tone={tone} footer={footer}>
      {header}
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[contentStyle, Boolean(footer) && styles.contentAboveFooter]}
      >
        {children}
      </ScrollView>
      {Boolean(footer) && <FooterFade />}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flexGrow: 1, gap: Space.md, paddingHorizontal: Sizes.screenMargin },
  contentAboveFooter: { paddingBottom: Space.lg },
  footerFade: { height: Space.lg, marginTop: -Space.lg, pointerEvents: 'none' },
  footer: { gap: 10, paddingTop: Space.sm, paddingHorizontal: Sizes.screenMargin },
});
