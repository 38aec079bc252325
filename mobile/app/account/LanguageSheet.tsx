import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListRow, Sheet } from '@/components/ui';
import { useSave } from '@/hooks/useSave';
import { useSettings, useUpdateSettings } from '@/hooks/useSettings';
import type { Locale } from '@/types/api';

const LOCALES: Locale[] = ['fi', 'en'];

export function LanguageSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation('account');
  const settings = useSettings();
  const updateSettings = useUpdateSettings();
  const save = useSave();
  return (
    <Sheet isOpen title={t('settings.language')} onClose={onClose}>
      <View role="radiogroup" aria-label={t('settings.language')}>
        {LOCALES.map((locale) => (
          <ListRow
            key={locale}
            title={t('settings.languageName', { lng: locale })}
            isChecked={locale === settings.locale}
            onPress={() => void save(updateSettings({ locale })).then(onClose)}
          />
        ))}
      </View>
    </Sheet>
  );
}
