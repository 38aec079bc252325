import { useState } from 'react';

import { useAppData } from '@/hooks/useAppData';
import { useProfile } from '@/hooks/useProfile';
import { ApiError } from '@/services/api/errors';
import type { Entitlement } from '@/services/billing/types';
import { submitEntitlement } from '@/stores/tasks/account';

type StoreRequest = 'purchase' | 'restore';

/** Why a purchase or a restore did not give Pro. Cancelling is no problem. */
export type PurchaseProblem =
  'storeFailed' | 'nothingToRestore' | 'expired' | 'rejected' | 'unconfirmed';

export type Purchase = {
  pendingRequest?: StoreRequest;
  problem?: PurchaseProblem;
  purchaseProduct(productId: string): void;
  restorePurchase(): void;
};

export function usePurchase(): Purchase {
  const { services, tasks } = useAppData();
  const profile = useProfile();
  const [pendingRequest, setPendingRequest] = useState<StoreRequest>();
  const [problem, setProblem] = useState<PurchaseProblem>();

  async function confirmEntitlement(
    entitlement: Entitlement,
  ): Promise<PurchaseProblem | undefined> {
    try {
      const user = await submitEntitlement(profile, entitlement);
      return user.plan === 'pro' ? undefined : 'expired';
    } catch (error) {
      if (error instanceof ApiError && error.errorCode === 'invalid_receipt') return 'rejected';
      // The account task submits the store's entitlement until the server has it.
      void tasks.account.run();
      return 'unconfirmed';
    }
  }

  function handleStoreResponse(request: StoreRequest, response: Promise<Entitlement | null>): void {
    setPendingRequest(request);
    setProblem(undefined);
    const emptyProblem = request === 'restore' ? 'nothingToRestore' : undefined;
    response
      .then((entitlement) => (entitlement ? confirmEntitlement(entitlement) : emptyProblem))
      .then(setProblem, () => setProblem('storeFailed'))
      .finally(() => setPendingRequest(undefined));
  }

  return {
    pendingRequest,
    problem,
    purchaseProduct: (productId) =>
      handleStoreResponse('purchase', services.billing.purchase(productId)),
    restorePurchase: () => handleStoreResponse('restore', services.billing.restore()),
  };
}
