import { TextLimits } from '@/constants/limits';
import { deleteDay } from '@/lib/day/delete-day';
import { buildClosedDay, buildDay, getOutcomes } from '@/test/setup/build-day';
import { createTestDevice } from '@/test/setup/create-test-device';
import { EXPORT_FIXTURE_TEXT } from '@/test/setup/export-fixture';
import { addDays } from '@/lib/day/dates';

import { MAX_FILE_BYTE_COUNT } from '../export-format';
import { buildExportFile, exportJournal, serializeExportFile } from '../export-journal';
import { parseExportFile } from '../parse-export-file';

it('names the file after the local calendar date', async () => {
  const { services } = await createTestDevice({ fakes: { timeZone: 'Pacific/Pago_Pago' } });

  await exportJournal(services);

  const [fileName] = services.fileStorage.shareJsonFile.mock.calls[0];
  expect(fileName).toBe('morrow-2027-01-18.json');
});

it('exports a day with its tasks, swap options and conflict answers', async () => {
  const day = buildClosedDay({ conflictAnswers: [{ field: 'moodNote', text: 'Tired.' }] });
  const { services } = await createTestDevice({ days: [day] });

  expect((await buildExportFile(services)).days).toEqual([day]);
});

it('applies lapse to a day that was never closed', async () => {
  const { services } = await createTestDevice({ days: [buildDay({ date: '2027-01-18' })] });

  const [day] = (await buildExportFile(services)).days;

  expect(day.state).toBe('lapsed');
  expect(getOutcomes(day)).toEqual(['not_happened', 'not_happened', 'not_happened']);
});

it('omits a deleted day', async () => {
  const { services } = await createTestDevice({ days: [buildDay()] });
  await deleteDay(services, '2027-01-19');

  expect((await buildExportFile(services)).days).toEqual([]);
});

it('omits the token, the account id and health values', async () => {
  const { services } = await createTestDevice({
    isSignedIn: true,
    profile: { healthEnabled: true },
    days: [buildDay()],
  });

  const text = serializeExportFile(await buildExportFile(services));

  expect(text).not.toMatch(/test-token|test-account|sleepMinutes|"steps"|mindful|daylight/);
});

it('reports progress after each batch', async () => {
  const days = Array.from({ length: 500 }, (_, index) =>
    buildDay({ date: addDays('2025-01-01', index) }),
  );
  const { services } = await createTestDevice({ days });
  const onProgress = jest.fn();

  await exportJournal(services, onProgress);

  expect(onProgress.mock.calls).toEqual([[0.5], [1]]);
});

it('writes a replacement character so that the parser accepts it', async () => {
  const { services } = await createTestDevice({ days: [buildDay({ moodNote: 'a\ufffdb' })] });

  const text = serializeExportFile(await buildExportFile(services));

  expect(parseExportFile(text).days[0].moodNote).toBe('a\ufffdb');
});

it('fits 20 years of maximum-length emoji text in the import limit', () => {
  const file = parseExportFile(EXPORT_FIXTURE_TEXT);
  const limits = {
    ...TextLimits,
    text: TextLimits.taskText,
    reason: TextLimits.taskReason,
    worked: TextLimits.recapWorked,
    suggestion: TextLimits.recapSuggestion,
  };
  const oneYearFile = JSON.parse(
    JSON.stringify(
      { ...file, days: Array(366).fill(buildDay()), recaps: Array(53 + 12).fill(file.recaps[0]) },
      (key, value) => (key in limits ? '🙂'.repeat(limits[key]) : value),
    ),
  );

  const byteCount = 20 * Buffer.byteLength(serializeExportFile(oneYearFile));

  expect(byteCount).toBeLessThanOrEqual(MAX_FILE_BYTE_COUNT);
});
