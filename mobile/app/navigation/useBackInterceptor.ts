import { useEffect, useEffectEvent } from 'react';

import { requestConfirmation } from '@/components/ui/feedback/feedbackStore';
import { i18n } from '@/locales/i18n';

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

/** Asks whether to discard unsaved input, and resolves to the answer. */
export function confirmDiscard(): Promise<boolean> {
  return requestConfirmation({
    title: i18n.t('unsaved.title'),
    message: i18n.t('unsaved.message'),
    confirmLabel: i18n.t('unsaved.discard'),
    cancelLabel: i18n.t('unsaved.keepEditing'),
    isDestructive: true,
  });
}

/** Asks before Back discards unsaved input. */
export function useUnsavedGuard(isDirty: boolean): void {
  async function confirmBack(): Promise<void> {
    if (await confirmDiscard()) popScreen();
  }

  useBackInterceptor(isDirty ? () => void confirmBack() : undefined);
}
