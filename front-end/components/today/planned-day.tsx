import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/base/button';
import { Section } from '@/components/base/section';
import { TabHeader } from '@/components/base/tab-header';
import { TextButton } from '@/components/base/text-button';
import { HeadlineText } from '@/components/day/headline-text';
import { RecapReadyCard } from '@/components/recaps/recap-ready-card';
import { SkyScreen } from '@/components/sky/sky-screen';
import { SupportLink } from '@/components/support/support-link';
import { Space } from '@/constants/theme';
import { DAY_STATE_LABELS } from '@/content/labels';
import { playHaptic } from '@/hooks/feedback';
import { useDatabaseMutation } from '@/hooks/mutations/use-database-mutation';
import { useTimeFormat } from '@/hooks/use-time-format';
import { getSkyPhase } from '@/lib/day/greeting';
import { EVENING_START_TIME, isEveningHour } from '@/lib/day/journal-date';
import { canSwapTask, setTaskOutcome } from '@/lib/day/tasks';
import { useJournalTime } from '@/stores/time-store';
import type { Day, Task, TaskSlot } from '@/types/journal';

import { DateEyebrow } from './date-eyebrow';
import { SwapSheet } from './swap-sheet';
import { TaskCard } from './task-card';

/** Today between the morning and Close day. */
export function PlannedDay({ day, hasDraft }: { day: Day; hasDraft: boolean }) {
  const navigation = useNavigation();
  const { hour } = useJournalTime();
  const { formatTime } = useTimeFormat();
  const isEveningOpen = isEveningHour(hour) || hasDraft;
  const offersSupport = day.safetyFlag || day.mood === 1;
  const openEvening = () => navigation.navigate('Evening', { date: day.date });

  return (
    <SkyScreen
      phase={getSkyPhase(hour)}
      horizonHeight={50}
      sun={{ radius: 17, horizontalFraction: 0.84 }}
      header={<TabHeader />}
      headline={
        <>
          <DateEyebrow date={day.date} stateLabel={DAY_STATE_LABELS[day.state]} />
          <HeadlineText text={day.dayLine} />
        </>
      }
      footer={
        isEveningOpen && (
          <Button
            label={hasDraft ? 'Continue wrap-up' : 'Evening wrap-up'}
            icon="moon"
            onPress={openEvening}
          />
        )
      }
    >
      <View style={styles.tasks}>
        {offersSupport && <SupportLink />}
        <TaskCards day={day} />
      </View>
      {!isEveningOpen && (
        <View>
          <Button
            label={`Evening wrap-up · from ${formatTime(EVENING_START_TIME)}`}
            isDisabled
            onPress={openEvening}
          />
          <TextButton label="Close the day early" onPress={openEvening} />
        </View>
      )}
      {!offersSupport && <RecapReadyCard />}
    </SkyScreen>
  );
}

function TaskCards({ day }: { day: Day }) {
  const { mutate: saveOutcome } = useDatabaseMutation(setTaskOutcome);
  const [swapSlot, setSwapSlot] = useState<TaskSlot | null>(null);
  const taskToSwap = day.tasks.find((task) => task.slot === swapSlot && canSwapTask(task));
  const isAllDone = day.tasks.every((task) => task.outcome === 'done');

  function toggleTask({ slot, outcome }: Task) {
    playHaptic('impact');
    saveOutcome({ date: day.date, slot, outcome: outcome === 'done' ? 'open' : 'done' });
  }

  return (
    <Section title={isAllDone ? 'That was all three' : 'Three small things'}>
      {day.tasks.map((task) => (
        <TaskCard
          key={task.slot}
          task={task}
          onToggle={() => toggleTask(task)}
          onSwap={() => setSwapSlot(task.slot)}
        />
      ))}
      {taskToSwap && (
        <SwapSheet date={day.date} task={taskToSwap} onClose={() => setSwapSlot(null)} />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  tasks: { marginTop: -Space.md },
});
