import { Linking } from 'react-native';

import { AppText } from '@/components/base/app-text';
import { Button } from '@/components/base/button';
import { CardList } from '@/components/base/card';
import { SwitchRow } from '@/components/base/list-row';
import { Notice } from '@/components/base/notice';
import { Screen } from '@/components/base/screen';
import { ScreenHeader } from '@/components/base/screen-header';
import { ReminderTimeCards } from '@/components/reminders/reminder-time-cards';
import { Palette } from '@/constants/theme';
import { useDatabaseMutation } from '@/hooks/mutations/use-database-mutation';
import { useEnableReminders } from '@/hooks/mutations/use-enable-reminders';
import { useReminderStatus } from '@/hooks/queries/use-reminder-status';
import { updateSettings } from '@/lib/profile/update-settings';

export function ReminderSettingsScreen() {
  const { isActive, isBlocked } = useReminderStatus();
  const { mutate: enableReminders } = useEnableReminders();
  const { mutate: saveSettings } = useDatabaseMutation(updateSettings);

  function setRemindersEnabled(isEnabled: boolean) {
    if (isEnabled) enableReminders({});
    else saveSettings({ device: { remindersEnabled: false } });
  }

  return (
    <Screen header={<ScreenHeader title="Reminders" />}>
      <CardList>
        <SwitchRow icon="bell" label="Remind me" isOn={isActive} onChange={setRemindersEnabled} />
      </CardList>
      {isBlocked && (
        <>
          <Notice
            icon="bell-off"
            message="This phone blocks notifications from Morrow. Allow them, then come back."
          />
          <Button
            label="Open phone settings"
            variant="secondary"
            onPress={() => Linking.openSettings()}
          />
        </>
      )}
      <ReminderTimeCards />
      <AppText variant="small" color={Palette.muted}>
        {isActive
          ? 'A reminder stays quiet once its step is done, and never shows what you wrote.'
          : 'Reminders are off. Your times are kept.'}
      </AppText>
    </Screen>
  );
}
