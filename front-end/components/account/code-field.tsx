import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/base/app-text';
import { TextField } from '@/components/base/text-field';
import { Palette, Radii, Space } from '@/constants/theme';
import { applyCodeEdit, CODE_LENGTH } from '@/lib/account/sign-in-input';

interface CodeFieldProps {
  code: string;
  onChange(code: string): void;
}

/** One invisible input covers the digit boxes, so that paste and autofill work as usual. */
export function CodeField({ code, onChange }: CodeFieldProps) {
  return (
    <View>
      <View aria-hidden style={styles.boxes}>
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <View key={index} style={[styles.box, index === code.length && styles.activeBox]}>
            <AppText variant="title">{code[index]}</AppText>
          </View>
        ))}
      </View>
      <TextField
        accessibilityLabel="Six-digit code"
        autoFocus
        autoComplete="one-time-code"
        inputMode="numeric"
        caretHidden
        value={code}
        onChangeText={(text) => onChange(applyCodeEdit(code, text))}
        style={styles.input}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  boxes: { flexDirection: 'row', gap: Space.sm },
  box: {
    flex: 1,
    minHeight: 62,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: Radii.button,
    borderWidth: 1,
    borderColor: Palette.hairlineStrong,
    backgroundColor: Palette.control,
  },
  activeBox: { borderColor: Palette.link },
  // iOS sends no touches to a view whose opacity is 0.01 or less.
  input: { position: 'absolute', inset: 0, opacity: 0.015, color: 'transparent' },
});
