import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { Button } from '@/components/base/button';
import { Sheet } from '@/components/base/sheet';
import { Palette } from '@/constants/theme';
import { parseDate } from '@/lib/day/dates';
import type { TimeString } from '@/types/journal';
import type { TimePickerProps } from '@/types/services';

// The pickers exchange instants. In UTC, neither a DST gap nor Hermes's stale zone shifts the time.
const PICKER_TIME_ZONE = 'UTC';

function convertToInstant(time: TimeString): Date {
  return new Date(`2000-01-01T${time}:00Z`);
}

function convertToTime(instant: Date): TimeString {
  return parseDate(instant.toISOString()).format('HH:mm');
}

export function NativeTimePicker(props: TimePickerProps) {
  return Platform.OS === 'android' ? <TimeDialog {...props} /> : <TimeSheet {...props} />;
}

/** Uses the imperative API, because the library's component reopens the dialog on each render. */
function TimeDialog({ initialTime, uses24HourClock, onConfirm, onCancel }: TimePickerProps) {
  const confirmTime = useEffectEvent(onConfirm);
  const cancelDialog = useEffectEvent(onCancel);

  useEffect(() => {
    DateTimePickerAndroid.open({
      mode: 'time',
      value: convertToInstant(initialTime),
      timeZoneName: PICKER_TIME_ZONE,
      is24Hour: uses24HourClock,
      onValueChange: (_event, instant) => confirmTime(convertToTime(instant)),
      onDismiss: () => cancelDialog(),
      onError: () => cancelDialog(),
    });
    return () => void DateTimePickerAndroid.dismiss('time');
  }, [initialTime, uses24HourClock]);

  return null;
}

/** The spinner follows the phone's 12/24-hour setting by itself. */
function TimeSheet({ title, initialTime, onConfirm, onCancel }: TimePickerProps) {
  const [time, setTime] = useState(initialTime);
  return (
    <Sheet title={title} onClose={onCancel}>
      <DateTimePicker
        mode="time"
        display="spinner"
        value={convertToInstant(time)}
        timeZoneName={PICKER_TIME_ZONE}
        themeVariant="dark"
        textColor={Palette.primary}
        onValueChange={(_event, instant) => setTime(convertToTime(instant))}
        style={styles.spinner}
      />
      <Button label="Set time" onPress={() => onConfirm(time)} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ spinner: { alignSelf: 'center' } });
