import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Sheet } from '@/components/ui';

import { PhoneHeightFields, usePhoneHeightForm } from './PhoneHeightForm';

/** Edits the stored phone height. Mount it only while it is open. */
export function PhoneHeightSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation(['record', 'common']);
  const { input, saveHeight } = usePhoneHeightForm();

  async function handleSave(): Promise<void> {
    if (await saveHeight()) onClose();
  }

  return (
    <Sheet
      isOpen
      title={t('phoneHeight.title')}
      onClose={onClose}
      footer={<Button label={t('common:actions.save')} onPress={handleSave} />}
    >
      <PhoneHeightFields input={input} />
    </Sheet>
  );
}
