import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/base/app-text';
import { CardList } from '@/components/base/card';
import { Icon } from '@/components/base/icon';
import { Touchable } from '@/components/base/touchable';
import { Palette, Space } from '@/constants/theme';
import { OUTCOME_LABELS } from '@/content/labels';
import type { Task } from '@/types/journal';

interface TaskOutcomeListProps {
  tasks: Task[];
  /** Makes each row a checkbox. */
  onToggle?(task: Task): void;
}

export function TaskOutcomeList({ tasks, onToggle }: TaskOutcomeListProps) {
  return (
    <CardList>
      {tasks.map((task) =>
        onToggle ? (
          <Touchable
            key={task.slot}
            role="checkbox"
            aria-checked={task.outcome === 'done'}
            onPress={() => onToggle(task)}
            style={styles.row}
          >
            <TaskOutcome task={task} />
          </Touchable>
        ) : (
          <View key={task.slot} accessible style={styles.row}>
            <TaskOutcome task={task} />
          </View>
        ),
      )}
    </CardList>
  );
}

function TaskOutcome({ task }: { task: Task }) {
  const isDone = task.outcome === 'done';
  return (
    <>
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
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: Space.md, paddingVertical: 10 },
  texts: { flex: 1 },
});
