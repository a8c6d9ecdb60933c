import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';

import { countMatchingDays } from '@/db/day-search';
import { buildDatabaseKey } from '@/hooks/query-keys';
import { useServices } from '@/hooks/use-services';
import {
  FIRST_PAGE_CURSOR,
  getNextPageCursor,
  listJournalEntries,
} from '@/lib/journal/journal-entries';
import { findAnniversary } from '@/lib/journal/on-this-day';
import { useJournalDate } from '@/stores/time-store';

import { useDatabaseQuery } from './use-database-query';

/** `entries` is undefined on the first load. While new terms load, it holds the earlier results. */
export function useJournalEntries(terms: string[]) {
  const { database } = useServices();
  const { data, hasNextPage, isFetching, fetchNextPage } = useInfiniteQuery({
    queryKey: buildDatabaseKey('journal-entries', ...terms),
    queryFn: ({ pageParam }) =>
      database.read((connection) => listJournalEntries(connection, terms, pageParam)),
    initialPageParam: FIRST_PAGE_CURSOR,
    getNextPageParam: getNextPageCursor,
    placeholderData: keepPreviousData,
    subscribed: useIsFocused(),
  });

  function loadNextPage() {
    // Fetching a page would cancel the refetch that follows a write, and keep stale pages.
    if (hasNextPage && !isFetching) void fetchNextPage();
  }

  return { entries: data?.pages.flat(), hasNextPage, loadNextPage };
}

export function useMatchCount(terms: string[]) {
  return useDatabaseQuery(
    buildDatabaseKey('journal-match-count', ...terms),
    (connection) => countMatchingDays(connection, terms),
    { placeholderData: keepPreviousData, subscribed: useIsFocused() },
  ).data;
}

export function useAnniversary() {
  const journalDate = useJournalDate();
  return useDatabaseQuery(buildDatabaseKey('anniversary', journalDate), (connection) =>
    findAnniversary(connection, journalDate),
  ).data;
}
