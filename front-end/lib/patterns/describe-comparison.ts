import type { HealthSignal } from '@/types/health';

import type { HealthComparison } from './health-comparison';

const GROUP_PHRASES: Record<HealthSignal, Record<'upper' | 'lower' | 'both', string>> = {
  sleepMinutes: {
    upper: 'longer sleep',
    lower: 'shorter sleep',
    both: 'longer and shorter sleep',
  },
  steps: {
    upper: 'days with more steps',
    lower: 'days with fewer steps',
    both: 'days with more and fewer steps',
  },
  mindfulMinutes: {
    upper: 'days with more mindful minutes',
    lower: 'days with fewer mindful minutes',
    both: 'days with more and fewer mindful minutes',
  },
  daylightMinutes: {
    upper: 'days with more daylight',
    lower: 'days with less daylight',
    both: 'days with more and less daylight',
  },
};

/** States the order of events only, never a cause or advice. */
export function describeComparison(comparison: HealthComparison): string {
  const { signal, upper, lower, brighterGroup } = comparison;
  const phrases = GROUP_PHRASES[signal];
  if (brighterGroup === null) return `Your mornings were much the same after ${phrases.both}.`;
  const degree = upper.typicalMood === lower.typicalMood ? 'a little brighter' : 'brighter';
  return `Your mornings were ${degree} after ${phrases[brighterGroup]}.`;
}
