import { AppText } from '@/components/base/app-text';
import { QuoteCard } from '@/components/day/quote-card';
import { PatternCard } from '@/components/patterns/pattern-card';
import type { PeriodSummary } from '@/db/period-summaries';

import { PendingRecap, WriteOnPhoneButton } from './pending-recap';

export function RecapText({ summary }: { summary: PeriodSummary }) {
  const { kind, recap } = summary;
  if (!recap) {
    return (
      <PatternCard title="What worked">
        <PendingRecap period={summary} />
        <WriteOnPhoneButton period={summary} />
      </PatternCard>
    );
  }
  return (
    <>
      <PatternCard title="What worked">
        <AppText>{recap.worked}</AppText>
      </PatternCard>
      <QuoteCard title={`For next ${kind}`} text={recap.suggestion} />
    </>
  );
}
