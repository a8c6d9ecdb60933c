import { useRef, useState, type PropsWithChildren, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { ScreenFrame } from '@/components/base/screen';
import { ScreenHeader } from '@/components/base/screen-header';
import { StepIndicator } from '@/components/base/step-indicator';
import { Sky } from '@/components/sky/sky';
import { Sizes, Space, type SkyPhase } from '@/constants/theme';

interface ConversationScreenProps extends PropsWithChildren {
  title: string;
  step: 1 | 2;
  /** The sky that fills the space above the messages, while there is enough of it. */
  phase: SkyPhase;
  footer: ReactNode;
}

const MIN_SKY_HEIGHT = 250;

/** Messages that stack up from the footer, which follows the keyboard. */
export function ConversationScreen({
  title,
  step,
  phase,
  footer,
  children,
}: ConversationScreenProps) {
  const scrollViewRef = useRef<ScrollView>(null);
  const [hasRoomForSky, setHasRoomForSky] = useState(false);
  const scrollToEnd = () => scrollViewRef.current?.scrollToEnd({ animated: false });
  const toneWithoutSky = phase === 'dusk' || phase === 'night' ? 'dusk' : 'glow';

  return (
    <ScreenFrame tone={hasRoomForSky ? 'ground' : toneWithoutSky} footer={footer}>
      <View
        style={styles.top}
        onLayout={({ nativeEvent }) =>
          setHasRoomForSky(nativeEvent.layout.height >= MIN_SKY_HEIGHT)
        }
      >
        {hasRoomForSky && (
          <Sky
            phase={phase}
            sun={{ horizontalFraction: 0.5, elevation: 12 }}
            style={StyleSheet.absoluteFill}
          />
        )}
        <ScreenHeader title={title} exit="close" accessory={<StepIndicator step={step} />} />
      </View>
      <ScrollView
        ref={scrollViewRef}
        onLayout={scrollToEnd}
        onContentSizeChange={scrollToEnd}
        keyboardShouldPersistTaps="handled"
        style={styles.scrollView}
        contentContainerStyle={styles.messages}
      >
        {children}
      </ScrollView>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  top: { flexGrow: 1 },
  scrollView: { flexGrow: 0 },
  messages: {
    gap: 10,
    paddingTop: Space.sm,
    paddingBottom: Space.xs,
    paddingHorizontal: Sizes.screenMargin,
  },
});
