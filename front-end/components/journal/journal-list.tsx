import { useScrollToTop } from '@react-navigation/native';
import { useEffect, useRef, type ReactElement } from 'react';
import { FlatList, StyleSheet, View, type ListRenderItemInfo } from 'react-native';

import { Card } from '@/components/base/card';
import { PlaceholderBar } from '@/components/base/placeholder-bar';
import { useContentStyle } from '@/components/base/screen';
import { Section } from '@/components/base/section';
import { Space } from '@/constants/theme';
import { formatMonth } from '@/lib/day/dates';
import type { JournalEntry } from '@/lib/journal/journal-entries';

import { JournalEntryCard } from './journal-entry-card';

interface JournalListProps {
  entries: JournalEntry[];
  /** The list scrolls to its top when this changes. */
  query: string;
  header: ReactElement | null;
  emptyState: ReactElement | null;
  hasNextPage: boolean;
  onEndReached(): void;
}

export function JournalList({
  entries,
  query,
  header,
  emptyState,
  hasNextPage,
  onEndReached,
}: JournalListProps) {
  const listRef = useRef<FlatList<JournalEntry>>(null);
  useScrollToTop(listRef);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query]);

  function renderEntry({ item: entry, index }: ListRenderItemInfo<JournalEntry>) {
    const card = <JournalEntryCard entry={entry} />;
    const month = formatMonth(entry.date);
    const previousEntry = entries[index - 1];
    const continuesMonth = previousEntry && formatMonth(previousEntry.date) === month;
    return (
      <View style={styles.row}>
        {continuesMonth ? card : <Section title={month}>{card}</Section>}
      </View>
    );
  }

  return (
    <FlatList
      ref={listRef}
      data={entries}
      keyExtractor={(entry) => entry.date}
      renderItem={renderEntry}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.row}
      ListEmptyComponent={emptyState}
      ListFooterComponent={hasNextPage ? PagePlaceholder : null}
      onEndReached={onEndReached}
      initialNumToRender={6}
      windowSize={7}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[useContentStyle(), styles.content]}
    />
  );
}

function PagePlaceholder() {
  return (
    <View accessible role="progressbar" aria-label="Loading earlier days">
      <Card style={styles.placeholder}>
        <PlaceholderBar width="25%" />
        <PlaceholderBar width="85%" />
        <PlaceholderBar width="60%" />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  // A virtualized list measures its rows without the container's gap, so rows carry the spacing.
  content: { gap: 0 },
  row: { paddingBottom: Space.md },
  placeholder: { gap: Space.md },
});
