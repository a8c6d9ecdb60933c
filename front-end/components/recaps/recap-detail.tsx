import { useMemo } from 'react';

import { AppText } from '@/components/base/app-text';
import { EmptyState } from '@/components/base/empty-state';
import { ScreenHeader } from '@/components/base/screen-header';
import { useDisplayVariant } from '@/components/base/screen-title';
import { SkyScreen } from '@/components/sky/sky-screen';
import { NOT_ENOUGH_DAYS, THRESHOLD_NOTES } from '@/content/recap-labels';
import { useMarkRecapViewed } from '@/hooks/mutations/use-mark-recap-viewed';
import { usePeriodContent } from '@/hooks/queries/use-recaps';
import { useVisiblePeriods } from '@/hooks/use-visible-periods';
import { formatPeriodRange, getPeriodRange, type RecapPeriod } from '@/lib/recap/periods';
import { useJournalTime } from '@/stores/time-store';

import { MonthSections } from './month-sections';
import { RecapStatistics } from './recap-statistics';
import { WeekSections } from './week-sections';

/** The number of characters that fit one line of the display variant. */
const MAX_DISPLAY_TITLE_LENGTH = 19;

export function RecapDetail({ period }: { period: RecapPeriod }) {
  const { kind, periodStart } = period;
  const { calendarDate } = useJournalTime();
  const displayVariant = useDisplayVariant();
  const content = usePeriodContent(period);
  useVisiblePeriods(useMemo(() => [period], [period]));
  useMarkRecapViewed(content?.summary.recap ?? null);
  const rangeText = formatPeriodRange(kind, getPeriodRange(kind, periodStart), calendarDate);
  // A week across two months wraps at its dash, not between a day and its month.
  const title = rangeText.replace(/([a-z] –) /, '$1\n');

  return (
    <SkyScreen
      phase="dusk"
      horizonHeight={70}
      sun={{ horizontalFraction: 0.8 }}
      header={<ScreenHeader title={`Your ${kind}`} />}
      headline={
        <AppText
          variant={title.length > MAX_DISPLAY_TITLE_LENGTH ? 'title' : displayVariant}
          role="heading"
        >
          {title}
        </AppText>
      }
    >
      {content === null && (
        <EmptyState icon="book-open" title={NOT_ENOUGH_DAYS} message={THRESHOLD_NOTES[kind]} />
      )}
      {content && <RecapStatistics summary={content.summary} />}
      {content && kind === 'week' && <WeekSections summary={content.summary} />}
      {content && kind === 'month' && <MonthSections {...content} />}
    </SkyScreen>
  );
}
