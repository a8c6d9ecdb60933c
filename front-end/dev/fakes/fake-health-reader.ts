import { buildDemoHealth } from '@/dev/demo/build-demo-health';
import { listDates } from '@/lib/day/dates';
import type { HealthSnapshot } from '@/types/health';
import type { DateString } from '@/types/journal';
import type { HealthReader } from '@/types/services';

import type { FakeSettingsStore } from './fake-settings';

const SLOW_READ_MS = 5000;

export function createFakeHealthReader(settings: FakeSettingsStore): HealthReader {
  async function readSnapshot(date: DateString): Promise<HealthSnapshot> {
    const { healthMode } = settings.getState();
    if (healthMode === 'slow') await new Promise((resolve) => setTimeout(resolve, SLOW_READ_MS));

    const snapshot = buildDemoHealth(date);
    const partialSnapshot = { ...snapshot, mindfulMinutes: null, daylightMinutes: null };
    if (healthMode === 'denied') return { ...partialSnapshot, sleepMinutes: null, steps: null };
    return healthMode === 'partial' ? partialSnapshot : snapshot;
  }

  return {
    requestPermission: async () => undefined,
    read: readSnapshot,
    readRange: (range) => Promise.all(listDates(range).map(readSnapshot)),
  };
}
