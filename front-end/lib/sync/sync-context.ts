import type { Services } from '@/types/services';

export type SyncServices = Pick<
  Services,
  'database' | 'clock' | 'idGenerator' | 'tokenStore' | 'httpClient' | 'fileStorage'
>;

/** `erasure` means that the journal may have been removed, in whole or in part. */
export type SyncChange = 'records' | 'erasure';

export interface SyncContext {
  services: SyncServices;
  signal: AbortSignal;
  /** Called after each commit that changes what a screen may show. */
  onChange(change: SyncChange): void;
}
