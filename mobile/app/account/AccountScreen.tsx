import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { pushScreen } from '@/app/navigation';
import { ListCard, ListRow, Screen, SectionTitle } from '@/components/ui';
import { useSession } from '@/hooks/useSession';

import { AccountHeader } from './AccountHeader';
import { DataCard } from './DataCard';
import { RejectedRecordList } from './RejectedRecordList';
import { SettingsCard } from './SettingsCard';
import { SyncRow } from './SyncRow';

export function AccountScreen(): ReactElement {
  const { t } = useTranslation('account');
  const { isSignedIn, isPro } = useSession();
  return (
    <Screen header={<AccountHeader />}>
      <SectionTitle title={t('sync.title')} />
      <ListCard>
        <SyncRow />
        {/* With Pro, the row above already leads to sign-in. */}
        {!isSignedIn && !isPro && (
          <ListRow
            icon="mail-outline"
            title={t('signIn.label')}
            subtitle={t('signIn.hint')}
            onPress={() => pushScreen('SignIn')}
          />
        )}
      </ListCard>
      <RejectedRecordList />
      <SectionTitle title={t('settings.title')} />
      <SettingsCard />
      <SectionTitle title={t('dataTitle')} />
      <DataCard />
    </Screen>
  );
}
