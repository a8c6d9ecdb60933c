import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { applyOpacity, Palette, Radii, Sizes, Space } from '@/constants/theme';

import { AppText } from './app-text';
import { Icon } from './icon';

/** Keeps the toast below the header's buttons. */
const HEADER_HEIGHT = 64;

const TOAST_CONFIG: ToastConfig = {
  notice: ({ text1 }) => (
    <View style={styles.toast}>
      <Icon name="info" size={18} color={Palette.sun} />
      <AppText variant="small" style={styles.message}>
        {text1}
      </AppText>
    </View>
  ),
};

/** Renders the messages of `showToast`. */
export function ToastHost() {
  const { top } = useSafeAreaInsets();
  return (
    <Toast
      type="notice"
      config={TOAST_CONFIG}
      topOffset={top + HEADER_HEIGHT}
      visibilityTime={4500}
    />
  );
}

const styles = StyleSheet.create({
  toast: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: Space.md,
    marginHorizontal: Sizes.screenMargin,
    paddingVertical: 14,
    paddingHorizontal: Space.lg,
    borderRadius: Radii.button,
    borderWidth: 1,
    borderColor: Palette.hairlineStrong,
    backgroundColor: Palette.toast,
    boxShadow: `0 8px 24px ${applyOpacity(Palette.scrim, 0.5)}`,
  },
  message: { flex: 1 },
});
