import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/base/app-text';
import { CardList } from '@/components/base/card';
import { Icon } from '@/components/base/icon';
import { Touchable } from '@/components/base/touchable';
import { Palette, Space } from '@/constants/theme';
import { OUTCOME_LABELS } from '@/content/labels';
import { playHaptic } from '@/hooks/feedback';
import { useDatabaseMutation } from '@/hooks/mutations/use-database-mutation';
import { setTaskOutcome } from '@/lib/day/tasks';
import type { Day, Task } from '@/types/journal';

/** Each task with its reason, as a checkbox that corrects its outcome. */
export function DayTaskList({ day }: { day: Day }) {
  const { mutate: saveOutcome } = useDatabaseMutation(setTaskOutcome);

  function toggleTask({ slot, outcome }: Task) {
    playHaptic('impact');
    // `open` reads as `not_happened` once the day is closed or has lapsed.
    saveOutcome({ date: day.date, slot, outcome: outcome === 'done' ? 'open' : 'done' });
  }

  return (
    <CardList>
      {day.tasks.map((task) => (
        <TaskRow key={task.slot} task={task} onToggle={() => toggleTask(task)} />
      ))}
    </CardList>
  );
}

function TaskRow({ task, onToggle }: { task: Task; onToggle(): void }) {
  const isDone = task.outcome === 'done';
  const statusColor = isDone ? Palette.done : Palette.muted;
  return (
    <Touchable role="checkbox" aria-checked={isDone} onPress={onToggle} style={styles.row}>
      <Icon name={isDone ? 'check-circle' : 'circle'} size={22} color={statusColor} />
      <View style={styles.texts}>
        <AppText variant="strong">{task.text}</AppText>
        <AppText variant="small" color={Palette.secondary}>
          {task.reason}
        </AppText>
        <AppText variant="caption" color={statusColor} style={styles.status}>
          {`${OUTCOME_LABELS[task.outcome]} · ${task.area}`}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: Space.md, paddingVertical: Space.md },
  texts: { flex: 1, gap: 2 },
  status: { marginTop: 2 },
});
