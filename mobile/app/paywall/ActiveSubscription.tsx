import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { popScreen, replaceScreen } from '@/app/navigation';
import { Banner, Button, Screen, Text } from '@/components/ui';
import { useSession } from '@/hooks/useSession';

import { Benefits } from './Benefits';
import { PaywallHero } from './PaywallHero';

export function ActiveSubscription(): ReactElement {
  const { t } = useTranslation(['paywall', 'common']);
  const { isSignedIn } = useSession();
  return (
    <Screen
      header={<PaywallHero title={t('active.title')} message={t('active.message')} />}
      footer={<Button label={t('common:actions.continue')} onPress={popScreen} />}
    >
      {!isSignedIn && (
        <Banner
          icon="cloud-outline"
          message={t('active.accountNeeded')}
          action={{ label: t('active.signIn'), onPress: () => replaceScreen('SignIn') }}
        />
      )}
      <Benefits />
      <Text variant="caption" color="secondary" align="center">
        {t('terms')}
      </Text>
    </Screen>
  );
}
