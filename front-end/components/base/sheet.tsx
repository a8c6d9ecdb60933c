import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { useEffect, useRef, type PropsWithChildren } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Palette, Radii, Sizes, Space } from '@/constants/theme';
import { useBackButton } from '@/hooks/use-back-button';
import { registerOpenSheet } from '@/stores/sheet-store';

import { AppText } from './app-text';

interface SheetProps extends PropsWithChildren {
  title: string;
  description?: string;
  /** Called on a swipe down, a backdrop press or Android Back. It must unmount the sheet. */
  onClose(): void;
  /** Prevents closing while an operation runs. */
  isLocked?: boolean;
}

/**
 * A bottom sheet that is open while it is mounted.
 * Its children render in a portal outside the screen: pass them callbacks, not `useNavigation`.
 */
export function Sheet({ title, description, onClose, isLocked = false, children }: SheetProps) {
  const insets = useSafeAreaInsets();
  const modalRef = useRef<BottomSheetModal>(null);

  useEffect(() => {
    Keyboard.dismiss();
    modalRef.current?.present();
    return registerOpenSheet();
  }, []);

  function requestClose() {
    if (!isLocked) onClose();
  }
  useBackButton(requestClose);

  // The exit animation of an unmounted sheet also ends in `onDismiss`.
  function handleDismiss() {
    if (modalRef.current) onClose();
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      onDismiss={handleDismiss}
      stackBehavior="push"
      enablePanDownToClose={!isLocked}
      topInset={insets.top + Space.lg}
      // As one accessibility element, the sheet would hide its controls from VoiceOver.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      handleComponent={SheetHandle}
      backgroundComponent={SheetBackground}
      backdropComponent={isLocked ? LockedBackdrop : Backdrop}
    >
      <BottomSheetScrollView>
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={requestClose}
          style={[styles.content, { paddingBottom: Math.max(insets.bottom, Space.lg) }]}
        >
          <AppText variant="title" role="heading">
            {title}
          </AppText>
          {description !== undefined && (
            <AppText variant="small" color={Palette.secondary}>
              {description}
            </AppText>
          )}
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

function SheetHandle() {
  return <View style={styles.handle} />;
}

function SheetBackground({ style }: BottomSheetBackgroundProps) {
  return <View style={[style, styles.background]} />;
}

function Backdrop(props: BottomSheetBackdropProps & { pressBehavior?: 'none' }) {
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.72}
      accessibilityLabel="Dismiss"
      accessibilityHint={null}
      style={[props.style, styles.backdrop]}
    />
  );
}

function LockedBackdrop(props: BottomSheetBackdropProps) {
  return <Backdrop {...props} pressBehavior="none" />;
}

const styles = StyleSheet.create({
  backdrop: { backgroundColor: Palette.scrim },
  background: {
    borderTopLeftRadius: Radii.sheet,
    borderTopRightRadius: Radii.sheet,
    backgroundColor: Palette.sheet,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginVertical: Space.md,
    borderRadius: Radii.round,
    backgroundColor: Palette.hairlineStrong,
  },
  content: { gap: Space.md, paddingTop: Space.sm, paddingHorizontal: Sizes.screenMargin },
});
