export type Product = {
  id: string;
  period: 'month' | 'year';
  priceEur: number;
};

/** The store's record of a subscription. Only the server decides whether it grants Pro. */
export type Entitlement = {
  productId: string;
  expiresAt: string;
  receipt: string;
};

/** The app store. Each method rejects when the store fails or cannot be reached. */
export type BillingService = {
  getProducts(): Promise<Product[]>;
  /** Resolves to null when the user cancels. */
  purchase(productId: string): Promise<Entitlement | null>;
  /** Asks the store for an earlier purchase, and resolves to null when there is none. */
  restore(): Promise<Entitlement | null>;
  /** Returns the latest purchase known on this phone, even an expired one, without any prompt. */
  getEntitlement(): Promise<Entitlement | null>;
};
