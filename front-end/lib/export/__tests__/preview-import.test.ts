import { buildDay } from '@/test/setup/build-day';
import { createTestDevice } from '@/test/setup/create-test-device';
import { buildPickedFile, EXPORT_FIXTURE_TEXT } from '@/test/setup/export-fixture';

import { MAX_FILE_BYTE_COUNT } from '../export-format';
import { previewImport } from '../preview-import';

it('counts only the dates that have no day', async () => {
  const { services } = await createTestDevice({ days: [buildDay({ date: '2027-01-12' })] });

  const preview = await previewImport(services, buildPickedFile(EXPORT_FIXTURE_TEXT));

  expect(preview).toMatchObject({
    newDayCount: 2,
    newDateRange: { startDate: '2027-01-14', endDate: '2027-01-18' },
  });
});

it('rejects an oversized file without reading it', async () => {
  const { services } = await createTestDevice();
  const pickedFile = buildPickedFile(EXPORT_FIXTURE_TEXT, MAX_FILE_BYTE_COUNT + 1);

  await expect(previewImport(services, pickedFile)).rejects.toThrow(/too large/);

  expect(pickedFile.readText).not.toHaveBeenCalled();
});

it('deletes the temporary copy of a rejected file', async () => {
  const { services } = await createTestDevice();

  await expect(previewImport(services, buildPickedFile(''))).rejects.toThrow(/empty/);

  expect(services.fileStorage.deleteTemporaryFiles).toHaveBeenCalled();
});
