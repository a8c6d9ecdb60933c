import { buildDemoHistory } from '@/dev/demo/build-demo-history';
import { deleteAllData } from '@/lib/account/deletion';
import { createTestDevice } from '@/test/setup/create-test-device';

import { buildExportFile, serializeExportFile } from '../export-journal';
import { importJournal } from '../import-journal';
import { parseExportFile } from '../parse-export-file';

const UTC_MINUS_11 = 'Pacific/Pago_Pago';
const UTC_PLUS_14 = 'Pacific/Kiritimati';

const TEN_YEARS = buildDemoHistory({
  endDate: '2027-01-17',
  dayCount: 3650,
  hasSkippedDates: false,
}).map((day) => ({ ...day, moodNote: `👨‍👩‍👧 "Café" \\ 日本語\n${day.date} 🇳🇿` }));

function omitUpdatedAt(records: object[]): string[] {
  return records.map((record) => JSON.stringify({ ...record, updatedAt: undefined }));
}

it.each([
  [UTC_MINUS_11, UTC_PLUS_14],
  [UTC_PLUS_14, UTC_MINUS_11],
])('restores ten years exported in %s and imported in %s', async (exportZone, importZone) => {
  const device = await createTestDevice({ days: TEN_YEARS, fakes: { timeZone: exportZone } });
  const expectedFile = await buildExportFile(device.services);
  const text = serializeExportFile(expectedFile);
  await deleteAllData(device.services);
  device.settings.setState({ timeZone: importZone });

  const addedDayCount = await importJournal(device.services, parseExportFile(text));

  const { days } = await buildExportFile(device.services);
  expect(addedDayCount).toBe(3650);
  expect(omitUpdatedAt(days)).toEqual(omitUpdatedAt(expectedFile.days));
});
