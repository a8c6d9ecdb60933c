import { AppText } from '@/components/base/app-text';
import { formatShortDate } from '@/lib/day/dates';
import type { DateString } from '@/types/journal';

export function DateEyebrow({ date, stateLabel }: { date: DateString; stateLabel: string }) {
  return <AppText variant="eyebrow">{`${formatShortDate(date)} · ${stateLabel}`}</AppText>;
}
