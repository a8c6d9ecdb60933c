import { SwitchRow } from '@/components/base/list-row';
import { showToast } from '@/hooks/feedback';
import { useDatabaseMutation } from '@/hooks/mutations/use-database-mutation';
import { useSettings } from '@/hooks/queries/use-settings';
import { useServices } from '@/hooks/use-services';
import { updateSettings } from '@/lib/profile/update-settings';
import { authenticateOwner } from '@/stores/lock-store';

export function AppLockRow() {
  const { deviceAuthenticator } = useServices();
  const { appLockEnabled } = useSettings().device;
  const { mutate: saveSettings } = useDatabaseMutation(updateSettings);

  async function setAppLockEnabled(isEnabled: boolean) {
    const promptMessage = isEnabled ? 'Turn on App lock' : 'Turn off App lock';
    const result = await authenticateOwner(deviceAuthenticator, promptMessage);
    if (result === 'cancelled') return;
    if (result === 'unavailable' && isEnabled) {
      showToast("App lock uses this phone's passcode. Set one in the phone's settings first.");
      return;
    }
    saveSettings({ device: { appLockEnabled: isEnabled } });
  }

  return (
    <SwitchRow
      icon="lock"
      label="App lock"
      isOn={appLockEnabled}
      onChange={(isOn) => void setAppLockEnabled(isOn)}
    />
  );
}
