import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { pushScreen } from '@/app/navigation';
import { PhoneHeightSheet } from '@/components/phone-height/PhoneHeightSheet';
import { ListCard, ListRow } from '@/components/ui';
import { useSettings } from '@/hooks/useSettings';

import { LanguageSheet } from './LanguageSheet';

export function SettingsCard(): ReactElement {
  const { t } = useTranslation(['account', 'common']);
  const { phoneHeightCm } = useSettings();
  const [openSheet, setOpenSheet] = useState<'language' | 'phoneHeight'>();
  const closeSheet = (): void => setOpenSheet(undefined);
  return (
    <>
      <ListCard>
        <ListRow
          icon="language-outline"
          title={t('settings.language')}
          value={t('settings.languageName')}
          onPress={() => setOpenSheet('language')}
        />
        <ListRow
          icon="body-outline"
          title={t('settings.phoneHeight')}
          value={
            phoneHeightCm === null
              ? t('settings.notSet')
              : `${phoneHeightCm} ${t('common:units.cm')}`
          }
          onPress={() => setOpenSheet('phoneHeight')}
        />
        <ListRow
          icon="information-circle-outline"
          title={t('settings.method')}
          onPress={() => pushScreen('Method')}
        />
      </ListCard>
      {openSheet === 'language' && <LanguageSheet onClose={closeSheet} />}
      {openSheet === 'phoneHeight' && <PhoneHeightSheet onClose={closeSheet} />}
    </>
  );
}
