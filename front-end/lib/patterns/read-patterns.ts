import { findFirstDate } from '@/db/day-reads';
import { listDaySummaries } from '@/db/day-summaries';
import { countDoneTasksByArea, type AreaCount } from '@/db/task-counts';
import type { SqlConnection } from '@/types/database';
import type { DateRange, DateString } from '@/types/journal';

import type { DayMood } from './mood-statistics';
import type { RangeKind } from './pattern-range';

export interface Patterns {
  kind: RangeKind;
  range: DateRange;
  /** The date of the journal's first check-in, or null if it has none. */
  firstDate: DateString | null;
  days: DayMood[];
  areaCounts: AreaCount[];
}

/** Lapse changes neither a mood nor a done task, so it is not applied here. */
export async function readPatterns(
  connection: SqlConnection,
  kind: RangeKind,
  range: DateRange,
): Promise<Patterns> {
  return {
    kind,
    range,
    firstDate: await findFirstDate(connection),
    days: await listDaySummaries(connection, range),
    areaCounts: await countDoneTasksByArea(connection, range),
  };
}
