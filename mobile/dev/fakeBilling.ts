import { addMonths } from 'date-fns/addMonths';

import type { BillingService, Entitlement, Product } from '@/services/billing/types';

import type { DevControls } from './controls';

const PRODUCTS: Product[] = [
  { id: 'pro_yearly', period: 'year', priceEur: 49 },
  { id: 'pro_monthly', period: 'month', priceEur: 6.9 },
];
const LAPSED_AT = '2026-12-31T12:00:00.000Z';

/** Returns a receipt that only the dev server's verifier accepts. */
export function createTestReceipt(productId: string, expiresAt: string): string {
  return `test:${productId}:${expiresAt}`;
}

export function createFakeBilling(controls: DevControls): BillingService {
  function assertStoreIsWorking(): void {
    const { billingOutcome, isOnline } = controls.getState();
    if (billingOutcome === 'fail' || !isOnline) throw new Error('Simulated store failure.');
  }

  async function getEntitlement(): Promise<Entitlement | null> {
    const { billingOutcome, purchase } = controls.getState();
    if (!purchase) return null;
    const expiresAt = billingOutcome === 'lapse' ? LAPSED_AT : purchase.expiresAt;
    return { ...purchase, expiresAt, receipt: createTestReceipt(purchase.productId, expiresAt) };
  }

  return {
    getEntitlement,
    async getProducts() {
      const { billingOutcome, isOnline } = controls.getState();
      if (!isOnline) throw new Error('Simulated store failure.');
      return billingOutcome === 'no_products' ? [] : PRODUCTS;
    },
    async purchase(productId) {
      assertStoreIsWorking();
      if (controls.getState().billingOutcome === 'cancel') return null;
      const expiresAt = addMonths(new Date(), productId === 'pro_yearly' ? 12 : 1).toISOString();
      controls.setState({ purchase: { productId, expiresAt } });
      return getEntitlement();
    },
    async restore() {
      assertStoreIsWorking();
      return getEntitlement();
    },
  };
}
