import { Canvas } from '@/components/base/canvas';
import { TabHeader } from '@/components/base/tab-header';
import { ClosedDay } from '@/components/today/closed-day';
import { PlannedDay } from '@/components/today/planned-day';
import { UnstartedDay } from '@/components/today/unstarted-day';
import { useTodayOverview } from '@/hooks/queries/use-today-overview';

export function TodayScreen() {
  const overview = useTodayOverview();
  if (!overview) return <Canvas tone="ground" />;

  if (!overview.day)
    return <UnstartedDay context={overview.context} hasDraft={overview.hasDraft} />;
  if (overview.day.state === 'closed')
    return <ClosedDay day={overview.day} header={<TabHeader />} />;
  return <PlannedDay day={overview.day} hasDraft={overview.hasDraft} />;
}
