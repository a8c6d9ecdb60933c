import { useState } from 'react';

import { Button } from '@/components/base/button';
import { Sheet } from '@/components/base/sheet';
import { TextField } from '@/components/base/text-field';
import type { TimePickerProps } from '@/types/services';

const TIME_PATTERN = /^([01]\d|2[0-3]):[0-5]\d$/;

/** Stands in for the native picker, which renders nothing in a browser or in Jest. */
export function TypedTimePicker({ title, initialTime, onConfirm, onCancel }: TimePickerProps) {
  const [time, setTime] = useState(initialTime);
  return (
    <Sheet title={title} description="Type a 24-hour time, such as 07:30." onClose={onCancel}>
      <TextField accessibilityLabel="Time" value={time} onChangeText={setTime} />
      <Button
        label="Set time"
        isDisabled={!TIME_PATTERN.test(time)}
        onPress={() => onConfirm(time)}
      />
    </Sheet>
  );
}
