import { hasErrorCode, type Schemas } from '@/api/api-error';
import { MAX_BATCH_RECORD_COUNT, sendBatch } from '@/api/sync';
import { deleteStaleRecaps } from '@/db/stale-recaps';
import { getSyncMetadata, saveSyncMetadata } from '@/db/sync-metadata-repository';
import { getPendingVersions, listPendingRecords, type PendingRecord } from '@/db/sync-reads';
import {
  filterRecords,
  getRecordKey,
  listRecords,
  SYNC_TABLES,
  type PushedRecords,
  type SyncTable,
} from '@/db/sync-tables';
import { markRecordsSynced, writeRecords } from '@/db/sync-writes';
import type { SqlConnection } from '@/types/database';
import type { Timestamp } from '@/types/journal';

import { hasSameContent } from './has-same-content';
import type { SyncContext, SyncServices } from './sync-context';

type Batch = Pick<Schemas['PushRequest'], SyncTable>;

const EMPTY_BATCH: Batch = { profile: null, days: [], recaps: [] };

const BATCH_BUILDERS: { [Table in SyncTable]: (records: PushedRecords[Table][]) => Batch } = {
  profile: ([profile = null]) => ({ ...EMPTY_BATCH, profile }),
  days: (days) => ({ ...EMPTY_BATCH, days }),
  recaps: (recaps) => ({ ...EMPTY_BATCH, recaps }),
};

async function getOrCreateDeviceId({ tokenStore, idGenerator }: SyncServices): Promise<string> {
  const storedId = await tokenStore.getItem('deviceId');
  if (storedId !== null) return storedId;
  const deviceId = idGenerator.generateUuid();
  await tokenStore.setItem('deviceId', deviceId);
  return deviceId;
}

/** Resolves to whether the content of any record changed. */
async function storeResponse(
  connection: SqlConnection,
  sentRecords: PendingRecord[],
  response: Schemas['PushResponse'],
  receivedAt: Timestamp,
): Promise<boolean> {
  const sentByKey = new Map(sentRecords.map((sent) => [sent.key, sent]));
  const pendingVersions = await getPendingVersions(connection, response);
  // A record that was edited during the request stays pending, with its old `baseRevision`.
  const records = filterRecords(response, (record) => {
    const key = getRecordKey(record);
    return pendingVersions.get(key) === sentByKey.get(key)?.localVersion;
  });
  const mergedRecords = filterRecords(
    records,
    (record) => !hasSameContent(record, sentByKey.get(getRecordKey(record))?.record),
  );

  await saveSyncMetadata(connection, { since: response.since });
  await writeRecords(connection, mergedRecords);
  await markRecordsSynced(connection, records);
  const staleRecapCount = await deleteStaleRecaps(connection, {
    days: response.days,
    remoteDates: mergedRecords.days.map((day) => day.date),
    updatedAt: receivedAt,
  });
  return listRecords(mergedRecords).length + staleRecapCount > 0;
}

async function pushBatch<Table extends SyncTable>(
  { services, signal, onChange }: SyncContext,
  table: Table,
  pendingRecords: PendingRecord<Table>[],
): Promise<void> {
  const { since, clockOffsetMs } = await services.database.read(getSyncMetadata);
  const deviceId = await getOrCreateDeviceId(services);
  const records = pendingRecords.map(({ record }) => ({
    ...record,
    updatedAt: new Date(Date.parse(record.updatedAt) + clockOffsetMs).toISOString(),
  }));

  const request = { since, deviceId, ...BATCH_BUILDERS[table](records) };
  const response = await sendBatch(services, request, signal);

  const hasChanged = await services.database.transact((connection) =>
    storeResponse(connection, pendingRecords, response, services.clock.getNow().toISOString()),
  );
  if (hasChanged) onChange('records');
}

/** Advances by key, so a record that the server rejects is sent only once in a cycle. */
async function pushTable(context: SyncContext, table: SyncTable): Promise<void> {
  const cursor = { afterKey: '', limit: MAX_BATCH_RECORD_COUNT };
  while (true) {
    const pendingRecords = await context.services.database.read((connection) =>
      listPendingRecords(connection, table, cursor),
    );
    const lastRecord = pendingRecords.at(-1);
    if (!lastRecord) return;

    try {
      await pushBatch(context, table, pendingRecords);
      cursor.afterKey = lastRecord.key;
    } catch (error) {
      if (!hasErrorCode(error, 'body_too_large') || pendingRecords.length === 1) throw error;
      cursor.limit = Math.ceil(pendingRecords.length / 2);
    }
  }
}

export async function pushRecords(context: SyncContext): Promise<void> {
  for (const table of SYNC_TABLES) await pushTable(context, table);
}
