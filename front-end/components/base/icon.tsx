import Feather from '@expo/vector-icons/Feather';

import { Palette } from '@/constants/theme';

export type IconName = keyof typeof Feather.glyphMap;

export const ICON_FONT = Feather.font;

interface IconProps {
  name: IconName;
  size?: number;
  color?: string;
}

/** A decorative icon. The control around it carries the accessibility label. */
export function Icon({ name, size = 20, color = Palette.primary }: IconProps) {
  return <Feather name={name} size={size} color={color} aria-hidden />;
}
