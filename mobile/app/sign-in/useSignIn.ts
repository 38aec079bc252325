import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { popScreen } from '@/app/navigation';
import { showToast } from '@/components/ui';
import { parseEmail } from '@/domain/signInInput';
import { useAppData } from '@/hooks/useAppData';
import { getErrorCode } from '@/services/errorCode';
import type { TranslatedErrorCode } from '@/locales/en/errors';
import { requestSignInCode, signIn } from '@/stores/actions/accountActions';

type SignInRequest = 'sendCode' | 'verifyCode';

export type SignInFlow = {
  /** The address that a code has been sent to. */
  codeEmail?: string;
  pendingRequest?: SignInRequest;
  errorMessage?: string;
  sendCode(emailText: string): void;
  verifyCode(code: string): void;
  clearError(): void;
  returnToEmail(): void;
  /** Leaves the screen, signed in or not. */
  closeScreen(): void;
};

export function useSignIn(): SignInFlow {
  const { t } = useTranslation(['signIn', 'errors']);
  const appData = useAppData();
  const [codeEmail, setCodeEmail] = useState<string>();
  const [pendingRequest, setPendingRequest] = useState<SignInRequest>();
  const [errorCode, setErrorCode] = useState<TranslatedErrorCode>();
  const showError = (error: unknown): void => setErrorCode(getErrorCode(error));

  function runRequest(request: SignInRequest, send: () => Promise<void>): void {
    if (pendingRequest) return;
    setPendingRequest(request);
    setErrorCode(undefined);
    send()
      .catch(showError)
      .finally(() => setPendingRequest(undefined));
  }

  function closeScreen(): void {
    // On first launch, this screen stands in place of the tabs until the setting changes.
    if (appData.settings.get().hasSeenSignIn) popScreen();
    else appData.settings.update({ hasSeenSignIn: true }).catch(showError);
  }

  return {
    codeEmail,
    pendingRequest,
    errorMessage:
      errorCode && `${t(`errors:${errorCode}.title`)}. ${t(`errors:${errorCode}.message`)}`,
    sendCode(emailText) {
      const email = parseEmail(emailText);
      if (!email) return setErrorCode('invalid_email');
      runRequest('sendCode', async () => {
        await requestSignInCode(appData, email);
        if (codeEmail) showToast({ message: t('code.resent'), tone: 'success' });
        setCodeEmail(email);
      });
    },
    verifyCode(code) {
      if (!codeEmail) return;
      runRequest('verifyCode', async () => {
        await signIn(appData, codeEmail, code);
        showToast({ message: t('signedIn', { email: codeEmail }), tone: 'success' });
        closeScreen();
      });
    },
    clearError: () => setErrorCode(undefined),
    returnToEmail() {
      if (pendingRequest) return;
      setCodeEmail(undefined);
      setErrorCode(undefined);
    },
    closeScreen,
  };
}
