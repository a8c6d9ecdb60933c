import type { PropsWithChildren } from 'react';

import { useEntitlement } from '@/hooks/use-entitlement';

import { Paywall } from './paywall';

/** Shows the paywall instead of its children while the user is not premium. */
export function PremiumGate({ children }: PropsWithChildren) {
  return useEntitlement().premium ? children : <Paywall />;
}
