import { useWatch, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/base/app-text';
import { Icon } from '@/components/base/icon';
import { Touchable } from '@/components/base/touchable';
import { AnswerField } from '@/components/day/answer-field';
import { Palette, Radii, Space } from '@/constants/theme';
import { useIsShortWindow } from '@/hooks/use-is-short-window';
import type { AnswerField as AnswerFieldName } from '@/types/journal';

interface ComposerProps<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPath<Values> & AnswerFieldName;
  placeholder: string;
  onSend(): void;
  canSend?: boolean;
  autoFocus?: boolean;
}

const BUTTON_SIZE = 50;

/** An answer input with its send button, which reads "Skip" while the input is empty. */
export function Composer<Values extends FieldValues>({
  onSend,
  canSend = true,
  ...fieldProps
}: ComposerProps<Values>) {
  const text: string = useWatch({ control: fieldProps.control, name: fieldProps.name });
  const isEmpty = text.trim() === '';
  const maxHeight = useIsShortWindow() ? 94 : 138;
  const contentColor = canSend ? Palette.onAccent : Palette.muted;

  return (
    <View style={styles.row}>
      <AnswerField {...fieldProps} containerStyle={styles.field} style={{ maxHeight }} />
      <Touchable
        aria-label={isEmpty ? 'Skip' : 'Send'}
        onPress={onSend}
        disabled={!canSend}
        isDoubleTapGuarded
        style={[styles.button, !canSend && styles.disabled]}
      >
        {isEmpty ? (
          <AppText variant="label" color={contentColor} maxFontSizeMultiplier={1.4}>
            Skip
          </AppText>
        ) : (
          <Icon name="arrow-up" size={22} color={contentColor} />
        )}
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: 10 },
  field: { flex: 1 },
  button: {
    minWidth: BUTTON_SIZE + Space.sm,
    height: BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: Space.md,
    borderRadius: Radii.button,
    backgroundColor: Palette.accent,
  },
  disabled: { backgroundColor: Palette.control },
});
