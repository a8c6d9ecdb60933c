import { Button } from '@/components/base/button';
import { FeatureRow } from '@/components/base/icon-tile';
import { ScreenHeader } from '@/components/base/screen-header';
import { ScreenTitle } from '@/components/base/screen-title';
import { SkyScreen } from '@/components/sky/sky-screen';
import { useDatabaseMutation } from '@/hooks/mutations/use-database-mutation';
import { useIsShortWindow } from '@/hooks/use-is-short-window';
import { updateSettings } from '@/lib/profile/update-settings';

/** Asks whether answers may be sent to the model, and saves the choice. */
export function ModelConsent({ onSaved }: { onSaved?(): void }) {
  const { mutate: saveSettings } = useDatabaseMutation(updateSettings);

  function saveConsent(modelConsent: boolean) {
    saveSettings({ profile: { modelConsent } }, { onSuccess: onSaved });
  }

  return (
    <SkyScreen
      phase="dawn"
      horizonHeight={useIsShortWindow() ? 56 : 100}
      header={<ScreenHeader />}
      footer={
        <>
          <Button label="Use AI plans" isDoubleTapGuarded onPress={() => saveConsent(true)} />
          <Button
            label="Not now"
            variant="secondary"
            isDoubleTapGuarded
            onPress={() => saveConsent(false)}
          />
        </>
      }
    >
      <ScreenTitle
        title={'Plans in your\nown words'}
        description="An AI model can write your plans, reflections and recaps from what you tell it."
      />
      <FeatureRow
        icon="message-circle"
        title="What it reads"
        description="Your mood, areas, tasks and anything you type, names included."
      />
      <FeatureRow
        icon="eye-off"
        title="What it never gets"
        description="Your email or any health data."
      />
      <FeatureRow
        icon="sliders"
        title="Your choice"
        description="Without it, plans are made on this phone. Your days are backed up either way."
      />
    </SkyScreen>
  );
}
