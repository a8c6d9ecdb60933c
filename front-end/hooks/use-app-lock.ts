import { useEffect, useEffectEvent, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { updateSettings } from '@/lib/profile/update-settings';
import {
  authenticateOwner,
  dispatchLockEvent,
  resetLockState,
  useLockStore,
} from '@/stores/lock-store';

import { showToast } from './feedback';
import { useDatabaseMutation } from './mutations/use-database-mutation';
import { useSettings } from './queries/use-settings';
import { useServices } from './use-services';

/**
 * `covered` ends without a tap: the app is inactive, or the system prompt is due or open.
 * `cancelled` waits for the user to ask for the prompt again.
 */
export type AppLockStatus = 'unlocked' | 'covered' | 'cancelled';

function subscribeToAppState(onChange: () => void) {
  const subscription = AppState.addEventListener('change', (state) => {
    // iOS is `inactive` under its own prompt and Control Center, so that state only covers.
    if (state === 'background') dispatchLockEvent({ type: 'backgrounded' });
    onChange();
  });
  return () => {
    subscription.remove();
    // Nothing observes the background from here on, so the next mount must start locked.
    resetLockState();
  };
}

export function useAppLock(): { status: AppLockStatus; unlockApp(): Promise<void> } {
  const { deviceAuthenticator } = useServices();
  const { appLockEnabled } = useSettings().device;
  const { mutate: saveSettings } = useDatabaseMutation(updateSettings);
  const { isLocked, prompt } = useLockStore();
  const isActive = useSyncExternalStore(
    subscribeToAppState,
    () => AppState.currentState === 'active',
  );

  async function unlockApp() {
    const result = await authenticateOwner(deviceAuthenticator, 'Unlock Morrow');
    if (result !== 'unavailable') return;
    saveSettings({ device: { appLockEnabled: false } });
    showToast('This phone no longer has a passcode, so App lock is off.');
  }

  const isPromptDue = appLockEnabled && isActive && prompt === 'due';
  const openDuePrompt = useEffectEvent(unlockApp);
  useEffect(() => {
    if (isPromptDue) void openDuePrompt();
  }, [isPromptDue]);

  useEffect(() => {
    // The lock screen still covers the content if the system refuses.
    deviceAuthenticator.setAppSwitcherProtection(appLockEnabled).catch(() => undefined);
  }, [deviceAuthenticator, appLockEnabled]);

  if (!appLockEnabled || (isActive && !isLocked)) return { status: 'unlocked', unlockApp };
  return { status: isLocked && prompt === 'closed' ? 'cancelled' : 'covered', unlockApp };
}
