import type { Schemas } from '@/api/api-error';
import { requestPage } from '@/api/sync';
import { findProfile } from '@/db/profile-repository';
import { deleteStaleRecaps, supersedePulledRecaps } from '@/db/stale-recaps';
import { getSyncMetadata, saveSyncMetadata } from '@/db/sync-metadata-repository';
import { getPendingVersions } from '@/db/sync-reads';
import { filterRecords, getRecordKey, listRecords } from '@/db/sync-tables';
import { markRecordsSynced, writeRecords } from '@/db/sync-writes';
import type { SqlConnection } from '@/types/database';

import type { SyncContext } from './sync-context';

type Page = Schemas['PullResponse'] & { receivedAt: Date };

/** A smaller difference could be network latency. */
const MIN_CLOCK_OFFSET_MS = 60_000;

function getClockOffsetMs({ serverTime, receivedAt }: Page): number {
  const differenceMs = Date.parse(serverTime) - receivedAt.getTime();
  return Math.abs(differenceMs) < MIN_CLOCK_OFFSET_MS ? 0 : differenceMs;
}

/** Resolves to whether any record changed. */
async function storePage(connection: SqlConnection, page: Page): Promise<boolean> {
  await saveSyncMetadata(connection, { since: page.since, clockOffsetMs: getClockOffsetMs(page) });
  if (listRecords(page).length === 0) return false;

  const pendingVersions = await getPendingVersions(connection, page);
  const records = filterRecords(page, (record) => !pendingVersions.has(getRecordKey(record)));
  // A profile with another id comes from this phone's onboarding. It is newer than the account's,
  // and would overwrite it if it were pushed.
  const localProfile = await findProfile(connection);
  if (page.profile?.id !== localProfile?.id) records.profile = page.profile;

  await writeRecords(connection, records);
  await markRecordsSynced(connection, records);
  const updatedAt = page.receivedAt.toISOString();
  const staleRecapCount = await deleteStaleRecaps(connection, {
    days: page.days,
    remoteDates: page.days.map((day) => day.date),
    updatedAt,
  });
  await supersedePulledRecaps(connection, page.recaps, updatedAt);
  return listRecords(records).length + staleRecapCount > 0;
}

async function fetchPage({ services, signal }: SyncContext, since: number): Promise<Page> {
  const response = await requestPage(services, since, signal);
  return { ...response, receivedAt: services.clock.getNow() };
}

async function applyPage({ services, onChange }: SyncContext, page: Page): Promise<void> {
  const hasChanged = await services.database.transact((connection) => storePage(connection, page));
  if (hasChanged) onChange('records');
}

/** Applies each page with its cursor in one transaction, while the next page downloads. */
export async function pullRecords(context: SyncContext): Promise<void> {
  const { since } = await context.services.database.read(getSyncMetadata);
  let page = await fetchPage(context, since);
  while (page.hasMore) {
    [page] = await Promise.all([fetchPage(context, page.since), applyPage(context, page)]);
  }
  await applyPage(context, page);
}
