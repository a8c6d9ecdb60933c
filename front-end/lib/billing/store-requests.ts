import { getDeviceSettings, saveDeviceSettings } from '@/db/device-settings-repository';
import type { Entitlement, PurchasePlan, PurchaseResult } from '@/types/billing';
import type { SqlConnection } from '@/types/database';
import type { Clock, Services } from '@/types/services';

type BillingServices = Pick<Services, 'billing' | 'database' | 'clock'>;

export const STORE_TIMEOUT_MS = 15_000;
/** Includes the time that the user spends in the store's payment sheet. */
export const PURCHASE_TIMEOUT_MS = 60_000;

function applyTimeout<Result>(request: Promise<Result>, timeoutMs: number): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`store request exceeded timeoutMs ${timeoutMs}`)),
      timeoutMs,
    );
    void request.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

function cacheEntitlement(connection: SqlConnection, clock: Clock, entitlement: Entitlement) {
  const checkedAt = clock.getNow().toISOString();
  return saveDeviceSettings(connection, { cachedEntitlement: { entitlement, checkedAt } });
}

async function findCheckedAt(connection: SqlConnection) {
  return (await getDeviceSettings(connection)).cachedEntitlement?.checkedAt;
}

/** Caches the store's entitlement. If the store is unreachable, it rejects and keeps the cache. */
export async function refreshEntitlement({
  billing,
  database,
  clock,
}: BillingServices): Promise<void> {
  const initialCheckedAt = await database.read(findCheckedAt);
  const entitlement = await applyTimeout(billing.getEntitlement(), STORE_TIMEOUT_MS);
  await database.transact(async (connection) => {
    // A purchase that completed during the request is newer than this response.
    if ((await findCheckedAt(connection)) !== initialCheckedAt) return;
    await cacheEntitlement(connection, clock, entitlement);
  });
}

export async function purchasePlan(
  { billing, database, clock }: BillingServices,
  plan: PurchasePlan,
): Promise<PurchaseResult> {
  const result = await applyTimeout(billing.purchase(plan), PURCHASE_TIMEOUT_MS);
  if (result.status === 'purchased') {
    await database.transact((connection) =>
      cacheEntitlement(connection, clock, result.entitlement),
    );
  }
  return result;
}

/** Resolves to whether an active subscription was found. */
export async function restorePurchases({
  billing,
  database,
  clock,
}: BillingServices): Promise<boolean> {
  const entitlement = await applyTimeout(billing.restore(), STORE_TIMEOUT_MS);
  await database.transact((connection) => cacheEntitlement(connection, clock, entitlement));
  return entitlement.premium;
}
