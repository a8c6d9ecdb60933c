import { useEffect, type PropsWithChildren } from 'react';
import { BackHandler, Keyboard, Modal, Platform, StyleSheet, View } from 'react-native';

import { useAppLock } from '@/hooks/use-app-lock';

import { LockScreen } from './lock-screen';

/** Hides its children instead of unmounting them, so that drafts and navigation survive a lock. */
export function AppLockGate({ children }: PropsWithChildren) {
  const { status, unlockApp } = useAppLock();
  const isHidden = status !== 'unlocked';

  return (
    <>
      <View
        // Flattening this view would reparent the native screens on each lock.
        collapsable={false}
        aria-hidden={isHidden}
        // A link can open a screen that focuses its input behind the lock.
        onFocus={isHidden ? Keyboard.dismiss : undefined}
        style={[styles.content, isHidden && styles.hidden]}
      >
        {children}
      </View>
      {isHidden && (
        <LockLayer>
          <LockScreen isCancelled={status === 'cancelled'} onUnlock={() => void unlockApp()} />
        </LockLayer>
      )}
    </>
  );
}

/**
 * On Android, a modal's own window takes Back and hardware keys from the hidden screens.
 * iOS cannot present a modal over a share sheet, and gives hidden views no keyboard focus.
 */
function LockLayer({ children }: PropsWithChildren) {
  useEffect(() => Keyboard.dismiss(), []);

  if (Platform.OS !== 'android') return <View style={StyleSheet.absoluteFill}>{children}</View>;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={() => BackHandler.exitApp()}
    >
      {children}
    </Modal>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  hidden: { opacity: 0, pointerEvents: 'none' },
});
