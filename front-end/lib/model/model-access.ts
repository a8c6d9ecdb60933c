import type { ApiClient } from '@/api/send-request';
import { canUseModel, readSettings } from '@/lib/profile/read-settings';
import type { Services } from '@/types/services';

export type ModelServices = ApiClient & Pick<Services, 'database' | 'networkMonitor'>;

/** True with an account and consent, unless the phone is known to be offline. */
export async function isModelReachable({ database, networkMonitor }: ModelServices) {
  return networkMonitor.isOnline() && canUseModel(await database.read(readSettings));
}
