import type { ReminderKind, Reminders } from '@/types/services';

import type { FakeSettingsStore } from './fake-settings';

export interface FakeReminders extends Reminders {
  getSchedule(): Record<ReminderKind, Date[]>;
  /** With no listener, the tap is held for the next one, as on a cold start. */
  simulateTap(kind: ReminderKind): void;
}

export function createFakeReminders(settings: FakeSettingsStore): FakeReminders {
  let schedule: Record<ReminderKind, Date[]> = { morning: [], evening: [] };
  let tapListener: ((kind: ReminderKind) => void) | null = null;
  let heldTap: ReminderKind | null = null;

  return {
    getPermission: async () => settings.getState().reminderPermission,
    requestPermission: async () => settings.getState().reminderPermission,
    async schedule(morning, evening) {
      schedule = { morning, evening };
    },
    async cancelAll() {
      schedule = { morning: [], evening: [] };
    },
    addTapListener(listener) {
      tapListener = listener;
      if (heldTap) listener(heldTap);
      heldTap = null;
      return () => {
        tapListener = null;
      };
    },
    getSchedule: () => schedule,
    simulateTap(kind) {
      if (tapListener) tapListener(kind);
      else heldTap = kind;
    },
  };
}
