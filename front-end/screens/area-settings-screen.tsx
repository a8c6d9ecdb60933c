import { ProfileAreasForm } from '@/components/areas/profile-areas-form';
import { ScreenHeader } from '@/components/base/screen-header';
import type { ScreenProps } from '@/types/navigation';

export function AreaSettingsScreen({ navigation }: ScreenProps<'AreaSettings'>) {
  return (
    <ProfileAreasForm
      header={<ScreenHeader title="Areas" />}
      submitLabel="Save"
      onSaved={() => navigation.goBack()}
    />
  );
}
