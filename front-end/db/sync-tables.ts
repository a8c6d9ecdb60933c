import type { Schemas } from '@/api/api-error';

/** The tables that sync, in the order in which they are pushed. */
export const SYNC_TABLES = ['profile', 'days', 'recaps'] as const;
export type SyncTable = (typeof SYNC_TABLES)[number];

export interface PushedRecords {
  profile: Schemas['PushedProfile'];
  days: Schemas['PushRequest']['days'][number];
  recaps: Schemas['PushRequest']['recaps'][number];
}

/** The records of a pulled page or of a push response. */
export type RecordSet = Pick<Schemas['PullResponse'], SyncTable>;
export type ReceivedRecord = Schemas['SyncedProfile'] | RecordSet['days' | 'recaps'][number];

/** The SQL expressions that correspond to `getRecordKey`. */
export const KEY_EXPRESSIONS: Record<SyncTable, string> = {
  profile: `'profile'`,
  days: 'date',
  recaps: `(kind || ':' || period_start)`,
};

/** Returns a key that is unique across the three tables. */
export function getRecordKey(record: ReceivedRecord): string {
  if ('date' in record) return record.date;
  return 'kind' in record ? `${record.kind}:${record.periodStart}` : 'profile';
}

export function listRecords({ profile, days, recaps }: RecordSet): ReceivedRecord[] {
  return [...(profile ? [profile] : []), ...days, ...recaps];
}

export function filterRecords(
  { profile, days, recaps }: RecordSet,
  isIncluded: (record: ReceivedRecord) => boolean,
): RecordSet {
  return {
    profile: profile && isIncluded(profile) ? profile : null,
    days: days.filter(isIncluded),
    recaps: recaps.filter(isIncluded),
  };
}
