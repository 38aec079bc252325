import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui';
import type { StandInfo } from '@/domain/stand/standInfo';
import { formatArea } from '@/locales/descriptions/quantities';
import { getMissingAreaNotice } from '@/locales/descriptions/stand';

import { AreaSheet } from './AreaSheet';
import { NoticeBanner } from './NoticeBanner';

export function AreaRow({ stand }: { stand: StandInfo }): ReactElement {
  const { t } = useTranslation('stand');
  const [isEditing, setIsEditing] = useState(false);
  const source = stand.compartment && stand.settings?.areaHa === undefined ? 'official' : 'own';
  return (
    <>
      <ListRow
        icon="scan-outline"
        title={t('area.title')}
        subtitle={
          stand.areaHa === undefined
            ? t('area.notGiven')
            : t(`area.${source}`, { area: formatArea(stand.areaHa) })
        }
        onPress={() => setIsEditing(true)}
      />
      {isEditing && <AreaSheet stand={stand} onClose={() => setIsEditing(false)} />}
    </>
  );
}

export function MissingAreaBanner({ stand }: { stand: StandInfo }): ReactElement {
  const { t } = useTranslation('stand');
  const [isEditing, setIsEditing] = useState(false);
  return (
    <>
      <NoticeBanner
        notice={getMissingAreaNotice(stand)}
        icon="scan-outline"
        action={{ label: t('area.enter'), onPress: () => setIsEditing(true) }}
      />
      {isEditing && <AreaSheet stand={stand} onClose={() => setIsEditing(false)} />}
    </>
  );
}
