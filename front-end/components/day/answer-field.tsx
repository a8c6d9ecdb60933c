import { Controller, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { AppText } from '@/components/base/app-text';
import { TextField, type TextFieldProps } from '@/components/base/text-field';
import { TextLimits } from '@/constants/limits';
import { Palette, Space } from '@/constants/theme';
import { TextStyles } from '@/constants/typography';
import { QUESTIONS } from '@/content/labels';
import { countCodePoints, limitTextEdit } from '@/lib/text/text-length';
import type { AnswerField as AnswerFieldName } from '@/types/journal';

interface AnswerFieldProps<Values extends FieldValues> extends Omit<
  TextFieldProps,
  'accessibilityLabel'
> {
  control: Control<Values>;
  name: FieldPath<Values> & AnswerFieldName;
  containerStyle?: StyleProp<ViewStyle>;
}

const COUNTER_THRESHOLD = 50;

/** A multiline answer input, limited to its field's length, with a counter near the limit. */
export function AnswerField<Values extends FieldValues>({
  control,
  name,
  containerStyle,
  style,
  ...fieldProps
}: AnswerFieldProps<Values>) {
  const maxLength = TextLimits[name];
  return (
    <Controller
      control={control}
      name={name}
      render={({ field }) => (
        <View style={[styles.container, containerStyle]}>
          <LengthCounter length={countCodePoints(field.value)} maxLength={maxLength} />
          <TextField
            {...fieldProps}
            multiline
            accessibilityLabel={QUESTIONS[name]}
            value={field.value}
            // `maxLength` counts UTF-16 units and can split an emoji.
            onChangeText={(text) => field.onChange(limitTextEdit(field.value, text, maxLength))}
            style={[styles.field, style]}
          />
        </View>
      )}
    />
  );
}

function LengthCounter({ length, maxLength }: { length: number; maxLength: number }) {
  if (maxLength - length > COUNTER_THRESHOLD) return null;
  return (
    <AppText
      variant="caption"
      aria-live="polite"
      color={length < maxLength ? Palette.muted : Palette.sun}
      style={styles.counter}
    >
      {`${length} / ${maxLength}`}
    </AppText>
  );
}

const styles = StyleSheet.create({
  container: { gap: Space.xs },
  field: { lineHeight: TextStyles.strong.lineHeight, textAlignVertical: 'top' },
  counter: { textAlign: 'right' },
});
