import dayjs from 'dayjs';
import relativeTime from 'dayjs/plugin/relativeTime';

import { findFirstDate } from '@/db/day-reads';
import { getSyncMetadata } from '@/db/sync-metadata-repository';
import { countDayRecords, countUnsyncedDays, hasPendingRecords } from '@/db/sync-reads';
import { getDayDifference } from '@/lib/day/dates';
import { formatCount } from '@/lib/text/format-count';
import type { SqlConnection } from '@/types/database';
import type { DateString, Timestamp } from '@/types/journal';

dayjs.extend(relativeTime);

export interface BackupStatus {
  hasPendingRecords: boolean;
  unsyncedDayCount: number;
  lastSyncedAt: Timestamp | null;
}

export async function readBackupStatus(connection: SqlConnection): Promise<BackupStatus> {
  const { sessionState, lastSyncedAt } = await getSyncMetadata(connection);
  return {
    hasPendingRecords: await hasPendingRecords(connection),
    unsyncedDayCount: await countUnsyncedDays(connection, sessionState === 'signed_in'),
    lastSyncedAt,
  };
}

export function isBackedUp(
  status: BackupStatus,
): status is BackupStatus & { lastSyncedAt: Timestamp } {
  return !status.hasPendingRecords && status.lastSyncedAt !== null;
}

export function describeBackupStatus(status: BackupStatus, isSyncing: boolean, now: Date): string {
  if (isBackedUp(status)) {
    const isRecent = dayjs(now).diff(status.lastSyncedAt, 'minute') < 1;
    return `Backed up ${isRecent ? 'just now' : dayjs(status.lastSyncedAt).from(now)}`;
  }
  if (isSyncing) return 'Backing up…';
  return status.unsyncedDayCount > 0
    ? `${formatCount(status.unsyncedDayCount, 'day')} to back up`
    : 'Waiting to back up';
}

/** The server reports no total, so `fraction` assumes a day on each date since the first. */
export async function readRestoreProgress(connection: SqlConnection, journalDate: DateString) {
  const dayCount = await countDayRecords(connection);
  const firstDate = (await findFirstDate(connection)) ?? journalDate;
  const dateCount = Math.max(getDayDifference(journalDate, firstDate) + 1, dayCount, 1);
  return { dayCount, fraction: dayCount / dateCount };
}
