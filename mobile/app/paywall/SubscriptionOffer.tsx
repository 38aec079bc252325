import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { popScreen } from '@/app/navigation';
import { Banner, Button, LoadingState, Screen, Text } from '@/components/ui';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useQuota } from '@/hooks/useQuota';

import { Benefits } from './Benefits';
import { PaywallHero } from './PaywallHero';
import { PlanPicker } from './PlanPicker';
import { useProducts } from './useProducts';
import { usePurchase } from './usePurchase';

function useOfferMessage(): string {
  const { t } = useTranslation('paywall');
  const { canRecord, limit, remaining } = useQuota();
  if (canRecord) return t('tagline');
  return remaining > 0 ? t('limitReserved') : t('limitReached', { limit });
}

export function SubscriptionOffer(): ReactElement {
  const { t } = useTranslation(['paywall', 'common']);
  const message = useOfferMessage();
  const isOnline = useIsOnline();
  const { status, products, reload } = useProducts();
  const { pendingRequest, problem, purchaseProduct, restorePurchase } = usePurchase();
  const [selectedId, setSelectedId] = useState<string>();
  const product = products.find(({ id }) => id === selectedId) ?? products[0];

  const footer = product ? (
    <>
      {problem && (
        <Banner
          tone={problem === 'unconfirmed' ? 'warning' : 'danger'}
          message={t(`problems.${problem}`)}
        />
      )}
      <View>
        <Button
          label={t(`plans.${product.period}.subscribe`)}
          isLoading={pendingRequest === 'purchase'}
          isDisabled={pendingRequest !== undefined}
          onPress={() => purchaseProduct(product.id)}
        />
        <Button
          variant="text"
          isCompact
          label={t('restore')}
          isLoading={pendingRequest === 'restore'}
          isDisabled={pendingRequest !== undefined}
          onPress={restorePurchase}
        />
      </View>
    </>
  ) : (
    <Button variant="secondary" label={t('common:actions.back')} onPress={popScreen} />
  );

  return (
    <Screen header={<PaywallHero title={t('title')} message={message} />} footer={footer}>
      {status === 'loading' && <LoadingState message={t('loading')} />}
      {status === 'failed' && (
        <Banner
          tone="warning"
          icon={isOnline ? undefined : 'cloud-offline-outline'}
          title={t('unreachable.title')}
          message={t(isOnline ? 'unreachable.message' : 'unreachable.offlineMessage')}
          action={{ label: t('common:actions.retry'), onPress: reload }}
        />
      )}
      {status === 'ready' && !product && (
        <Banner title={t('notOnSale.title')} message={t('notOnSale.message')} />
      )}
      {product && (
        <PlanPicker products={products} selectedId={product.id} onSelect={setSelectedId} />
      )}
      <Benefits />
      {product && (
        <Text variant="caption" color="secondary" align="center">
          {t('terms')}
        </Text>
      )}
    </Screen>
  );
}
