import { useLayoutEffect, type ReactElement } from 'react';

import { Navigator } from '@/app/navigation/Navigator';
import { goBack, useNavigationStore } from '@/app/navigation/navigationStore';
import { SignInScreen } from '@/app/sign-in/SignInScreen';
import { useHardwareBack } from '@/hooks/useHardwareBack';
import { useSettings } from '@/hooks/useSettings';
import { i18n } from '@/locales/i18n';

import { useHideSplash } from './useHideSplash';

/** What the app shows once its fonts and stored data have loaded. */
export function AppContent(): ReactElement {
  const { locale, hasSeenSignIn } = useSettings();
  const canGoBack = useNavigationStore(
    (state) => state.stack.length > 0 || state.backInterceptor !== undefined,
  );

  useLayoutEffect(() => void i18n.changeLanguage(locale), [locale]);
  useHardwareBack(canGoBack ? goBack : undefined);
  useHideSplash();

  return hasSeenSignIn ? <Navigator /> : <SignInScreen />;
}
