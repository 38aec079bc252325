import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { openTab, pushScreen } from '@/app/navigation';
import { Banner } from '@/components/ui';
import { useSession } from '@/hooks/useSession';

/** Says how to get recordings analysed after the server has refused the account's token. */
export function SignInBanner({ title }: { title?: string }): ReactElement {
  const { t } = useTranslation(['history', 'errors']);
  const { isAccountDeleted } = useSession();

  // Signing in would erase the deleted account's records, so Account offers their export first.
  if (isAccountDeleted) {
    return (
      <Banner
        tone="danger"
        title={t('errors:account_deleted.title')}
        message={t('queue.accountDeleted')}
        action={{ label: t('queue.openAccount'), onPress: () => openTab('Account') }}
      />
    );
  }
  return (
    <Banner
      tone="warning"
      icon="log-in-outline"
      title={title}
      message={t('queue.signInRequired')}
      action={{ label: t('queue.signIn'), onPress: () => pushScreen('SignIn') }}
    />
  );
}
