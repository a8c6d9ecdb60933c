import { exportBackup, FIXTURE_TEXT, pickBackup } from './support/backup-file';
import type { Phone } from './support/phone';
import { createEmail, signIn } from './support/sign-in';
import { expect, test } from './support/test';

const LONG_OPERATION = { timeout: 90_000 };

/** Returns each exported day as JSON without `updatedAt`, which import and sync both rewrite. */
function listDayContents(text: string): string[] {
  const days: object[] = JSON.parse(text).days;
  return days.map((day) => JSON.stringify({ ...day, updatedAt: undefined }));
}

async function importBackup(phone: Phone, text: string) {
  await pickBackup(phone, text);
  await phone.press(/^Add [\d,]+ days$/);
  await expect(phone.getText(/added to your journal/)).toBeVisible(LONG_OPERATION);
}

/** Starts on Settings and returns there through onboarding. */
async function deleteAllData(phone: Phone) {
  await phone.press('Delete all data');
  await phone.press('Delete everything');
  await expect(phone.getText('Your journal is deleted.')).toBeVisible(LONG_OPERATION);
  await phone.runControl('seedJournal', {});
  await phone.press('Settings');
  expect(await countRows(phone, 'days')).toBe(0);
}

async function countRows(phone: Phone, source: string): Promise<number> {
  return (await phone.runControl('selectRows', `SELECT 1 FROM ${source}`)).length;
}

async function waitUntilSynced(phone: Phone, expectedDayCount: number) {
  await expect
    .poll(() => countRows(phone, `days WHERE sync_state = 'synced'`), LONG_OPERATION)
    .toBe(expectedDayCount);
}

test('export, delete all and import restore ten years at UTC-11', async ({ phone }) => {
  await phone.launchApp({ demoDayCount: 3650, fakes: { timeZone: 'Pacific/Pago_Pago' } });
  await phone.runControl('selectRows', `UPDATE days SET mood_note = '👨‍👩‍👧 café ' || date`);
  await phone.press('Settings');
  const text = await exportBackup(phone);
  await deleteAllData(phone);

  await importBackup(phone, text);

  const restoredDays = listDayContents(await exportBackup(phone));
  expect(restoredDays).toHaveLength(3650);
  expect(restoredDays[0]).toContain('👨‍👩‍👧 café');
  expect(restoredDays).toEqual(listDayContents(text));
});

test('ten years imported after Delete all data at UTC+14 reach another phone', async ({
  phone,
  secondPhone,
}) => {
  test.slow();
  const email = createEmail();
  await phone.launchApp({ demoDayCount: 3650, fakes: { timeZone: 'Pacific/Kiritimati' } });
  await signIn(phone, email);
  await phone.press('Settings');
  const text = await exportBackup(phone);
  await deleteAllData(phone);

  await importBackup(phone, text);

  await waitUntilSynced(phone, 3650);
  await secondPhone.launchApp({ fakes: { timeZone: 'Pacific/Kiritimati' } });
  await signIn(secondPhone, email);
  await secondPhone.press('Settings');
  expect(listDayContents(await exportBackup(secondPhone))).toEqual(listDayContents(text));
});

test('the server accepts imported records whose values are at their limits', async ({ phone }) => {
  const file = JSON.parse(FIXTURE_TEXT);
  const conflictAnswer = { field: 'eveningHappened', text: '🙂'.repeat(1000) };
  Object.assign(file.days[2], {
    date: '1900-01-01',
    id: 'FFFFFFFF-FFFF-FFFF-FFFF-FFFFFFFFFFFF',
    moodNote: '🙂'.repeat(500),
    planInput: 'a\0b\ud83d',
    dayLine: '',
    conflictAnswers: Array(200).fill(conflictAnswer),
  });
  await phone.launchApp();
  await signIn(phone, createEmail());
  await phone.press('Settings');

  await importBackup(phone, JSON.stringify(file));

  await waitUntilSynced(phone, 3);
  await expect.poll(() => countRows(phone, `recaps WHERE sync_state = 'synced'`)).toBe(1);
});
