import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { pushScreen } from '@/app/navigation';
import { IconButton } from '@/components/ui';
import type { StandInfo } from '@/domain/stand/standInfo';

/** Renders nothing for a stand that is not a group. */
export function EditGroupButton({ stand }: { stand: StandInfo }): ReactElement | null {
  const { t } = useTranslation('stand');
  if (stand.reference.kind !== 'group') return null;
  return (
    <IconButton
      icon="pencil-outline"
      label={t('editor.editTitle')}
      onPress={() => pushScreen('StandEditor', { standId: stand.id })}
    />
  );
}
