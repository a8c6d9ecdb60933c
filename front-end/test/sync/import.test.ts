import { deleteAllData } from '@/lib/account/deletion';
import { buildExportFile, serializeExportFile } from '@/lib/export/export-journal';
import { importJournal } from '@/lib/export/import-journal';
import { parseExportFile } from '@/lib/export/parse-export-file';

import { buildHistory } from './support/journal';
import { createDevicePair, syncInOrder } from './support/sync-device';

it('syncs the days that are imported after Delete all data', async () => {
  const days = buildHistory(250).map((day) => ({ ...day, moodNote: `👨‍👩‍👧 ${day.date}` }));
  const { first, second } = await createDevicePair(...days);
  const text = serializeExportFile(await buildExportFile(first.services));
  await deleteAllData(first.services);
  await importJournal(first.services, parseExportFile(text));

  await syncInOrder(first, second);

  expect(await second.listDays()).toEqual(
    days.map((day) => ({ ...day, updatedAt: expect.any(String) })),
  );
});
