import { TitledCard } from '@/components/base/titled-card';
import { MoodLineChart } from '@/components/charts/mood-line-chart';
import { WEEKDAY_INITIALS } from '@/content/recap-labels';
import type { PeriodSummary } from '@/db/period-summaries';
import { addDays } from '@/lib/day/dates';

import { RecapText } from './recap-text';

export function WeekSections({ summary }: { summary: PeriodSummary }) {
  const { periodStart, periodEnd, moods } = summary;
  const labels = WEEKDAY_INITIALS.map((text, index) => ({
    date: addDays(periodStart, index),
    text,
  }));
  return (
    <>
      <TitledCard title="Mood">
        <MoodLineChart
          range={{ startDate: periodStart, endDate: periodEnd }}
          days={moods}
          labels={labels}
        />
      </TitledCard>
      <RecapText summary={summary} />
    </>
  );
}
