import { StyleSheet } from 'react-native';

import { Button } from '@/components/base/button';
import { Card } from '@/components/base/card';
import { Icon } from '@/components/base/icon';
import { Sheet } from '@/components/base/sheet';
import { Touchable } from '@/components/base/touchable';
import { TaskDetails } from '@/components/day/task-details';
import { Palette, Space } from '@/constants/theme';
import { playHaptic } from '@/hooks/feedback';
import { useDatabaseMutation } from '@/hooks/mutations/use-database-mutation';
import { swapTask } from '@/lib/day/tasks';
import type { DateString, Task } from '@/types/journal';

interface SwapSheetProps {
  date: DateString;
  task: Task;
  onClose(): void;
}

export function SwapSheet({ date, task, onClose }: SwapSheetProps) {
  const { mutate: saveSwap } = useDatabaseMutation(swapTask, { onSuccess: onClose });

  function pickOption(optionId: string) {
    playHaptic('impact');
    saveSwap({ date, slot: task.slot, optionId });
  }

  return (
    <Sheet
      title="Try another instead"
      description={`Replaces “${task.text}”. You can swap this one once.`}
      onClose={onClose}
    >
      {task.swapOptions.map((option) => (
        <Touchable key={option.id} onPress={() => pickOption(option.id)}>
          <Card style={styles.option}>
            <TaskDetails task={option} />
            <Icon name="arrow-right" color={Palette.link} />
          </Card>
        </Touchable>
      ))}
      <Button label="Keep the one I have" variant="secondary" onPress={onClose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  option: { flexDirection: 'row', alignItems: 'center', gap: Space.md },
});
