import { useState, type Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { Palette, Radii } from '@/constants/theme';
import { MAX_FONT_SCALE, TextStyles } from '@/constants/typography';

export interface TextFieldProps extends TextInputProps {
  accessibilityLabel: string;
  ref?: Ref<TextInput>;
}

export function TextField({
  accessibilityLabel,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <TextInput
      aria-label={accessibilityLabel}
      keyboardAppearance="dark"
      placeholderTextColor={Palette.muted}
      cursorColor={Palette.link}
      selectionColor={Palette.accent}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      onFocus={(event) => {
        setIsFocused(true);
        onFocus?.(event);
      }}
      onBlur={(event) => {
        setIsFocused(false);
        onBlur?.(event);
      }}
      style={[styles.field, isFocused && styles.focused, style]}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  field: {
    fontFamily: TextStyles.body.fontFamily,
    fontSize: TextStyles.body.fontSize,
    color: Palette.primary,
    minHeight: 50,
    paddingTop: 13,
    paddingBottom: 13,
    paddingHorizontal: 14,
    borderRadius: Radii.button,
    borderWidth: 1,
    borderColor: Palette.hairlineStrong,
    backgroundColor: Palette.control,
    // The border shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  focused: { borderColor: Palette.link },
});
