import type { ApiClient } from '@/api/send-request';
import { saveRecapRecords } from '@/db/recap-repository';
import { getJournalTime } from '@/lib/day/journal-date';
import { applyLapse } from '@/lib/day/lapse';
import { canUseModel, readSettings } from '@/lib/profile/read-settings';
import type { Recap, StoredDay } from '@/types/journal';
import type { Services } from '@/types/services';

import { buildLibraryRecap } from './library/build-library-recap';
import type { RecapPeriod } from './periods';
import { findPeriodContent } from './read-recaps';
import { requestModelRecap } from './request-model-recap';

type RecapServices = ApiClient & Pick<Services, 'database' | 'clock' | 'idGenerator'>;

export interface RecapRequest extends RecapPeriod {
  /** Uses the on-phone text even when the model is allowed. */
  skipsModel?: boolean;
}

/** `outdated` means that nothing was saved, because the days of the period changed. */
export type GenerationResult = 'ready' | 'failed' | 'outdated';

/** Omits `updatedAt`, which a sync can rewrite without a change of content. */
function serializeDays(days: StoredDay[]): string {
  return JSON.stringify(days.map((day) => ({ ...day, updatedAt: undefined })));
}

/** Saves `text` only if the period still consists of `sourceDays`, so no removed word survives. */
function saveRecap(
  { database, clock, idGenerator }: RecapServices,
  period: RecapPeriod,
  sourceDays: StoredDay[],
  text: Pick<Recap, 'worked' | 'suggestion'>,
): Promise<GenerationResult> {
  return database.transact(async (connection) => {
    const content = await findPeriodContent(connection, period);
    if (!content || serializeDays(content.days) !== serializeDays(sourceDays)) return 'outdated';

    const { recap: syncedRecap, moods: _moods, ...statistics } = content.summary;
    if (syncedRecap) return 'ready';

    const generatedAt = clock.getNow().toISOString();
    const id = idGenerator.generateUuid();
    await saveRecapRecords(connection, [
      { ...statistics, ...text, id, generatedAt, updatedAt: generatedAt },
    ]);
    return 'ready';
  });
}

/** Generates the recap of a period that has ended, unless it already has one. */
export async function generateRecap(
  services: RecapServices,
  request: RecapRequest,
): Promise<GenerationResult> {
  const { database, clock } = services;
  const content = await database.read((connection) => findPeriodContent(connection, request));
  if (!content) return 'outdated';
  if (content.summary.recap) return 'ready';

  // Until 04:00 the last day can still be open. It counts as lapsed, which is how it ends if it
  // is left alone. Any later write to it deletes this recap.
  const { calendarDate } = getJournalTime(clock);
  const input = {
    kind: request.kind,
    days: content.days.map((day) => applyLapse(day, calendarDate)),
  };
  const usesModel = !request.skipsModel && canUseModel(await database.read(readSettings));
  const text = usesModel ? await requestModelRecap(services, input) : buildLibraryRecap(input);
  return text ? saveRecap(services, request, content.days, text) : 'failed';
}
