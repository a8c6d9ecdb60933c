import { StyleSheet } from 'react-native';

import { Palette, Radii, Sizes } from '@/constants/theme';

import { Icon, type IconName } from './icon';
import { Touchable } from './touchable';

interface IconButtonProps {
  icon: IconName;
  accessibilityLabel: string;
  onPress(): void;
  isDisabled?: boolean;
}

export function IconButton({ icon, accessibilityLabel, onPress, isDisabled }: IconButtonProps) {
  return (
    <Touchable
      onPress={onPress}
      disabled={isDisabled}
      aria-label={accessibilityLabel}
      style={[styles.button, isDisabled && styles.disabled]}
    >
      <Icon name={icon} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: Sizes.touchTarget,
    height: Sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: Radii.iconButton,
    backgroundColor: Palette.controlStrong,
  },
  disabled: { opacity: 0.35 },
});
