import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/base/app-text';
import { CardList } from '@/components/base/card';
import { ChipGroup } from '@/components/base/chip';
import { FadeUp } from '@/components/base/fade-up';
import { Section } from '@/components/base/section';
import { Palette, Space } from '@/constants/theme';
import { OUTCOME_LABELS } from '@/content/labels';
import { playHaptic } from '@/hooks/feedback';
import { useDatabaseMutation } from '@/hooks/mutations/use-database-mutation';
import { setTaskOutcome } from '@/lib/day/tasks';
import type { Day, TaskOutcome, TaskSlot } from '@/types/journal';

const OUTCOME_OPTIONS = (['done', 'not_happened'] as const).map((value) => ({
  value,
  label: OUTCOME_LABELS[value],
}));

/** The three tasks to mark. Each mark is saved at once. */
export function TaskReview({ day }: { day: Day }) {
  const { mutate: saveOutcome } = useDatabaseMutation(setTaskOutcome);

  function markTask(slot: TaskSlot, outcome: TaskOutcome) {
    playHaptic('selection');
    saveOutcome({ date: day.date, slot, outcome });
  }

  return (
    <FadeUp style={styles.review}>
      <Section title="Three small things">
        <CardList>
          {day.tasks.map((task) => (
            <View key={task.slot} style={styles.row}>
              <AppText>{task.text}</AppText>
              <ChipGroup<TaskOutcome>
                accessibilityLabel={task.text}
                options={OUTCOME_OPTIONS}
                value={task.outcome}
                onChange={(outcome) => markTask(task.slot, outcome)}
                isStretched
              />
            </View>
          ))}
        </CardList>
        <AppText variant="footnote" color={Palette.muted} isCentered>
          {"Anything unmarked simply didn't happen today."}
        </AppText>
      </Section>
    </FadeUp>
  );
}

const styles = StyleSheet.create({
  review: { marginTop: Space.sm },
  row: { gap: 2, paddingTop: 10, paddingBottom: 6 },
});
