import { expect } from '@playwright/test';

import type { AppDriver } from './AppDriver';
import { readSignInCode } from './server';

export function getCodeField(app: AppDriver) {
  return app.page.getByRole('textbox', { name: app.t('signIn:code.label') });
}

export async function submitEmail(app: AppDriver, emailText: string) {
  await app.page.getByRole('textbox', { name: app.t('signIn:email.label') }).fill(emailText);
  await app.getButton('signIn:email.send').click();
}

/** Signs in on the open Sign-in screen, with the code from the mail. */
export async function signInByMail(app: AppDriver, email: string) {
  await submitEmail(app, email);
  await getCodeField(app).waitFor();
  await getCodeField(app).fill(await readSignInCode(email));
  await expect(getCodeField(app)).toBeHidden();
}
