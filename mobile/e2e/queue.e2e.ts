import { createSampleMeasurement, createSamplePoint } from '@/dev/scenarios/sampleRecords';

import { expect, test, type AppDriver } from './support/fixtures';
import { getMeasurementRow, waitForAnalysis } from './support/measurements';

/** Records each status that History shows from now on, however briefly. */
function observeStatuses(app: AppDriver) {
  return app.page.evaluateHandle(() => {
    const statuses = new Set<string>();
    new MutationObserver(() => {
      const status = /Uploading|Analysing|Done|Failed/.exec(document.body.innerText)?.[0];
      if (status) statuses.add(status);
    }).observe(document.body, { subtree: true, childList: true, characterData: true });
    return statuses;
  });
}

function openWithQueuedRecording(app: AppDriver) {
  const point = createSamplePoint();
  const measurements = [createSampleMeasurement(point, { status: 'queued' })];
  return app.open({ seed: { points: [point], measurements }, tab: 'History' });
}

test('acceptance 1: a turn saved offline is queued and leaves the free counter unchanged', async ({
  app,
}) => {
  await app.open({ scenario: 'firstLaunch', controls: { isOnline: false } });
  await app.getButton('signIn:email.skip').click();

  await app.recordTurn();

  await expect(getMeasurementRow(app, 'queued')).toBeVisible();
  await app.openTab('Measure');
  await expect(app.page.getByText('20 of 20 left')).toBeVisible();
});

test('acceptance 2: a queued turn is analysed and counted once the network is back', async ({
  app,
}) => {
  await app.open({ controls: { isOnline: false } });
  await app.recordTurn();
  await expect(getMeasurementRow(app, 'queued')).toBeVisible();
  const statuses = await observeStatuses(app);

  await app.setControls({ isOnline: true });
  await waitForAnalysis(app);

  expect(await statuses.evaluate((values) => [...values])).toEqual([
    'Uploading',
    'Analysing',
    'Done',
  ]);
  await getMeasurementRow(app, 'done').click();
  for (const figure of ['value', 'volume', 'basalArea', 'meanDiameter', 'trunks']) {
    const name = new RegExp(`^${app.t(`common:figures.${figure}.name`)}\\D*[1-9]`, 'i');
    await expect(app.page.getByRole('button', { name })).toBeVisible();
  }
  await expect(app.page.getByRole('row', { name: /Pine.*\d+\s?%.*\d/ })).toBeVisible();
  await expect(app.page.getByText(/^Luke prices, .*\d{4}/)).toBeVisible();
  await app.openTab('Measure');
  await expect(app.page.getByText('19 of 20 left')).toBeVisible();
});

test('an upload resumes from its offset after the app is killed', async ({ app }) => {
  const offsets: number[] = [];
  await app.page.route('**/videos/*', (route, request) => {
    if (request.method() !== 'PATCH') return route.continue();
    offsets.push(Number(request.headers()['upload-offset']));
    // The second chunk never leaves the phone.
    if (offsets.length !== 2) return route.continue();
  });
  await openWithQueuedRecording(app);
  await expect.poll(() => offsets.length).toBe(2);

  await app.restart();
  await app.openTab('History');
  await waitForAnalysis(app);

  expect(offsets.slice(0, 3)).toEqual([0, 1024 * 1024, 1024 * 1024]);
});

test('the result arrives by polling when the socket is silent', async ({ app }) => {
  await app.page.routeWebSocket(/events/, () => undefined);

  await openWithQueuedRecording(app);

  await waitForAnalysis(app);
  await expect.poll(() => app.listFiles()).not.toContainEqual(expect.stringContaining('video'));
});
