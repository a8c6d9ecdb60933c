import { findDay } from '@/db/day-reads';
import { findEveningDraft, findMorningDraft } from '@/db/draft-repository';
import { buildDatabaseKey } from '@/hooks/query-keys';
import type { EveningDraft, MorningDraft } from '@/types/device';
import type { DateString } from '@/types/journal';

import { useDatabaseQuery } from './use-database-query';

const EMPTY_MORNING_DRAFT: MorningDraft = {
  mood: null,
  moodNote: '',
  planInput: '',
  areasToday: null,
  step: 'moodNote',
  safetyFlag: false,
};

// A form reads its draft once, so a cached draft from an earlier visit would be out of date.
const UNCACHED = { gcTime: 0 };

export function useInitialMorningDraft(): MorningDraft | undefined {
  return useDatabaseQuery(
    buildDatabaseKey('morning-draft'),
    async (connection) => (await findMorningDraft(connection)) ?? EMPTY_MORNING_DRAFT,
    UNCACHED,
  ).data;
}

/** With no draft, it starts from the evening answers that the day already has. */
export function useInitialEveningDraft(date: DateString): EveningDraft | undefined {
  return useDatabaseQuery<EveningDraft>(
    buildDatabaseKey('evening-draft', date),
    async (connection) => {
      const draft = await findEveningDraft(connection, date);
      if (draft) return draft;
      const { eveningHappened = '', eveningCarry = '' } = (await findDay(connection, date)) ?? {};
      return { date, eveningHappened, eveningCarry, step: 'eveningHappened' };
    },
    UNCACHED,
  ).data;
}
