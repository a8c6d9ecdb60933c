import { MoodLineChart } from '@/components/charts/mood-line-chart';
import { PatternCard } from '@/components/patterns/pattern-card';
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
      <PatternCard title="Mood">
        <MoodLineChart
          range={{ startDate: periodStart, endDate: periodEnd }}
          days={moods}
          labels={labels}
        />
      </PatternCard>
      <RecapText summary={summary} />
    </>
  );
}
