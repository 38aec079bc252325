import { expect, test } from './support/fixtures';
import { getMeasurementRow } from './support/measurements';
import { callServer, createEmail, readSignInCode } from './support/server';
import { getCodeField, signInByMail, submitEmail } from './support/signIn';

test('acceptance 4: Start opens the Paywall when the free measurements are used', async ({
  app,
}) => {
  await app.open({ account: { freeUsed: 20 } });

  await app.getButton('measure:start').click();

  await expect(app.page.getByRole('heading', { name: 'Hahlo Pro' })).toBeVisible();
});

test('acceptance 5: a test purchase gives Pro, which records without a limit', async ({ app }) => {
  await app.open({ account: { freeUsed: 20 }, screen: { name: 'Paywall' } });

  await app.getButton('paywall:plans.year.subscribe').click();
  await app.getButton('common:actions.continue').click();

  await app.openTab('Account');
  await expect(app.page.getByText(/^Pro · paid until/)).toBeVisible();
  await app.openTab('Measure');
  await app.setControls({ isOnline: false });
  await app.recordTurn();
  await expect(getMeasurementRow(app, 'queued')).toBeVisible();
});

test('a new code works after a wrong one', async ({ app }) => {
  const email = createEmail();
  await app.open({ scenario: 'firstLaunch' });
  await submitEmail(app, ` ${email.toUpperCase()} `);
  await getCodeField(app).fill((await readSignInCode(email)) === '000000' ? '111111' : '000000');
  await expect(app.page.getByRole('alert')).toContainText('That code is not right');

  await app.getButton('signIn:code.resend').click();
  await expect(app.getText('signIn:code.resent')).toBeVisible();
  await getCodeField(app).fill(await readSignInCode(email));

  await app.page.getByRole('tab', { name: 'Account' }).click();
  await expect(app.page.getByRole('heading', { name: email })).toBeVisible();
});

test('signing in moves the measurements and the used count to the account', async ({ app }) => {
  await app.open({ scenario: 'history', account: { freeUsed: 8 }, screen: { name: 'SignIn' } });

  await signInByMail(app, createEmail());

  await expect(app.page.getByText('12 of 20 left')).toBeVisible();
  await app.openTab('History');
  await expect(app.page.getByText('8 measurements')).toBeVisible();
});

test('signing out hides the account’s measurements', async ({ app }) => {
  await app.open({ scenario: 'history', account: { email: createEmail() }, tab: 'Account' });

  await app.getButton('account:signOut.label').click();
  await app.page.getByRole('alertdialog').getByRole('button', { name: 'Sign out' }).click();
  await app.getButton('signIn:email.skip').click();

  await app.page.getByRole('tab', { name: 'History' }).click();
  await expect(app.getText('history:empty.title')).toBeVisible();
});

test('signing out refunds no measurement', async ({ app }) => {
  await app.open({ account: { email: createEmail(), freeUsed: 8 }, tab: 'Account' });
  const anonymousSession = app.page.waitForResponse(
    (response) => response.url().endsWith('/auth/device') && response.status() === 200,
  );

  await app.getButton('account:signOut.label').click();
  await app.page.getByRole('alertdialog').getByRole('button', { name: 'Sign out' }).click();

  expect((await (await anonymousSession).json()).user).toMatchObject({ email: null, freeUsed: 8 });
});

test('a deletion made offline clears the phone at once and the account on the next connection', async ({
  app,
}) => {
  const account = { email: createEmail(), isPro: true };
  const { token } = await app.open({ scenario: 'history', account, tab: 'Account' });
  const fetchUser = async () => (await callServer('GET', '/me', { token })).json();
  await expect(app.getText('account:sync.titles.upToDate')).toBeVisible();
  await app.setControls({ isOnline: false });

  await app.getButton('account:deletion.label').click();
  await app.getButton('account:deletion.confirm').click();

  await expect(app.getButton('signIn:email.skip')).toBeVisible();
  expect(await app.listFiles()).toEqual([]);
  expect(await fetchUser()).toMatchObject({ email: account.email });
  await app.restart();
  await app.setControls({ isOnline: true });
  await expect.poll(fetchUser).toMatchObject({ errorCode: 'account_deleted' });
});

test('the chosen language is kept over a restart', async ({ app }) => {
  await app.open({ tab: 'Account' });

  await app.page.getByRole('button', { name: 'Language' }).click();
  await app.page.getByRole('radio', { name: 'Suomi' }).click();
  await expect(app.page.getByText('Asetukset')).toBeVisible();
  await app.restart();

  await expect(app.page.getByRole('tab', { name: 'Mittaa' })).toBeVisible();
});
