import { formatCount } from '@/lib/text/format-count';
import type { HealthSignal } from '@/types/health';

function splitDuration(totalMinutes: number) {
  return { hours: Math.floor(totalMinutes / 60), minutes: totalMinutes % 60 };
}

/** Examples: `5h 50m`, `7h`, `0m`, `7,412`. A missing value is a dash. */
export function formatHealthValue(signal: HealthSignal, value: number | null): string {
  if (value === null) return '—';
  if (signal === 'steps') return value.toLocaleString('en-GB');
  const { hours, minutes } = splitDuration(value);
  if (hours === 0) return `${minutes}m`;
  return minutes === 0 ? `${hours}h` : `${hours}h ${minutes}m`;
}

/** Spells the units out, because a screen reader says "metres" for `m`. */
export function describeHealthValue(signal: HealthSignal, value: number | null): string {
  if (value === null) return 'no data';
  if (signal === 'steps') return formatHealthValue(signal, value);
  const { hours, minutes } = splitDuration(value);
  if (hours === 0) return formatCount(minutes, 'minute');
  const hoursText = formatCount(hours, 'hour');
  return minutes === 0 ? hoursText : `${hoursText} ${formatCount(minutes, 'minute')}`;
}
