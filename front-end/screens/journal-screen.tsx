import { useState } from 'react';

import { Button } from '@/components/base/button';
import { EmptyState } from '@/components/base/empty-state';
import { Screen, ScreenFrame } from '@/components/base/screen';
import { TabHeader } from '@/components/base/tab-header';
import { AnniversaryCard } from '@/components/journal/anniversary-card';
import { JournalList } from '@/components/journal/journal-list';
import { MatchCount } from '@/components/journal/match-count';
import { SearchField } from '@/components/journal/search-field';
import { useFirstDate } from '@/hooks/queries/use-calendar';
import { useAnniversary, useJournalEntries } from '@/hooks/queries/use-journal';
import { parseSearchTerms } from '@/lib/journal/search-terms';
import type { TabScreenProps } from '@/types/navigation';

export function JournalScreen({ navigation }: TabScreenProps<'Journal'>) {
  const [query, setQuery] = useState('');
  const terms = parseSearchTerms(query);
  const { entries, hasNextPage, loadNextPage } = useJournalEntries(terms);
  const anniversary = useAnniversary();
  const isJournalEmpty = useFirstDate() === null;

  if (isJournalEmpty) {
    return (
      <Screen header={<TabHeader />}>
        <EmptyState
          icon="feather"
          title="Your days gather here"
          message="Each check-in becomes a page you can reread and search. The first takes about two minutes."
        >
          <Button label="Go to Today" onPress={() => navigation.navigate('Today')} />
        </EmptyState>
      </Screen>
    );
  }

  const isSearching = terms.length > 0;
  const anniversaryCard = anniversary ? <AnniversaryCard anniversary={anniversary} /> : null;
  const noResults = (
    <EmptyState
      icon="search"
      title="No days with those words"
      message="Try fewer words, or just the start of one. Search looks in your answers, day lines, tasks and reflections."
    />
  );

  return (
    <ScreenFrame>
      <TabHeader />
      <SearchField query={query} onChange={setQuery} />
      {entries && (
        <JournalList
          entries={entries}
          query={query}
          header={isSearching ? <MatchCount terms={terms} /> : anniversaryCard}
          emptyState={isSearching ? noResults : null}
          hasNextPage={hasNextPage}
          onEndReached={loadNextPage}
        />
      )}
    </ScreenFrame>
  );
}
