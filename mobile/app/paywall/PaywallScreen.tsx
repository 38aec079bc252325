import type { ReactElement } from 'react';

import { useSession } from '@/hooks/useSession';

import { ActiveSubscription } from './ActiveSubscription';
import { SubscriptionOffer } from './SubscriptionOffer';

export function PaywallScreen(): ReactElement {
  return useSession().isPro ? <ActiveSubscription /> : <SubscriptionOffer />;
}
