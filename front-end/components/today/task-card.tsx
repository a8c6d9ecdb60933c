import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';

import { Card } from '@/components/base/card';
import { Icon } from '@/components/base/icon';
import { TextButton } from '@/components/base/text-button';
import { Touchable } from '@/components/base/touchable';
import { TaskDetails } from '@/components/day/task-details';
import { Palette, Radii, Sizes, Space } from '@/constants/theme';
import { canSwapTask } from '@/lib/day/tasks';
import type { Task } from '@/types/journal';

interface TaskCardProps {
  task: Task;
  onToggle(): void;
  onSwap(): void;
}

const CHECK_SIZE = 28;
const CHECK_PADDING = (Sizes.touchTarget - CHECK_SIZE) / 2;
const CHECK_SPRING = { duration: 380, dampingRatio: 0.6 };

export function TaskCard({ task, onToggle, onSwap }: TaskCardProps) {
  const isDone = task.outcome === 'done';
  const checkStyle = useAnimatedStyle(() => ({
    transform: [{ scale: withSpring(isDone ? 1 : 0.5, CHECK_SPRING) }],
    opacity: isDone ? 1 : 0,
  }));
  const swapLabel = task.swapped ? 'Swapped' : 'Swap';

  return (
    <Card style={styles.card}>
      <Touchable
        role="checkbox"
        aria-label={task.text}
        aria-checked={isDone}
        onPress={onToggle}
        style={styles.checkbox}
      >
        <View style={styles.ring} />
        <Animated.View style={[styles.check, checkStyle]}>
          <Icon name="check" size={18} color={Palette.onBright} />
        </Animated.View>
      </Touchable>
      <TaskDetails task={task}>
        {task.swappable && (
          <TextButton
            icon="repeat"
            label={swapLabel}
            accessibilityLabel={`${swapLabel}: ${task.text}`}
            isDisabled={!canSwapTask(task)}
            onPress={onSwap}
            style={styles.swap}
          />
        )}
      </TaskDetails>
    </Card>
  );
}

const circle = {
  position: 'absolute',
  top: CHECK_PADDING,
  left: CHECK_PADDING,
  width: CHECK_SIZE,
  height: CHECK_SIZE,
  borderRadius: Radii.round,
} as const;

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: Space.md, paddingVertical: Space.md, paddingHorizontal: 14 },
  checkbox: { width: Sizes.touchTarget, minHeight: Sizes.touchTarget, margin: -CHECK_PADDING },
  ring: { ...circle, borderWidth: 1.5, borderColor: Palette.muted },
  check: {
    ...circle,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: Palette.done,
  },
  swap: { marginLeft: 'auto', marginVertical: -10 },
});
