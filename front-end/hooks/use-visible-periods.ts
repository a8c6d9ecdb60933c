import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import type { RecapPeriod } from '@/lib/recap/periods';
import { registerVisiblePeriods } from '@/stores/recap-store';

/** Requests the recaps of `periods` while the screen has focus. `periods` must be memoized. */
export function useVisiblePeriods(periods: RecapPeriod[]): void {
  useFocusEffect(useCallback(() => registerVisiblePeriods(periods), [periods]));
}
