import { Text, type TextProps } from 'react-native';

import { Palette } from '@/constants/theme';
import {
  MAX_FONT_SCALE,
  MAX_FONT_SCALES,
  TextStyles,
  type TextVariant,
} from '@/constants/typography';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: string;
  isCentered?: boolean;
}

/** The app's only text primitive. */
export function AppText({
  variant = 'body',
  color = Palette.primary,
  isCentered = false,
  style,
  ...textProps
}: AppTextProps) {
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? MAX_FONT_SCALE}
      style={[TextStyles[variant], { color }, isCentered && { textAlign: 'center' }, style]}
      {...textProps}
    />
  );
}
