import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/base/app-text';
import { Touchable } from '@/components/base/touchable';
import { Sky } from '@/components/sky/sky';
import { Palette, Radii, Space, type SkyPhase } from '@/constants/theme';
import { useDatabaseMutation } from '@/hooks/mutations/use-database-mutation';
import { useSettings } from '@/hooks/queries/use-settings';
import { useIsShortWindow } from '@/hooks/use-is-short-window';
import { useServices } from '@/hooks/use-services';
import { useTimeFormat } from '@/hooks/use-time-format';
import { DEFAULT_REMINDER_TIMES, updateSettings } from '@/lib/profile/update-settings';
import type { TimeString } from '@/types/journal';

interface ReminderTimeCardProps {
  title: string;
  phase: SkyPhase;
  field: keyof typeof DEFAULT_REMINDER_TIMES;
}

/** The two reminder times. A picked time is saved at once. */
export function ReminderTimeCards() {
  return (
    <>
      <ReminderTimeCard title="Morning check-in" phase="dawn" field="morningTime" />
      <ReminderTimeCard title="Evening wrap-up" phase="night" field="eveningTime" />
    </>
  );
}

function ReminderTimeCard({ title, phase, field }: ReminderTimeCardProps) {
  const { timePicker: TimePicker } = useServices();
  const time = (useSettings().profile ?? DEFAULT_REMINDER_TIMES)[field];
  const { uses24HourClock, formatTime } = useTimeFormat();
  const { mutate: saveSettings } = useDatabaseMutation(updateSettings);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const upperSkyHeight = useIsShortWindow() ? 0 : 44;

  function saveTime(pickedTime: TimeString) {
    setIsPickerOpen(false);
    saveSettings({ profile: { [field]: pickedTime } });
  }

  return (
    <>
      <Touchable
        aria-label={`${title}, ${formatTime(time)}`}
        accessibilityHint="Changes the time"
        onPress={() => setIsPickerOpen(true)}
        style={styles.card}
      >
        <Sky phase={phase} horizonHeight={60} sun={{ radius: 22 }}>
          <View style={{ height: upperSkyHeight }} />
        </Sky>
        <View style={styles.row}>
          <AppText variant="strong">{title}</AppText>
          <View style={styles.time}>
            <AppText variant="title">{formatTime(time)}</AppText>
          </View>
        </View>
      </Touchable>
      {isPickerOpen && (
        <TimePicker
          title={title}
          initialTime={time}
          uses24HourClock={uses24HourClock}
          onConfirm={saveTime}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: {
    overflow: 'hidden',
    borderRadius: Radii.card,
    borderWidth: 1,
    borderColor: Palette.hairline,
    backgroundColor: Palette.canvas,
  },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: Space.sm,
    paddingHorizontal: 14,
    paddingBottom: 14,
  },
  time: {
    paddingVertical: 9,
    paddingHorizontal: Space.md,
    borderRadius: Radii.button,
    borderWidth: 1,
    borderColor: Palette.hairline,
    backgroundColor: Palette.control,
  },
});
