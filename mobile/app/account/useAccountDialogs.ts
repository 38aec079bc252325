import { useTranslation } from 'react-i18next';

import { openTab, pushScreen } from '@/app/navigation';
import { requestConfirmation, showToast } from '@/components/ui';
import { useAppData } from '@/hooks/useAppData';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useQuota } from '@/hooks/useQuota';
import { useMeasurements } from '@/hooks/useRecords';
import { useSession } from '@/hooks/useSession';
import { deleteAllData, signOut } from '@/stores/actions/accountActions';

type AccountDialogs = { confirmSignOut(): Promise<void>; confirmDeletion(): Promise<void> };

/** Otherwise the next profile would start with the property or point that this one last opened. */
function clearTabParams(): void {
  openTab('Measure');
}

export function useAccountDialogs(): AccountDialogs {
  const { t } = useTranslation(['account', 'common']);
  const appData = useAppData();
  const { isSignedIn, isPro, isSignInRequired, isAccountDeleted } = useSession();
  const { pendingCount } = useQuota();
  const measurementCount = useMeasurements().length;
  const isOnline = useIsOnline();

  async function confirmSignOut(): Promise<void> {
    const sentences = [
      t('signOut.message'),
      pendingCount > 0 && t('signOut.pending', { count: pendingCount }),
    ];
    const isConfirmed = await requestConfirmation({
      icon: 'log-out-outline',
      title: t('signOut.title'),
      message: sentences.filter(Boolean).join(' '),
      confirmLabel: t('signOut.label'),
    });
    if (!isConfirmed) return;
    await signOut(appData);
    clearTabParams();
  }

  /** Without a valid token, the server's copy could not be deleted. */
  async function requestSignIn(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      icon: 'key-outline',
      title: t('deletion.signInTitle'),
      message: t('deletion.signInMessage'),
      confirmLabel: t('signIn.label'),
    });
    if (isConfirmed) pushScreen('SignIn');
  }

  async function confirmDeletion(): Promise<void> {
    if (isSignInRequired && !isAccountDeleted) return requestSignIn();
    const sentences = [
      t(isSignedIn ? 'deletion.accountMessage' : 'deletion.message'),
      measurementCount > 0 && t('deletion.measurements', { count: measurementCount }),
      t('deletion.irreversible'),
      isPro && t('deletion.subscription'),
    ];
    const isConfirmed = await requestConfirmation({
      icon: 'trash-outline',
      title: t('deletion.title'),
      message: sentences.filter(Boolean).join(' '),
      confirmLabel: t('deletion.confirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deleteAllData(appData);
    clearTabParams();
    showToast({ message: t(isOnline ? 'deletion.done' : 'deletion.doneOffline'), tone: 'success' });
  }

  return { confirmSignOut, confirmDeletion };
}
