import { AppText } from '@/components/base/app-text';
import { TitledCard } from '@/components/base/titled-card';
import { QuoteCard } from '@/components/day/quote-card';
import type { PeriodSummary } from '@/db/period-summaries';

import { PendingRecap, WriteOnPhoneButton } from './pending-recap';

export function RecapText({ summary }: { summary: PeriodSummary }) {
  const { kind, recap } = summary;
  if (!recap) {
    return (
      <TitledCard title="What worked">
        <PendingRecap period={summary} />
        <WriteOnPhoneButton period={summary} />
      </TitledCard>
    );
  }
  return (
    <>
      <TitledCard title="What worked">
        <AppText>{recap.worked}</AppText>
      </TitledCard>
      <QuoteCard title={`For next ${kind}`} text={recap.suggestion} />
    </>
  );
}
