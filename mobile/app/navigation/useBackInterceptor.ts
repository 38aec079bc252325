import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { requestConfirmation } from '@/components/ui/feedback/feedbackStore';

import { popScreen, useNavigationStore } from './navigationStore';
import { useIsScreenOnTop } from './screenContext';

/** Runs `onBack` in place of going back, while it is defined and the screen is on top. */
export function useBackInterceptor(onBack: (() => void) | undefined): void {
  const isEnabled = useIsScreenOnTop() && onBack !== undefined;
  const handleBack = useEffectEvent(() => onBack?.());

  useEffect(() => {
    if (!isEnabled) return;
    const backInterceptor = (): void => handleBack();
    useNavigationStore.setState({ backInterceptor });
    return () => {
      if (useNavigationStore.getState().backInterceptor !== backInterceptor) return;
      useNavigationStore.setState({ backInterceptor: undefined });
    };
  }, [isEnabled]);
}

/** Asks before Back discards unsaved input. */
export function useUnsavedGuard(isDirty: boolean): void {
  const { t } = useTranslation();

  async function confirmDiscard(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('unsaved.title'),
      message: t('unsaved.message'),
      confirmLabel: t('unsaved.discard'),
      cancelLabel: t('unsaved.keepEditing'),
      isDestructive: true,
    });
    if (isConfirmed) popScreen();
  }

  useBackInterceptor(isDirty ? () => void confirmDiscard() : undefined);
}
