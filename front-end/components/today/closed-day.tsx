import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/base/app-text';
import { FadeUp } from '@/components/base/fade-up';
import { PlaceholderBar } from '@/components/base/placeholder-bar';
import { Section } from '@/components/base/section';
import { TextButton } from '@/components/base/text-button';
import { HeadlineText } from '@/components/day/headline-text';
import { QuoteCard } from '@/components/day/quote-card';
import { TaskOutcomeList } from '@/components/day/task-outcome-list';
import { SkyScreen } from '@/components/sky/sky-screen';
import { SupportLink } from '@/components/support/support-link';
import { Palette, Space } from '@/constants/theme';
import { DAY_STATE_LABELS } from '@/content/labels';
import { isQuietDay } from '@/lib/plan/library/is-quiet-day';
import type { Day } from '@/types/journal';

import { DateEyebrow } from './date-eyebrow';

interface ClosedDayProps {
  day: Day;
  header: ReactNode;
  footer?: ReactNode;
  isReflectionLoading?: boolean;
}

/** A closed day under the night sky: the end of the evening, and Today after it. */
export function ClosedDay({ day, header, footer, isReflectionLoading = false }: ClosedDayProps) {
  const navigation = useNavigation();
  const isQuiet = isQuietDay(day);

  return (
    <SkyScreen
      phase="night"
      horizonHeight={92}
      header={header}
      footer={footer}
      headline={
        <View style={styles.headline}>
          <DateEyebrow date={day.date} stateLabel={DAY_STATE_LABELS.closed} />
          {isReflectionLoading ? (
            <View
              accessible
              role="progressbar"
              aria-label="Writing your reflection"
              style={styles.placeholder}
            >
              <PlaceholderBar width="92%" height={16} />
              <PlaceholderBar width="64%" height={16} />
            </View>
          ) : (
            <FadeUp>
              <HeadlineText text={day.reflection} />
            </FadeUp>
          )}
          {!isQuiet && (
            <AppText variant="small" color={Palette.secondary}>
              {`This morning: “${day.dayLine}”`}
            </AppText>
          )}
        </View>
      }
    >
      <Section title="How it went">
        <TaskOutcomeList tasks={day.tasks} />
      </Section>
      {!isQuiet && day.eveningCarry !== '' && (
        <QuoteCard title="Carrying into tomorrow" text={day.eveningCarry} />
      )}
      <View>
        <TextButton
          label="See the whole day"
          onPress={() => navigation.navigate('DayDetail', { date: day.date })}
        />
        {day.safetyFlag && <SupportLink />}
      </View>
    </SkyScreen>
  );
}

const styles = StyleSheet.create({
  headline: { gap: 10, marginTop: Space.sm },
  placeholder: { gap: 13, paddingVertical: 6 },
});
