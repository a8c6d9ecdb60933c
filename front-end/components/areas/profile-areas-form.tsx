import type { ReactNode } from 'react';

import { Button } from '@/components/base/button';
import { Screen } from '@/components/base/screen';
import { ScreenTitle } from '@/components/base/screen-title';
import { useDatabaseMutation } from '@/hooks/mutations/use-database-mutation';
import { useSettings } from '@/hooks/queries/use-settings';
import { useAreaSelection } from '@/hooks/use-area-selection';
import { updateSettings } from '@/lib/profile/update-settings';

import { AreaPicker, AreaSelectionStatus } from './area-picker';

interface ProfileAreasFormProps {
  header: ReactNode;
  submitLabel: string;
  onSaved(): void;
}

export function ProfileAreasForm({ header, submitLabel, onSaved }: ProfileAreasFormProps) {
  const selection = useAreaSelection(useSettings().profile?.areas ?? []);
  const { mutate: saveSettings, isPending } = useDatabaseMutation(updateSettings);

  function saveAreas() {
    saveSettings({ profile: { areas: selection.areas } }, { onSuccess: onSaved });
  }

  return (
    <Screen
      header={header}
      footer={
        <>
          <AreaSelectionStatus selection={selection} />
          <Button
            label={submitLabel}
            onPress={saveAreas}
            isDisabled={selection.areas.length === 0}
            isBusy={isPending}
          />
        </>
      }
    >
      <ScreenTitle
        title={'Where could life\nfeel lighter?'}
        description="Pick up to four. You can change them any day."
      />
      <AreaPicker selection={selection} />
    </Screen>
  );
}
