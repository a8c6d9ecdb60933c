import { ActivityIndicator, StyleSheet } from 'react-native';

import { applyOpacity, Palette, Radii, Sizes, Space } from '@/constants/theme';

import { AppText } from './app-text';
import { Icon, type IconName } from './icon';
import { Touchable, type TouchableProps } from './touchable';

interface ButtonProps extends Pick<TouchableProps, 'isDoubleTapGuarded'> {
  label: string;
  onPress(): void;
  variant?: 'primary' | 'secondary' | 'destructive';
  icon?: IconName;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled = false,
  isBusy = false,
  isDoubleTapGuarded,
}: ButtonProps) {
  const color = isDisabled ? Palette.muted : Palette.onAccent;
  return (
    <Touchable
      onPress={onPress}
      disabled={isDisabled || isBusy}
      aria-busy={isBusy}
      isDoubleTapGuarded={isDoubleTapGuarded}
      style={[styles.button, isDisabled ? styles.disabled : styles[variant]]}
    >
      {isBusy && <ActivityIndicator color={color} aria-hidden />}
      {!isBusy && icon && <Icon name={icon} size={18} color={color} />}
      <AppText variant="button" color={color} isCentered style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: Sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 10,
    paddingHorizontal: Space.md,
    paddingVertical: Space.sm,
    borderRadius: Radii.button,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  primary: {
    backgroundColor: Palette.accent,
    boxShadow: `0 8px 24px ${applyOpacity(Palette.accent, 0.3)}`,
  },
  secondary: { backgroundColor: Palette.control, borderColor: Palette.hairlineStrong },
  destructive: { backgroundColor: Palette.destructive },
  disabled: { backgroundColor: Palette.control, borderColor: Palette.hairline },
  label: { flexShrink: 1 },
});
