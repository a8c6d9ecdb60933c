import { captureState, emulateDevice } from '../support/capture-state';
import { test } from '../support/test';

test('launch errors', async ({ phone }) => {
  await emulateDevice(phone, 'regular');
  await phone.launchApp();
  await phone.runControl('setFakeSettings', { databaseMode: 'reads_fail' });
  await phone.press('Start morning');
  await captureState(phone, 'launch-render-error');
  await phone.restartApp();
  await captureState(phone, 'launch-database-error');
});
