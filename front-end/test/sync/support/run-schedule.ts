import { createHash } from 'node:crypto';

import { ApiError } from '@/api/api-error';
import { deleteDay } from '@/lib/day/delete-day';
import { closeDay } from '@/lib/day/evening';
import { setTaskOutcome } from '@/lib/day/tasks';
import { saveDayChange } from '@/lib/day/update-day';
import { removeJournal } from '@/lib/sync/erase-journal';
import { buildDay } from '@/test/setup/build-day';
import { editAnswer } from '@/test/setup/edit-answer';
import type { StoredDay } from '@/types/journal';

import { listAnswers, saveRecap, writeInPast } from './journal';
import { MAX_ACTION_COUNT, type Schedule, type SyncAction, type WriteAction } from './schedule';
import { createEmail, createNetworkError, type SyncDevice } from './sync-device';

/** Longer than any uncorrected skew, so that timestamps have the order of the schedule. */
const WRITE_INTERVAL_MS = 120_000;

/** The text of a recap in a schedule, which shows the answers that it was generated from. */
export function hashAnswers(days: StoredDay[]): string {
  return createHash('sha256')
    .update(JSON.stringify(days.map(listAnswers)))
    .digest('hex');
}

function ignoreApiError(error: unknown) {
  if (!(error instanceof ApiError)) throw error;
}

/** Runs the schedule on a new account. Returns the answers that no user replaced or deleted. */
export async function runSchedule(devices: SyncDevice[], { clockSkewsMs, actions }: Schedule) {
  const datesByAnswer = new Map<string, string>();
  let answerCount = 0;
  let writeCount = 0;

  function createAnswer(date: string, replacedAnswer = '') {
    answerCount += 1;
    const answer = `Answer ${answerCount}.`;
    datesByAnswer.delete(replacedAnswer);
    datesByAnswer.set(answer, date);
    return answer;
  }

  function checkIn({ services }: SyncDevice, date: string) {
    const answers = { moodNote: createAnswer(date), planInput: createAnswer(date) };
    const day = buildDay({ date, ...answers, updatedAt: services.clock.getNow().toISOString() });
    return services.database.transact((connection) => saveDayChange(connection, day));
  }

  async function applyWrite(device: SyncDevice, { type, date, field }: WriteAction) {
    const { services } = device;
    const day = await device.findDay(date);
    if (!day) return checkIn(device, date);

    switch (type) {
      case 'edit':
        return editAnswer(services, { date, field, text: createAnswer(date, day[field]) });
      case 'close':
        return closeDay(services, {
          date,
          eveningHappened: createAnswer(date, day.state === 'closed' ? '' : day.eveningHappened),
          eveningCarry: day.eveningCarry,
        });
      case 'complete':
        return setTaskOutcome(services, { date, slot: 2, outcome: 'done' });
      case 'delete':
        for (const [answer, answerDate] of datesByAnswer) {
          if (answerDate === date) datesByAnswer.delete(answer);
        }
        return deleteDay(services, date);
      case 'recap':
        return saveRecap(device, hashAnswers(await device.listDays()));
    }
  }

  // The server caps `updatedAt` at its own time, so the writes are spread over the past.
  function runWrite(action: WriteAction) {
    const device = devices[action.deviceIndex];
    writeCount += 1;
    const ageMs = (MAX_ACTION_COUNT + 1 - writeCount) * WRITE_INTERVAL_MS;
    return writeInPast(device, ageMs, () => applyWrite(device, action));
  }

  async function runSync({ deviceIndex, fault, requestIndex, concurrentWrite }: SyncAction) {
    const device = devices[deviceIndex];
    const otherDevice = devices[(deviceIndex + 1) % devices.length];
    let requestCount = 0;
    device.network.interceptor = async (_route, sendRequest) => {
      requestCount += 1;
      if (requestCount !== requestIndex + 1) return sendRequest();
      if (concurrentWrite) await runWrite(concurrentWrite);
      if (fault === 'concurrentPush') await otherDevice.syncJournal().catch(ignoreApiError);
      if (fault === 'lostRequest') throw createNetworkError();
      const response = await sendRequest();
      if (fault === 'lostResponse') throw createNetworkError();
      return response;
    };
    await device.syncJournal().catch(ignoreApiError);
    device.network.interceptor = null;
  }

  const email = createEmail();
  for (const [index, device] of devices.entries()) {
    device.settings.setState({ clockOffsetMs: clockSkewsMs[index], isOffline: false });
    await removeJournal(device.services);
    await device.signIn(email);
  }

  for (const action of actions) {
    if ('date' in action) await runWrite(action);
    else if ('fault' in action) await runSync(action);
    else devices[action.deviceIndex].settings.setState({ isOffline: action.type === 'disconnect' });
  }
  for (const device of devices) device.settings.setState({ isOffline: false });
  return [...datesByAnswer.keys()];
}
