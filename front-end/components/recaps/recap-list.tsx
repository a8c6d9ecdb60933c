import { useCallback, useState } from 'react';
import { FlatList, StyleSheet, type ViewToken } from 'react-native';

import { AppText } from '@/components/base/app-text';
import { EmptyState } from '@/components/base/empty-state';
import { useContentStyle } from '@/components/base/screen';
import { Palette, Space } from '@/constants/theme';
import { THRESHOLD_NOTES } from '@/content/recap-labels';
import { useRecapPage } from '@/hooks/queries/use-recaps';
import { useVisiblePeriods } from '@/hooks/use-visible-periods';
import { addDays, formatLongDate } from '@/lib/day/dates';
import { getPeriodRange, type RecapPeriod } from '@/lib/recap/periods';
import type { RecapRow } from '@/lib/recap/read-recaps';
import { useJournalTime } from '@/stores/time-store';
import type { RecapKind } from '@/types/journal';

import { RecapRowCard } from './recap-row-card';

// A row that is only scrolled past starts no model call.
const VIEWABILITY_CONFIG = { itemVisiblePercentThreshold: 10, minimumViewTime: 250 };

/** Mount it with `key={kind}`: the scroll position and the loaded pages belong to one kind. */
export function RecapList({ kind }: { kind: RecapKind }) {
  const contentStyle = useContentStyle();
  const { page, loadNextPage } = useRecapPage(kind);
  const [visiblePeriods, setVisiblePeriods] = useState<RecapPeriod[]>([]);
  useVisiblePeriods(visiblePeriods);

  const handleViewableItemsChanged = useCallback(
    ({ viewableItems }: { viewableItems: ViewToken<RecapRow>[] }) =>
      setVisiblePeriods(
        viewableItems.map(({ item }) => ({ kind, periodStart: item.range.startDate })),
      ),
    [kind],
  );

  if (!page) return null;
  return (
    <FlatList
      data={page.rows}
      keyExtractor={(row) => row.range.startDate}
      renderItem={({ item }) => <RecapRowCard kind={kind} row={item} />}
      initialNumToRender={5}
      windowSize={7}
      viewabilityConfig={VIEWABILITY_CONFIG}
      onViewableItemsChanged={handleViewableItemsChanged}
      onEndReached={loadNextPage}
      contentContainerStyle={contentStyle}
      ListEmptyComponent={<NoRecaps kind={kind} />}
      ListFooterComponent={
        page.rows.length > 0 && !page.hasMore ? (
          <AppText variant="small" color={Palette.muted} isCentered style={styles.note}>
            {THRESHOLD_NOTES[kind]}
          </AppText>
        ) : null
      }
    />
  );
}

function NoRecaps({ kind }: { kind: RecapKind }) {
  const { endDate } = getPeriodRange(kind, useJournalTime().calendarDate);
  return (
    <EmptyState
      icon={kind === 'week' ? 'book-open' : 'calendar'}
      title={`Your first ${kind} is still under way`}
      message={`${THRESHOLD_NOTES[kind]} Come back on ${formatLongDate(addDays(endDate, 1))}.`}
    />
  );
}

const styles = StyleSheet.create({
  note: { marginTop: Space.sm },
});
