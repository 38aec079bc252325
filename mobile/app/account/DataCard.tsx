import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard, ListRow } from '@/components/ui';
import { useDataExport } from '@/hooks/useDataExport';
import { useSave } from '@/hooks/useSave';
import { useSession } from '@/hooks/useSession';

import { useAccountDialogs } from './useAccountDialogs';

export function DataCard(): ReactElement {
  const { t } = useTranslation('account');
  const { isSignedIn, isAccountDeleted } = useSession();
  const { exportAllData, isExporting } = useDataExport();
  const { confirmSignOut, confirmDeletion } = useAccountDialogs();
  const save = useSave();
  return (
    <ListCard>
      <ListRow
        icon="download-outline"
        title={t('export.label')}
        subtitle={t(isExporting ? 'export.running' : 'export.hint')}
        isLoading={isExporting}
        onPress={() => void exportAllData()}
      />
      {isSignedIn && !isAccountDeleted && (
        <ListRow
          icon="log-out-outline"
          tone="neutral"
          title={t('signOut.label')}
          onPress={() => void save(confirmSignOut())}
        />
      )}
      <ListRow
        icon="trash-outline"
        title={t('deletion.label')}
        isDestructive
        onPress={() => void save(confirmDeletion())}
      />
    </ListCard>
  );
}
