import { create } from 'zustand';

import type { GenerationResult } from '@/lib/recap/generate-recap';
import { getPeriodKey, type RecapPeriod } from '@/lib/recap/periods';

interface RecapState {
  /** The periods on screen, in the order in which their recaps are generated. */
  visiblePeriods: RecapPeriod[];
  /** The latest result for each period key since the app was last opened. */
  results: Partial<Record<string, GenerationResult>>;
}

export const useRecapStore = create<RecapState>(() => ({ visiblePeriods: [], results: {} }));

export function recordGenerationResult(period: RecapPeriod, result: GenerationResult): void {
  useRecapStore.setState(({ results }) => ({
    results: { ...results, [getPeriodKey(period)]: result },
  }));
}

export function clearGenerationResults(): void {
  useRecapStore.setState({ results: {} });
}

/** Counts `periods` as visible until the returned function is called. */
export function registerVisiblePeriods(periods: RecapPeriod[]): () => void {
  useRecapStore.setState({ visiblePeriods: periods });
  return () =>
    useRecapStore.setState((state) =>
      state.visiblePeriods === periods ? { visiblePeriods: [] } : state,
    );
}
