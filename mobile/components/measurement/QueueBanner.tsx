import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { pushScreen } from '@/app/navigation';
import { Banner } from '@/components/ui';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useSession } from '@/hooks/useSession';

/** Says what unsent recordings are waiting for. */
export function QueueBanner({ title }: { title?: string }): ReactElement {
  const { t } = useTranslation('history');
  const isOnline = useIsOnline();
  const { isSignInRequired } = useSession();

  if (isSignInRequired) {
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
  return (
    <Banner
      tone="warning"
      icon={isOnline ? 'cloud-upload-outline' : 'cloud-offline-outline'}
      title={title}
      message={t(isOnline ? 'queue.online' : 'queue.offline')}
    />
  );
}
