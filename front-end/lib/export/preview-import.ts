import type { DateRange } from '@/types/journal';
import type { PickedFile, Services } from '@/types/services';

import type { ExportFile } from './export-format';
import { assertFileSize, parseExportFile } from './parse-export-file';
import { selectNewDays } from './select-new-days';

export interface ImportPreview {
  file: ExportFile;
  newDayCount: number;
  /** The first and last date that the import would add, or null if it would add none. */
  newDateRange: DateRange | null;
}

/** Reads and validates a picked file, and writes nothing. */
export async function previewImport(
  { database, fileStorage }: Pick<Services, 'database' | 'fileStorage'>,
  pickedFile: PickedFile,
): Promise<ImportPreview> {
  try {
    assertFileSize(pickedFile.byteCount);
    const file = parseExportFile(await pickedFile.readText());
    const { newDays } = await database.read((connection) => selectNewDays(connection, file.days));

    const newDates = newDays.map((day) => day.date).sort();
    const [startDate, endDate] = [newDates.at(0), newDates.at(-1)];
    const newDateRange = startDate && endDate ? { startDate, endDate } : null;
    return { file, newDayCount: newDays.length, newDateRange };
  } finally {
    await fileStorage.deleteTemporaryFiles();
  }
}
