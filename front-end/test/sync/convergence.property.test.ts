import fc from 'fast-check';

import { listAnswers } from './support/journal';
import { hashAnswers, runSchedule } from './support/run-schedule';
import { DEVICE_COUNT, scheduleArbitrary } from './support/schedule';
import { createSyncDevice, syncInOrder } from './support/sync-device';

const SCHEDULE_COUNT = Number(process.env.SYNC_SCHEDULE_COUNT ?? 40);
const SEED = Number(process.env.SYNC_SEED ?? 1);
const TIMEOUT_MS = 60_000 + SCHEDULE_COUNT * 5000;

it(
  `converges three devices without a lost answer or a stale recap in ${SCHEDULE_COUNT} schedules`,
  async () => {
    const devices = await Promise.all(
      Array.from({ length: DEVICE_COUNT }, () => createSyncDevice()),
    );

    const property = fc.asyncProperty(scheduleArbitrary, async (schedule) => {
      const expectedAnswers = await runSchedule(devices, schedule);
      // One round pushes, one pulls, and one delivers the recap tombstones that pulling created.
      await syncInOrder(...devices, ...devices, ...devices);

      const days = await devices[0].listDays();
      const recaps = await devices[0].listRecaps();
      for (const device of devices) {
        expect(await device.hasPendingRecords()).toBe(false);
        expect(await device.listDays()).toEqual(days);
        expect(await device.listRecaps()).toEqual(recaps);
      }
      expect(days.flatMap(listAnswers)).toEqual(expect.arrayContaining(expectedAnswers));
      expect(recaps.filter((recap) => recap.worked !== hashAnswers(days))).toEqual([]);
    });

    await fc.assert(property, { numRuns: SCHEDULE_COUNT, seed: SEED });
  },
  TIMEOUT_MS,
);
