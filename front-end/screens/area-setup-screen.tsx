import { ProfileAreasForm } from '@/components/areas/profile-areas-form';
import { ScreenHeader } from '@/components/base/screen-header';
import { StepIndicator } from '@/components/base/step-indicator';
import type { ScreenProps } from '@/types/navigation';

export function AreaSetupScreen({ navigation }: ScreenProps<'AreaSetup'>) {
  return (
    <ProfileAreasForm
      header={<ScreenHeader accessory={<StepIndicator step={1} />} />}
      submitLabel="Continue"
      onSaved={() => navigation.navigate('ReminderSetup')}
    />
  );
}
