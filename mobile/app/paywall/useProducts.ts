import { useEffect, useState } from 'react';

import { useIsOnline } from '@/hooks/useIsOnline';
import { useServices } from '@/hooks/useServices';
import type { Product } from '@/services/billing/types';

export type ProductsState = { status: 'loading' | 'ready' | 'failed'; products: Product[] };

const LOADING: ProductsState = { status: 'loading', products: [] };

/** Loads the store's products, and again when the connection changes. */
export function useProducts(): ProductsState & { reload(): void } {
  const { billing } = useServices();
  const isOnline = useIsOnline();
  const [state, setState] = useState(LOADING);
  const [reloadCount, setReloadCount] = useState(0);

  useEffect(() => {
    let isCurrent = true;
    billing.getProducts().then(
      (products) => isCurrent && setState({ status: 'ready', products }),
      () => isCurrent && setState({ status: 'failed', products: [] }),
    );
    return () => {
      isCurrent = false;
    };
  }, [billing, isOnline, reloadCount]);

  return {
    ...state,
    reload() {
      setState(LOADING);
      setReloadCount(reloadCount + 1);
    },
  };
}
