import { saveDayRecords } from '@/db/day-writes';
import { deleteRecapsCovering, saveRecapRecords } from '@/db/recap-repository';
import { markOpenTasksNotHappened } from '@/lib/day/lapse';
import type { JournalServices } from '@/lib/day/update-day';
import type { Day, StoredDay, Task, Timestamp } from '@/types/journal';

import type { ExportFile } from './export-format';
import { BATCH_DAY_COUNT, type ProgressListener } from './progress';
import { selectImportableRecaps } from './select-importable-recaps';
import { selectNewDays } from './select-new-days';

function reopenTask(task: Task): Task {
  return task.outcome === 'not_happened' ? { ...task, outcome: 'open' } : task;
}

/** Reverses lapse, which is never stored: further west, the same date can still be today. */
function toStoredDay(day: Day, updatedAt: Timestamp): StoredDay {
  switch (day.state) {
    case 'lapsed':
      return { ...day, state: 'morning_done', tasks: day.tasks.map(reopenTask), updatedAt };
    case 'closed':
      return { ...day, state: 'closed', tasks: markOpenTasksNotHappened(day.tasks), updatedAt };
    case 'morning_done':
      return { ...day, state: 'morning_done', updatedAt };
  }
}

/**
 * Adds the days that this device lacks, with their recaps, in one transaction.
 * Resolves to the number of added days. The profile is never imported.
 */
export function importJournal(
  { database, clock }: JournalServices,
  file: ExportFile,
  onProgress?: ProgressListener,
): Promise<number> {
  return database.transact(async (connection) => {
    // With the file's own timestamps, sync would discard records older than a Delete all data.
    const updatedAt = clock.getNow().toISOString();
    const selection = await selectNewDays(connection, file.days);
    const days = selection.newDays.map((day) => toStoredDay(day, updatedAt));

    for (let startIndex = 0; startIndex < days.length; startIndex += BATCH_DAY_COUNT) {
      const batch = days.slice(startIndex, startIndex + BATCH_DAY_COUNT);
      await saveDayRecords(connection, batch);
      onProgress?.((startIndex + batch.length) / days.length);
    }

    const dates = days.map((day) => day.date);
    await deleteRecapsCovering(connection, dates, updatedAt);
    await saveRecapRecords(
      connection,
      selectImportableRecaps(file.recaps, selection).map((recap) => ({ ...recap, updatedAt })),
    );
    return days.length;
  });
}
