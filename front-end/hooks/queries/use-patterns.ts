import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData } from '@tanstack/react-query';

import { buildDatabaseKey } from '@/hooks/query-keys';
import { getRangePage, type RangeKind } from '@/lib/patterns/pattern-range';
import { readPatterns, type Patterns } from '@/lib/patterns/read-patterns';
import { useJournalDate } from '@/stores/time-store';

import { useDatabaseQuery } from './use-database-query';

/** Returns the previous result while another range loads, and undefined before the first. */
export function usePatterns(kind: RangeKind, pageIndex: number): Patterns | undefined {
  const range = getRangePage(kind, useJournalDate(), pageIndex);
  return useDatabaseQuery<Patterns>(
    buildDatabaseKey('patterns', kind, range.endDate),
    (connection) => readPatterns(connection, kind, range),
    { subscribed: useIsFocused(), placeholderData: keepPreviousData },
  ).data;
}
