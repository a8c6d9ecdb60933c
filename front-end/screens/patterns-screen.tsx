import { useState } from 'react';

import { ChipGroup } from '@/components/base/chip';
import { EmptyState } from '@/components/base/empty-state';
import { Screen } from '@/components/base/screen';
import { TabHeader } from '@/components/base/tab-header';
import { CardNote, TitledCard } from '@/components/base/titled-card';
import { AreaBars } from '@/components/charts/area-bars';
import { HealthPatterns } from '@/components/patterns/health-patterns';
import { MoodCard } from '@/components/patterns/mood-card';
import { PatternsIntroduction } from '@/components/patterns/patterns-introduction';
import { RangePager } from '@/components/patterns/range-pager';
import { usePatterns } from '@/hooks/queries/use-patterns';
import type { RangeKind } from '@/lib/patterns/pattern-range';
import type { TabScreenProps } from '@/types/navigation';

const RANGE_OPTIONS: { value: RangeKind; label: string }[] = [
  { value: 'weeks', label: '4 weeks' },
  { value: 'months', label: '3 months' },
  { value: 'year', label: 'Year' },
];

export function PatternsScreen({ navigation }: TabScreenProps<'Patterns'>) {
  const [kind, setKind] = useState<RangeKind>('weeks');
  const [pageIndex, setPageIndex] = useState(0);
  const patterns = usePatterns(kind, pageIndex);

  function selectKind(selectedKind: RangeKind) {
    setKind(selectedKind);
    setPageIndex(0);
  }

  if (!patterns) return <Screen header={<TabHeader />} />;

  if (patterns.firstDate === null) {
    return (
      <Screen header={<TabHeader />}>
        <PatternsIntroduction onOpenToday={() => navigation.navigate('Today')} />
      </Screen>
    );
  }

  return (
    <Screen header={<TabHeader />}>
      <ChipGroup
        accessibilityLabel="Time range"
        options={RANGE_OPTIONS}
        value={kind}
        onChange={selectKind}
      />
      <MoodCard
        patterns={patterns}
        pager={
          <RangePager
            pageIndex={pageIndex}
            hasEarlierPage={patterns.firstDate < patterns.range.startDate}
            onChange={setPageIndex}
          />
        }
      />
      {patterns.days.length === 0 ? (
        <EmptyState
          icon="moon"
          title="A quiet stretch"
          message="Your other days are all kept, and a new one fits in whenever you like."
        />
      ) : (
        <>
          <TitledCard title="Small things done">
            {patterns.areaCounts.length > 0 ? (
              <AreaBars counts={patterns.areaCounts} />
            ) : (
              <CardNote>Things you mark as done gather here, by area.</CardNote>
            )}
          </TitledCard>
          <HealthPatterns patterns={patterns} />
        </>
      )}
    </Screen>
  );
}
