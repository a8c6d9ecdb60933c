import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/base/button';
import { FeatureRow } from '@/components/base/icon-tile';
import { Notice } from '@/components/base/notice';
import { Screen } from '@/components/base/screen';
import { ScreenHeader } from '@/components/base/screen-header';
import { ScreenTitle } from '@/components/base/screen-title';
import { Space } from '@/constants/theme';
import type { JournalChoice } from '@/lib/account/session';

import { UnsyncedDaysNotice } from './unsynced-days-notice';

interface JournalChoiceStepProps {
  errorMessage: string | null;
  isSaving: boolean;
  onChoose(choice: JournalChoice): void;
}

export function JournalChoiceStep({ errorMessage, isSaving, onChoose }: JournalChoiceStepProps) {
  return (
    <Screen
      header={<ScreenHeader />}
      footer={
        <>
          <Button
            label="Add to this account"
            isDisabled={isSaving}
            onPress={() => onChoose('keep')}
          />
          <Button
            label="Remove from this phone"
            variant="secondary"
            isDisabled={isSaving}
            isDoubleTapGuarded
            onPress={() => onChoose('remove')}
          />
        </>
      }
    >
      <ScreenTitle
        title="A different account"
        description="The days on this phone belong to another account. What should happen to them?"
      />
      {errorMessage !== null && <Notice message={errorMessage} />}
      <UnsyncedDaysNotice />
      <View style={styles.choices}>
        <FeatureRow
          icon="upload-cloud"
          title="Add them"
          description="They join this account's days, on every phone that uses it."
        />
        <FeatureRow
          icon="smartphone"
          title="Remove them"
          description="This phone shows only this account's days. The other account keeps its backup."
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  choices: { gap: Space.md, marginTop: Space.sm },
});
