import { createSampleMeasurement, createSamplePoint } from '@/dev/scenarios/sampleRecords';

import { captureWithText } from './support/capture';
import { test, type AppDriver } from './support/fixtures';
import { LARGE_PROPERTY_ID, searchProperty, SMALL_PROPERTY_ID } from './support/map';
import { createEmail } from './support/server';
import { getCodeField, submitEmail } from './support/signIn';
import { COMPARTMENT_STAND_ID, getRow } from './support/stands';

function stallRequests({ page }: AppDriver, urlPattern: string) {
  return page.route(urlPattern, () => undefined);
}

async function captureWhileBusy(app: AppDriver, name: string) {
  await app.page.locator('[aria-busy=true]:not([aria-hidden=true] *)').first().waitFor();
  await app.capture(name);
}

test('sending a sign-in code', async ({ app }) => {
  await stallRequests(app, '**/auth/code');
  await app.open({ scenario: 'firstLaunch' });
  await submitEmail(app, 'owner@example.fi');
  await captureWhileBusy(app, 'loading-sign-in');
});

test('checking a sign-in code', async ({ app }) => {
  await stallRequests(app, '**/auth/verify');
  await app.open({ scenario: 'firstLaunch' });
  await submitEmail(app, createEmail());
  await getCodeField(app).fill('482913');
  await captureWhileBusy(app, 'loading-sign-in-code');
});

test('waiting for the store', async ({ app }) => {
  await app.open({ controls: { stalledService: 'billing' }, screen: { name: 'Paywall' } });
  await captureWhileBusy(app, 'loading-paywall');
  await app.setControls({ stalledService: null });
  await app.getButton('paywall:restore').waitFor();
  await app.setControls({ stalledService: 'billing' });
  await app.getButton('paywall:plans.year.subscribe').click();
  await captureWhileBusy(app, 'loading-purchase');
});

test('waiting for official data', async ({ app }) => {
  await stallRequests(app, '**/compartments?*');
  const { measurements } = await app.open({ scenario: 'history', tab: 'Map' });
  await searchProperty(app, LARGE_PROPERTY_ID);
  await captureWhileBusy(app, 'loading-map-search');

  const standParams = { standId: COMPARTMENT_STAND_ID };
  for (const [name, screen, params] of [
    ['loading-compare', 'Compare', { measurementId: measurements[0].id }],
    ['loading-property', 'PropertySummary', { propertyId: SMALL_PROPERTY_ID }],
    ['loading-stand', 'StandEstimate', standParams],
    ['loading-spots', 'SuggestedPoints', standParams],
    ['loading-sale', 'SaleEstimate', standParams],
    ['loading-offer', 'OfferEditor', standParams],
  ]) {
    await app.openScreen(screen, params);
    await captureWhileBusy(app, name);
  }
});

test('reading files', async ({ app }) => {
  const { measurements } = await app.open({ scenario: 'history' });
  const params = { measurementId: measurements[0].id };
  await app.setControls({ stalledService: 'files' });
  await app.openTab('History');
  await captureWithText(app, 'loading-history', 'history:allPoints');
  await app.openScreen('Result', params);
  await captureWithText(app, 'loading-panorama', 'result:trees.check');

  for (const [name, screen] of [
    ['loading-counted-trees', 'CountedTrees'],
    ['loading-height', 'Height'],
  ]) {
    await app.openScreen(screen, params);
    await captureWhileBusy(app, name);
  }
});

test('fetching a video from the backup', async ({ app }) => {
  await stallRequests(app, '**/measurements/*/video');
  const point = createSamplePoint();
  const measurement = createSampleMeasurement(point, { videoRemoteId: 'backup' });
  await app.open({
    seed: { points: [point], measurements: [measurement] },
    screen: { name: 'Video', params: { measurementId: measurement.id } },
  });
  await captureWhileBusy(app, 'loading-video');
});

test('starting the sensors and the camera', async ({ app }) => {
  await app.open({ controls: { stalledService: 'sensors' } });
  await app.getButton('measure:start').click();
  await captureWhileBusy(app, 'loading-sensors');
  await app.setControls({ stalledService: 'camera' });
  await captureWithText(app, 'loading-camera', 'record:cues.starting.title');
});

test('waiting for a GPS fix', async ({ app }) => {
  const { points } = await app.open({ scenario: 'history', controls: { gpsAccuracyM: null } });
  await app.openTab('Map', { propertyId: SMALL_PROPERTY_ID, compartmentId: '31000021' });
  await app.getButton('map:measureHere').click();
  await captureWhileBusy(app, 'loading-measure-here');

  await app.openScreen('FindPoint', { pointId: points[0].id });
  await app.getButton('point:measureAgain').click();
  await app.page.getByRole('status').waitFor();
  await app.capture('loading-find-point');
});

test('preparing files to share', async ({ app, page }) => {
  await app.open({ scenario: 'history', controls: { stalledService: 'sharing' }, tab: 'Account' });
  await getRow(app, 'account:export.label').click();
  await captureWithText(app, 'loading-export', 'account:export.running');

  await app.openScreen('PropertySummary', { propertyId: SMALL_PROPERTY_ID });
  await app.getButton('report:share.button').click();
  await captureWhileBusy(app, 'loading-report');

  await app.getButton('common:actions.share').click();
  await getRow(app, 'report:share.measurementsHint').click();
  await page.getByRole('dialog').locator('[aria-busy=true]').waitFor();
  await app.capture('loading-share');
});
