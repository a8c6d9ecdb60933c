import type { Services } from '@/types/services';

export type SyncServices = Pick<
  Services,
  'database' | 'clock' | 'idGenerator' | 'tokenStore' | 'httpClient' | 'fileStorage'
>;

export interface SyncContext {
  services: SyncServices;
  signal: AbortSignal;
  /** Called after each commit that changes what a screen may show. */
  onChange(): void;
}
