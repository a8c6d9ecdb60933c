import { create } from 'zustand';

import { listDaysInRange } from '@/db/day-reads';
import { deleteAllRows } from '@/db/erasure';
import { addDays } from '@/lib/day/dates';
import { getJournalTime } from '@/lib/day/journal-date';
import type { SqlValue } from '@/types/database';
import type { MorningAnswers } from '@/types/journal';

import { buildDemoHistory } from './demo/build-demo-history';
import { devServices } from './dev-services';
import { setClock } from './fakes/adjustable-clock';
import { DEFAULT_FAKE_SETTINGS, type FakeSettings } from './fakes/fake-settings';
import { fakeSettings } from './persisted-settings';
import { seedJournal, type JournalSeed } from './seed-journal';
import { measureLibraryPlan } from './timing-library-plan';
import {
  listStatementTimings,
  replayStatements,
  startStatementRecording,
  type Interval,
} from './timing-statements';

/** The dev entry remounts the app when `launchCount` changes. */
export const useLaunchStore = create(() => ({ launchCount: 0 }));

const SIX_WEEKS_DAY_COUNT = 42;

/** What the developer menu can do. End-to-end tests call it as `globalThis.devControls`. */
export const devControls = {
  relaunchApp() {
    useLaunchStore.setState(({ launchCount }) => ({ launchCount: launchCount + 1 }));
  },

  setClock(instant: string) {
    setClock(fakeSettings, new Date(instant));
  },

  setFakeSettings(changes: Partial<FakeSettings>) {
    fakeSettings.setState(changes);
  },

  tapReminder: devServices.reminders.simulateTap,

  async seedJournal(seed: JournalSeed) {
    await seedJournal(devServices, seed);
    devControls.relaunchApp();
  },

  /** Adds a history that ends yesterday. One longer than six weeks has a day on every date. */
  async loadDemoHistory(dayCount: number) {
    const endDate = addDays(getJournalTime(devServices.clock).journalDate, -1);
    const hasSkippedDates = dayCount === SIX_WEEKS_DAY_COUNT;
    await devControls.seedJournal({
      days: buildDemoHistory({ endDate, dayCount, hasSkippedDates }),
    });
  },

  async resetApp() {
    fakeSettings.setState(DEFAULT_FAKE_SETTINGS);
    await devServices.database.transact(deleteAllRows);
    await devServices.tokenStore.deleteItem('sessionToken');
    await devServices.tokenStore.deleteItem('deviceId');
    devControls.relaunchApp();
  },

  listStoredDays() {
    const range = { startDate: '0000-01-01', endDate: '9999-12-31' };
    return devServices.database.read((connection) => listDaysInRange(connection, range));
  },

  selectRows(source: string, parameters: SqlValue[] = []) {
    return devServices.database.read((connection) => connection.getAllAsync(source, parameters));
  },

  startStatementRecording,
  listStatementTimings,
  replayStatements: (interval: Interval) =>
    devServices.database.read(() => replayStatements(interval)),
  measureLibraryPlan: (answers: MorningAnswers) => measureLibraryPlan(devServices, answers),
};

export type DevControls = typeof devControls;
