import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { useHasElapsed } from '@/hooks/use-has-elapsed';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
  /** For a control that mounts in the position of the previous one, so a double tap would hit it. */
  isDoubleTapGuarded?: boolean;
}

const DOUBLE_TAP_INTERVAL_MS = 400;

/** A pressable with the app's pressed state. Its default role is `button`. */
export function Touchable({
  style,
  role = 'button',
  disabled,
  isDoubleTapGuarded = false,
  ...pressableProps
}: TouchableProps) {
  const isReady = useHasElapsed(isDoubleTapGuarded ? DOUBLE_TAP_INTERVAL_MS : null);
  return (
    <Pressable
      role={role}
      disabled={disabled || !isReady}
      style={({ pressed }) => [style, pressed && styles.pressed]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
});
