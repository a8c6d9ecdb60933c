import { useNavigation } from '@react-navigation/native';

import { SwitchRow } from '@/components/base/list-row';
import { useDatabaseMutation } from '@/hooks/mutations/use-database-mutation';
import { useSettings } from '@/hooks/queries/use-settings';
import { canUseModel } from '@/lib/profile/read-settings';
import { updateSettings } from '@/lib/profile/update-settings';

/** Turning it on saves nothing: consent is given only on the screen that explains it. */
export function ModelConsentRow() {
  const navigation = useNavigation();
  const settings = useSettings();
  const { mutate: saveSettings } = useDatabaseMutation(updateSettings);
  const isSignedIn = settings.session.sessionState === 'signed_in';

  function handleChange(isOn: boolean) {
    if (isOn) navigation.navigate(isSignedIn ? 'ModelConsent' : 'SignIn');
    else saveSettings({ profile: { modelConsent: false } });
  }

  return (
    <SwitchRow
      icon="message-circle"
      label="AI plans"
      description={isSignedIn ? undefined : 'Needs an account'}
      isOn={canUseModel(settings)}
      onChange={handleChange}
    />
  );
}
