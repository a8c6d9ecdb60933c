import { Button } from '@/components/base/button';
import { Screen } from '@/components/base/screen';
import { ScreenHeader } from '@/components/base/screen-header';
import { ScreenTitle } from '@/components/base/screen-title';
import { StepIndicator } from '@/components/base/step-indicator';
import { ReminderTimeCards } from '@/components/reminders/reminder-time-cards';
import { useDatabaseMutation } from '@/hooks/mutations/use-database-mutation';
import { useEnableReminders } from '@/hooks/mutations/use-enable-reminders';
import { updateSettings } from '@/lib/profile/update-settings';

export function ReminderSetupScreen() {
  const { mutate: enableReminders, isPending } = useEnableReminders();
  const { mutate: saveSettings } = useDatabaseMutation(updateSettings);

  return (
    <Screen
      header={<ScreenHeader accessory={<StepIndicator step={2} />} />}
      footer={
        <>
          <Button
            label="Turn on reminders"
            isBusy={isPending}
            onPress={() => enableReminders({ isOnboarded: true })}
          />
          <Button
            label="Not now"
            variant="secondary"
            onPress={() => saveSettings({ device: { isOnboarded: true } })}
          />
        </>
      }
    >
      <ScreenTitle
        title="Two quiet nudges"
        description="One to start the day, one to close it. Ignore them freely."
      />
      <ReminderTimeCards />
    </Screen>
  );
}
