import type { BillingService } from './types';

/** Billing for a build that is connected to no app store. */
export const unavailableBilling: BillingService = {
  getProducts: async () => [],
  purchase: async (productId) => {
    throw new Error(`No store offers productId ${productId}.`);
  },
  restore: async () => null,
  getEntitlement: async () => null,
};
