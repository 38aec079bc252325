import { captureScrolled, captureWithText } from './support/capture';
import { expect, test, type AppDriver } from './support/fixtures';
import { callServer, createEmail } from './support/server';
import { getCodeField, submitEmail } from './support/signIn';
import { getRow } from './support/stands';

async function captureWithAlert(app: AppDriver, name: string, errorCode: string) {
  await expect(app.page.getByRole('alert')).toContainText(app.t(`errors:${errorCode}.title`));
  await app.capture(name);
}

async function failSync(app: AppDriver, status: number, errorCode: string) {
  await app.page.route('**/sync', (route) => route.fulfill({ status, json: { errorCode } }));
  await app.getButton('account:sync.now').click();
}

test('Sign-in', async ({ app }) => {
  await app.open({ scenario: 'firstLaunch', controls: { isOnline: false } });
  await app.capture('sign-in');
  await submitEmail(app, 'owner@example');
  await captureWithAlert(app, 'sign-in-invalid-address', 'invalid_email');
  await submitEmail(app, 'owner@example.fi');
  await captureWithAlert(app, 'sign-in-offline', 'offline');
  await app.setControls({ isOnline: true });
  await submitEmail(app, createEmail());
  await captureWithText(app, 'sign-in-code', 'signIn:code.title');
  await getCodeField(app).fill('000000');
  await captureWithAlert(app, 'sign-in-wrong-code', 'invalid_code');
  await app.getButton('signIn:code.resend').click();
  await captureWithText(app, 'sign-in-code-resent', 'signIn:code.resent');
});

test('Paywall', async ({ app }) => {
  await app.open({ account: { freeUsed: 20 }, screen: { name: 'Paywall' } });
  await app.getButton('paywall:restore').waitFor();
  await captureScrolled(app, 'paywall');
  await app.getButton('paywall:restore').click();
  await captureWithText(app, 'paywall-nothing-to-restore', 'paywall:problems.nothingToRestore');
  await app.setControls({ isOnline: false });
  await captureWithText(app, 'paywall-offline', 'paywall:unreachable.title');
  await app.setControls({ isOnline: true, billingOutcome: 'no_products' });
  await captureWithText(app, 'paywall-not-on-sale', 'paywall:notOnSale.title');
  await app.setControls({ billingOutcome: 'fail' });
  await app.openTab('Account');
  await app.openScreen('Paywall');
  await app.getButton('paywall:plans.year.subscribe').click();
  await captureWithText(app, 'paywall-failed', 'paywall:problems.storeFailed');
  await app.setControls({ billingOutcome: 'grant' });
  await app.getButton('paywall:plans.year.subscribe').click();
  await captureWithText(app, 'paywall-purchased', 'paywall:active.title');
  await app.getButton('common:actions.continue').click();
  await captureWithText(app, 'account-pro-signed-out', 'account:sync.titles.needsAccount');
  await app.setControls({ billingOutcome: 'lapse', isOnline: false });
  await app.setControls({ isOnline: true });
  await captureWithText(app, 'account-lapsed', 'account:sync.titles.lapsed');
});

test('Account without Pro, and Method', async ({ app }) => {
  await app.open({ account: { freeUsed: 6 }, tab: 'Account' });
  await captureWithText(app, 'account-free', 'account:sync.titles.needsPro');
  await app.getText('account:settings.language').click();
  await expect(app.page.getByRole('dialog')).toBeVisible();
  await app.capture('account-language');
  await app.page.getByRole('radio', { name: app.t('account:settings.languageName') }).click();
  await getRow(app, 'account:settings.phoneHeight').click();
  await app.capture('account-phone-height');
  await app.getButton('common:actions.close').click();
  await app.getButton('account:settings.method').click();
  await captureWithText(app, 'method', 'method:sections.measuring');
  await captureWithText(app, 'method-sources', 'method:topics.compartments.text');
  await captureWithText(app, 'method-privacy', 'method:topics.freeStorage.text');
  await app.getButton('common:actions.back').click();
  await getRow(app, 'account:export.label').click();
  await captureWithText(app, 'account-nothing-to-export', 'report:share.nothingToExport');
  await app.getButton('account:deletion.label').click();
  await app.getButton('account:deletion.confirm').click();
  await captureWithText(app, 'account-data-deleted', 'account:deletion.done');
});

test('Account with Pro', async ({ app }) => {
  await app.open({
    scenario: 'history',
    account: { email: createEmail(), isPro: true },
    tab: 'Account',
  });
  await captureWithText(app, 'account-pro', 'account:sync.titles.upToDate');
  await app.setControls({ isOnline: false });
  await captureWithText(app, 'account-offline', 'account:sync.titles.offline');
  await app.setControls({ isOnline: true });
  await failSync(app, 503, 'unavailable');
  await captureWithText(app, 'account-sync-failed', 'account:sync.titles.failed');
  await app.getButton('account:signOut.label').click();
  await captureWithText(app, 'account-sign-out', 'account:signOut.title');
  await app.getButton('common:actions.cancel').click();
  await app.getButton('account:deletion.label').click();
  await captureWithText(app, 'account-deletion', 'account:deletion.title');
  await app.getButton('common:actions.cancel').click();
  await failSync(app, 401, 'unauthorized');
  await captureWithText(app, 'account-sign-in-required', 'account:sync.titles.signInRequired');
  await app.getButton('account:deletion.label').click();
  await captureWithText(app, 'account-deletion-sign-in', 'account:deletion.signInMessage');
  await app.getButton('common:actions.cancel').click();
  await app.getText('account:sync.titles.signInRequired').click();
  await captureWithText(app, 'sign-in-again', 'signIn:email.later');
});

test('Account that is deleted elsewhere during a sync', async ({ app }) => {
  await app.page.route('**/sync', () => undefined);
  const account = { email: createEmail(), isPro: true };
  const { token } = await app.open({ scenario: 'history', account, tab: 'Account' });
  await captureWithText(app, 'account-syncing', 'account:sync.titles.syncing');
  await callServer('DELETE', '/me', { token });
  await captureWithText(app, 'account-deleted', 'account:sync.titles.accountDeleted');
  await app.openTab('History');
  await captureWithText(app, 'history-account-deleted', 'history:allPoints');
});

test('purchase that the server has not confirmed', async ({ app, page }) => {
  await page.route('**/me/subscription', (route) => route.abort());
  await app.open({ screen: { name: 'Paywall' } });
  await page.getByRole('radio', { name: app.t('paywall:plans.month.name') }).click();
  await app.capture('paywall-monthly');
  await app.getButton('paywall:plans.month.subscribe').click();
  await captureWithText(app, 'paywall-unconfirmed', 'paywall:problems.unconfirmed');
});

test('purchase that the server rejects', async ({ app, page }) => {
  await page.route('**/me/subscription', (route) =>
    route.continue({ postData: { receipt: 'unknown' } }),
  );
  await app.open({ screen: { name: 'Paywall' } });
  await app.getButton('paywall:plans.year.subscribe').click();
  await captureWithText(app, 'paywall-rejected', 'paywall:problems.rejected');
});

test('purchase that has expired', async ({ app, page }) => {
  await page.route('**/me/subscription', (route) =>
    route.continue({ method: 'GET', url: route.request().url().replace('/subscription', '') }),
  );
  await app.open({ screen: { name: 'Paywall' } });
  await app.getButton('paywall:plans.year.subscribe').click();
  await captureWithText(app, 'paywall-expired', 'paywall:problems.expired');
});
