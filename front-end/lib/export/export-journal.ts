import { countDays, selectDays } from '@/db/day-reads';
import { findProfile } from '@/db/profile-repository';
import { selectRecaps } from '@/db/recap-repository';
import { getJournalTime } from '@/lib/day/journal-date';
import { applyLapse } from '@/lib/day/lapse';
import type { JournalServices } from '@/lib/day/update-day';
import type { SqlConnection } from '@/types/database';
import type { StoredDay } from '@/types/journal';
import type { Services } from '@/types/services';

import { EXPORT_FORMAT, EXPORT_VERSION, type ExportFile } from './export-format';
import { BATCH_DAY_COUNT, type ProgressListener } from './progress';

async function readAllDays(
  connection: SqlConnection,
  onProgress?: ProgressListener,
): Promise<StoredDay[]> {
  const dayCount = await countDays(connection);
  const days: StoredDay[] = [];
  while (days.length < dayCount) {
    const parameters = [days.at(-1)?.date ?? '', BATCH_DAY_COUNT];
    days.push(...(await selectDays(connection, 'date > ? ORDER BY date LIMIT ?', parameters)));
    onProgress?.(days.length / dayCount);
  }
  return days;
}

/** Reads in one database operation, so that no write can come between two batches. */
export function buildExportFile(
  { database, clock }: JournalServices,
  onProgress?: ProgressListener,
): Promise<ExportFile> {
  const { journalDate } = getJournalTime(clock);
  return database.read(async (connection) => ({
    format: EXPORT_FORMAT,
    version: EXPORT_VERSION,
    exportedAt: clock.getNow().toISOString(),
    profile: await findProfile(connection),
    days: (await readAllDays(connection, onProgress)).map((day) => applyLapse(day, journalDate)),
    recaps: await selectRecaps(connection, 'true ORDER BY period_start, kind', []),
  }));
}

/** Escapes U+FFFD, because the parser treats a literal one as a decoding error. */
export function serializeExportFile(file: ExportFile): string {
  return `${JSON.stringify(file, null, 2).replace(/\ufffd/g, '\\ufffd')}\n`;
}

/** Writes the journal to a file and opens the share sheet for it. */
export async function exportJournal(
  services: JournalServices & Pick<Services, 'fileStorage'>,
  onProgress?: ProgressListener,
): Promise<void> {
  const file = await buildExportFile(services, onProgress);
  const fileName = `morrow-${getJournalTime(services.clock).calendarDate}.json`;
  await services.fileStorage.shareJsonFile(fileName, serializeExportFile(file));
}
