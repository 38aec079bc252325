import { useTranslation } from 'react-i18next';

import { requestConfirmation } from '@/components/ui';

/** Returns a function that runs `onDiscard` if the user agrees to lose the unsaved recording. */
export function useDiscardConfirmation(): (onDiscard: () => void) => Promise<void> {
  const { t } = useTranslation('record');

  return async (onDiscard) => {
    const isConfirmed = await requestConfirmation({
      title: t('discard.title'),
      message: t('discard.message'),
      confirmLabel: t('discard.confirm'),
      cancelLabel: t('discard.cancel'),
      isDestructive: true,
    });
    if (isConfirmed) onDiscard();
  };
}
