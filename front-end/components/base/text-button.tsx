import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { Palette, Sizes } from '@/constants/theme';

import { AppText } from './app-text';
import { Icon, type IconName } from './icon';
import { Touchable } from './touchable';

interface TextButtonProps {
  label: string;
  onPress(): void;
  /** Replaces `label` for screen readers when the label alone is ambiguous. */
  accessibilityLabel?: string;
  icon?: IconName;
  color?: string;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function TextButton({
  label,
  onPress,
  accessibilityLabel,
  icon,
  color = Palette.link,
  isDisabled = false,
  style,
}: TextButtonProps) {
  const contentColor = isDisabled ? Palette.muted : color;
  return (
    <Touchable
      onPress={onPress}
      disabled={isDisabled}
      aria-label={accessibilityLabel}
      style={[styles.button, style]}
    >
      {icon && <Icon name={icon} size={15} color={contentColor} />}
      <AppText variant="label" color={contentColor} isCentered style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: Sizes.touchTarget,
    minWidth: Sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
  },
  label: { flexShrink: 1 },
});
