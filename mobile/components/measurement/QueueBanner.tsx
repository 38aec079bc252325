import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useSession } from '@/hooks/useSession';

import { SignInBanner } from './SignInBanner';

/** Says what unsent recordings are waiting for. */
export function QueueBanner({ title }: { title?: string }): ReactElement {
  const { t } = useTranslation('history');
  const isOnline = useIsOnline();
  const { isSignInRequired } = useSession();

  if (isSignInRequired) return <SignInBanner title={title} />;
  return (
    <Banner
      tone="warning"
      icon={isOnline ? 'cloud-upload-outline' : 'cloud-offline-outline'}
      title={title}
      message={t(isOnline ? 'queue.online' : 'queue.offline')}
    />
  );
}
