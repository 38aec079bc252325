import { createSamplePoint } from '@/dev/scenarios/sampleRecords';

import { expect, test } from './support/fixtures';
import { getMeasurementRow, waitForAnalysis } from './support/measurements';
import { callServer, createEmail } from './support/server';
import { signInByMail } from './support/signIn';

const createProAccount = () => ({ email: createEmail(), isPro: true });

test('acceptance 6: a point created on one device appears on another within a minute', async ({
  app,
  secondApp,
}) => {
  const account = createProAccount();
  await app.open({ account });
  await app.recordTurn();

  await secondApp.open({ scenario: 'firstLaunch' });
  await signInByMail(secondApp, account.email);

  await expect(secondApp.page.getByRole('radio', { name: 'Point 1' })).toBeVisible({
    timeout: 60_000,
  });
});

test('a result and its video reach another open device', async ({ app, secondApp }) => {
  test.slow();
  const { user, token } = await app.open({ account: createProAccount() });
  await secondApp.open({ seed: { user, token }, tab: 'History' });

  await app.recordTurn();
  await waitForAnalysis(secondApp);
  await getMeasurementRow(secondApp, 'done').click();
  await secondApp.getButton('result:links.video').click();

  const video = secondApp.page.locator('video');
  await expect
    .poll(() => video.evaluate((element: HTMLVideoElement) => element.duration), {
      timeout: 90_000,
    })
    .toBeGreaterThan(5);
});

test('upgrading backs up the earlier history, and a new phone gets it with panoramas', async ({
  app,
  secondApp,
}) => {
  const { user, token, measurements } = await app.open({
    scenario: 'history',
    account: { email: createEmail() },
    tab: 'Account',
    screen: { name: 'Paywall' },
  });
  await app.getButton('paywall:plans.year.subscribe').click();
  await app.getButton('common:actions.continue').click();
  await expect(app.getText('account:sync.titles.upToDate')).toBeVisible();

  await secondApp.open({ seed: { user, token }, tab: 'History' });

  await expect(secondApp.page.getByText('8 measurements · 4 points')).toBeVisible();
  await getMeasurementRow(secondApp, 'done').first().click();
  await expect
    .poll(() => secondApp.listFiles())
    .toContain(`measurements/${measurements[0].id}/panorama.jpg`);
});

test('a point that the server rejects is named, and the other points sync', async ({ app }) => {
  const invalidName = 'x'.repeat(61);
  const points = [createSamplePoint({ name: invalidName }), createSamplePoint({ name: 'Valid' })];

  const { token } = await app.open({
    seed: { points },
    account: createProAccount(),
    tab: 'Account',
  });

  await expect(app.page.getByRole('button', { name: invalidName })).toBeVisible();
  const body = { records: { points: [], measurements: [], stands: [], offers: [] } };
  await expect
    .poll(async () => (await callServer('PUT', '/sync', { token, body })).json())
    .toMatchObject({ records: { points: [{ name: 'Valid' }] } });
});

test('after a lapse, sync stops and the history stays readable', async ({ app }) => {
  await app.open({
    scenario: 'history',
    account: { email: createEmail() },
    screen: { name: 'Paywall' },
  });
  await app.getButton('paywall:plans.year.subscribe').click();
  await expect(app.getText('paywall:active.title')).toBeVisible();

  await app.setControls({ billingOutcome: 'lapse' });
  await app.restart();

  await app.openTab('Account');
  await expect(app.getText('account:sync.titles.lapsed')).toBeVisible();
  await app.openTab('History');
  await expect(app.page.getByText('8 measurements · 4 points')).toBeVisible();
});

test('an open device learns that its account was deleted elsewhere', async ({ app }) => {
  const { token } = await app.open({ account: createProAccount(), tab: 'Account' });
  await expect(app.getText('account:sync.titles.upToDate')).toBeVisible();

  await callServer('DELETE', '/me', { token });

  await expect(app.page.getByRole('main')).toContainText(
    app.t('account:sync.titles.accountDeleted'),
  );
});
