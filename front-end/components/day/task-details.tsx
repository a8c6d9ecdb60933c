import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/base/app-text';
import { Palette, Space } from '@/constants/theme';
import type { TaskContent } from '@/types/journal';

import { AreaPill } from './area-pill';

/** A task's text, reason, area and duration. Its children go at the end of the last line. */
export function TaskDetails({ task, children }: PropsWithChildren<{ task: TaskContent }>) {
  return (
    <View style={styles.details}>
      <AppText variant="strong">{task.text}</AppText>
      <AppText variant="small" color={Palette.secondary}>
        {task.reason}
      </AppText>
      <View style={styles.lastLine}>
        <AreaPill area={task.area} />
        {task.durationMinutes !== null && (
          <AppText variant="caption" color={Palette.muted}>
            {`${task.durationMinutes} min`}
          </AppText>
        )}
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  details: { flexGrow: 1, flexShrink: 1, gap: 3 },
  lastLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: Space.sm,
    marginTop: Space.xs,
  },
});
