import { useState } from 'react';

import { showToast } from '@/hooks/feedback';
import { purchasePlan, restorePurchases } from '@/lib/billing/store-requests';
import type { PurchasePlan } from '@/types/billing';

import { useDatabaseMutation } from './use-database-mutation';

const PROBLEM_MESSAGES = {
  unavailable: "Subscriptions aren't available on this phone right now.",
  unconfirmed: "The store didn't confirm that. Try again, or tap Restore if you've paid.",
  unreachable: "The store didn't answer. Check your connection and try again.",
};

export function usePaywallActions() {
  const [problem, setProblem] = useState<keyof typeof PROBLEM_MESSAGES | null>(null);

  const purchase = useDatabaseMutation(purchasePlan, {
    onSuccess(result) {
      if (result.status === 'unavailable') setProblem('unavailable');
      else if (result.status === 'cancelled') showToast("Cancelled. You haven't been charged.");
      else if (result.entitlement.plan === 'trial') showToast('Your free trial has started.');
      else showToast('Premium is on. Thank you.');
    },
    onError: () => setProblem('unconfirmed'),
  });
  const restore = useDatabaseMutation(restorePurchases, {
    onSuccess: (isRestored) =>
      showToast(isRestored ? 'Premium is restored.' : 'Nothing to restore'),
    onError: () => setProblem('unreachable'),
  });

  return {
    problemMessage: problem && PROBLEM_MESSAGES[problem],
    isPurchasing: purchase.isPending,
    isRestoring: restore.isPending,
    startPurchase(plan: PurchasePlan) {
      setProblem(null);
      purchase.mutate(plan);
    },
    startRestore() {
      setProblem(null);
      restore.mutate();
    },
  };
}
