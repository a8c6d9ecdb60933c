import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/base/app-text';
import { CardList } from '@/components/base/card';
import { Icon } from '@/components/base/icon';
import { Palette, Space } from '@/constants/theme';
import { OUTCOME_LABELS } from '@/content/labels';
import type { Task } from '@/types/journal';

export function TaskOutcomeList({ tasks }: { tasks: Task[] }) {
  return (
    <CardList>
      {tasks.map((task) => (
        <TaskOutcome key={task.slot} task={task} />
      ))}
    </CardList>
  );
}

function TaskOutcome({ task }: { task: Task }) {
  const isDone = task.outcome === 'done';
  return (
    <View accessible style={styles.row}>
      <Icon
        name={isDone ? 'check-circle' : 'circle'}
        color={isDone ? Palette.done : Palette.muted}
      />
      <View style={styles.texts}>
        <AppText>{task.text}</AppText>
        <AppText variant="caption" color={Palette.muted}>
          {`${OUTCOME_LABELS[task.outcome]} · ${task.area}`}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: Space.md, paddingVertical: 10 },
  texts: { flex: 1 },
});
