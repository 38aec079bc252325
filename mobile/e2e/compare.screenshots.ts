import { captureScrolled, captureWithText } from './support/capture';
import { test } from './support/fixtures';
import { openCompareAt } from './support/map';

test('compare', async ({ app }) => {
  const { measurements } = await app.open({ scenario: 'history' });
  await app.openScreen('Compare', { measurementId: measurements[0].id });
  await app.getText('compare:yourMeasurement').hover();
  await captureScrolled(app, 'compare');
  await app.getText('compare:basis.stand', { plotCount: 4 }).click();
  await app.capture('compare-stand-mean');
  await app.openScreen('Compare', { measurementId: 'deleted' });
  await captureWithText(app, 'compare-no-result', 'compare:noResult.title');
});

test('compare near a border', async ({ app }) => {
  await openCompareAt(app, { eastM: 75, northM: -12 });
  await app.getText('compare:border.title').hover();
  await app.capture('compare-border');
});

test('compare without official data', async ({ app }) => {
  await openCompareAt(app, { eastM: -1600 }, { isOnline: false });
  await app.getText('compare:offline.message').hover();
  await app.capture('compare-offline');

  await app.page.route('**/compartments?*', async (route) =>
    route.fulfill({
      response: await route.fetch(),
      status: 502,
      json: { errorCode: 'provider_unavailable' },
    }),
  );
  await app.setControls({ isOnline: true });
  await app.getText('errors:provider_unavailable.title').waitFor();
  await app.capture('compare-outage');

  await app.page.unrouteAll({ behavior: 'wait' });
  await app.getButton('common:actions.retry').click();
  await app.getText('compare:noData.title').waitFor();
  await app.capture('compare-no-data');
});

test('compartment without an official volume', async ({ app, page }) => {
  await page.route('**/compartments?*', async (route) => {
    const response = await route.fetch();
    const json = await response.json();
    json.compartments.forEach((compartment) => delete compartment.volumeM3Ha);
    await route.fulfill({ response, json });
  });
  await openCompareAt(app, {});
  await captureWithText(app, 'compare-no-volume', 'compare:headline.missing');
  await page.unrouteAll({ behavior: 'wait' });
});
