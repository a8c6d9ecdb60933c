import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/base/app-text';
import { Button } from '@/components/base/button';
import { Card } from '@/components/base/card';
import { FadeUp } from '@/components/base/fade-up';
import { PlaceholderBar } from '@/components/base/placeholder-bar';
import { ScreenHeader } from '@/components/base/screen-header';
import { TextButton } from '@/components/base/text-button';
import { HeadlineText } from '@/components/day/headline-text';
import { TaskDetails } from '@/components/day/task-details';
import { SkyScreen } from '@/components/sky/sky-screen';
import { Palette, Radii, Space } from '@/constants/theme';
import { useHasElapsed } from '@/hooks/use-has-elapsed';
import { useIsShortWindow } from '@/hooks/use-is-short-window';
import { getSkyPhase } from '@/lib/day/greeting';
import { useJournalTime } from '@/stores/time-store';
import type { Day } from '@/types/journal';

interface PlanRevealProps {
  /** Undefined while the plan is being generated. */
  day: Day | undefined;
  onUseQuickPlan(): void;
  onDone(): void;
}

const QUICK_PLAN_DELAY_MS = 5000;
const CARD_INTERVAL_MS = 160;
const PLACEHOLDER_OPACITIES = [1, 0.7, 0.4];

/** The generating state and the plan that replaces it, under one rising sun. */
export function PlanReveal({ day, onUseQuickPlan, onDone }: PlanRevealProps) {
  const { hour } = useJournalTime();
  const hasSunRisen = useHasElapsed(0);
  const isSlow = useHasElapsed(QUICK_PLAN_DELAY_MS);
  const radius = useIsShortWindow() ? 22 : 36;
  const isReady = day !== undefined;

  useEffect(() => {
    // It holds no journal text, because the plan can arrive while the app is locked.
    if (isReady) AccessibilityInfo.announceForAccessibility('Your plan is ready');
  }, [isReady]);

  return (
    <SkyScreen
      phase={getSkyPhase(hour)}
      isSkyFlexible={!isReady}
      horizonHeight={radius * 2 + 30}
      sun={{ radius, horizontalFraction: 0.5, elevation: hasSunRisen ? radius + 22 : 8 }}
      header={<ScreenHeader title="Morning" exit="close" />}
      footer={
        day ? (
          <Button label="Go to Today" isDoubleTapGuarded onPress={onDone} />
        ) : (
          isSlow && <TextButton label="Use a quick plan instead" onPress={onUseQuickPlan} />
        )
      }
    >
      {day ? <RevealedPlan day={day} /> : <PlanPlaceholder />}
    </SkyScreen>
  );
}

function RevealedPlan({ day }: { day: Day }) {
  return (
    <>
      <FadeUp style={styles.title}>
        <HeadlineText text={day.dayLine} isCentered />
      </FadeUp>
      {day.tasks.map((task) => (
        <FadeUp key={task.slot} delayMs={task.slot * CARD_INTERVAL_MS}>
          <Card>
            <TaskDetails task={task} />
          </Card>
        </FadeUp>
      ))}
    </>
  );
}

function PlanPlaceholder() {
  return (
    <FadeUp style={styles.placeholder}>
      <AppText variant="title" role="heading" aria-live="polite" isCentered style={styles.title}>
        {'Finding three small\nthings for today'}
      </AppText>
      {PLACEHOLDER_OPACITIES.map((opacity) => (
        <Card key={opacity} style={[styles.placeholderCard, { opacity }]}>
          <View style={styles.placeholderCheck} />
          <View style={styles.placeholderBars}>
            <PlaceholderBar width="85%" />
            <PlaceholderBar width="60%" height={9} />
          </View>
        </Card>
      ))}
    </FadeUp>
  );
}

const styles = StyleSheet.create({
  title: { marginVertical: Space.xs },
  placeholder: { gap: Space.md },
  placeholderCard: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: Space.md,
    paddingVertical: 22,
  },
  placeholderCheck: {
    width: 28,
    height: 28,
    borderRadius: Radii.round,
    borderWidth: 1,
    borderColor: Palette.hairlineStrong,
  },
  placeholderBars: { flex: 1, gap: 10 },
});
