import {
  createSampleMeasurement,
  createSamplePoint,
  createSamplePriceSet,
  createSampleResult,
  getTimestampDaysAgo,
} from '@/dev/scenarios/sampleRecords';

import { captureScrolled, captureWithText } from './support/capture';
import { test } from './support/fixtures';

const FAILURE_CODES = [
  'analysis_failed',
  'motion_invalid',
  'motion_mismatch',
  'quota_exceeded',
  'resolution_unsupported',
  'too_blurred',
  'too_dark',
  'turn_incomplete',
  'video_missing',
  'video_too_large',
  'video_too_long',
  'video_unreadable',
];

async function openResult(
  app,
  overrides = {},
  { prices = [createSamplePriceSet({ region: 'MPKH02' })], isOnline = false } = {},
) {
  const point = createSamplePoint();
  const measurement = createSampleMeasurement(point, overrides);
  await app.open({
    seed: { points: [point], measurements: [measurement], prices },
    controls: { isOnline },
    screen: { name: 'Result', params: { measurementId: measurement.id } },
  });
  await app.getButton('result:links.delete').waitFor();
  if (measurement.result) await app.page.getByRole('main').locator('img').first().waitFor();
}

const scrollToText = (app, key) =>
  app.getText(key).evaluate((element) => element.scrollIntoView({ block: 'center' }));

test('finished result', async ({ app, page }) => {
  await openResult(app, {}, { isOnline: true });
  await app.capture('result-question');

  await app.getButton('species:change').click();
  await page.getByRole('radio', { name: app.t('common:species.spruce') }).click();
  await page.getByRole('checkbox', { name: app.t('common:species.birch') }).click();
  await app.capture('result-species-sheet');
  await app.getButton('common:actions.close').click();

  await app.getButton('species:yes').click();
  await page.getByRole('status').waitFor();
  await app.capture('result-toast');
  await page.getByRole('status').waitFor({ state: 'detached' });
  await captureScrolled(app, 'result');

  await app.getText('common:figures.basalArea.name').click();
  await app.capture('result-explanation');
  await app.getButton('common:actions.ok').click();

  await page.getByRole('textbox').fill('4,2');
  await scrollToText(app, 'result:area.label');
  await app.capture('result-area');
  await page.getByRole('textbox').fill('4 km');
  await page.getByRole('textbox').blur();
  await app.capture('result-area-error');

  await app.getText('result:prices.title').click();
  await app.capture('result-prices');
});

test('official species differ', async ({ app, page }) => {
  await openResult(app, { result: createSampleResult('spruce') }, { isOnline: true });
  await page.getByRole('button', { name: /”/ }).waitFor();
  await app.capture('result-official-species');
});

test('stale prices and warnings', async ({ app }) => {
  const result = { ...createSampleResult('pine'), warnings: ['steep_ground', 'hidden_bases'] };
  const correction = {
    trees: result.trees,
    confirmedSpecies: ['pine'],
    meanHeightM: result.meanHeightM,
  };
  const prices = [createSamplePriceSet({ date: getTimestampDaysAgo(40).slice(0, 10) })];
  await openResult(app, { result, correction, correctedResult: result }, { prices });
  await app.capture('result-stale-prices');
});

test('blocked view and motion blur', async ({ app }) => {
  const result = { ...createSampleResult('spruce'), warnings: ['blocked_view', 'motion_blur'] };
  const correction = { trees: result.trees, confirmedSpecies: ['spruce'] };
  await openResult(app, { result, correction, correctedResult: result });
  await app.capture('result-blocked-view');
});

test('offline edit without prices', async ({ app }) => {
  const { trees } = createSampleResult('pine');
  await openResult(app, { correction: { trees, confirmedSpecies: ['spruce'] } }, { prices: [] });
  await app.capture('result-waiting-no-prices');
});

test('upload', async ({ app, page }) => {
  // An unanswered chunk holds the upload in progress.
  await page.route(
    '**/videos/*',
    (route) => route.request().method() === 'PATCH' || route.continue(),
  );
  await openResult(app, { status: 'queued' });
  await app.capture('result-queued');

  await Promise.all([
    page.waitForRequest(
      (request) => request.method() === 'PATCH' && request.url().includes('/videos/'),
    ),
    app.setControls({ isOnline: true }),
  ]);
  await app.capture('result-uploading');
  await app.openTab('History');
  await app.getText('history:today').waitFor();
  await app.capture('history-uploading');
});

test('analysis', async ({ app }) => {
  await openResult(app, { status: 'analysing' });
  await app.capture('result-analysing');
});

test('failures', async ({ app }) => {
  const point = createSamplePoint();
  const measurements = FAILURE_CODES.map((errorCode) =>
    createSampleMeasurement(point, { status: 'failed', errorCode }),
  );
  await app.open({ seed: { points: [point], measurements }, controls: { isOnline: false } });
  for (const { id, errorCode } of measurements) {
    await app.openScreen('Result', { measurementId: id });
    await captureWithText(
      app,
      `result-${errorCode.replaceAll('_', '-')}`,
      `errors:${errorCode}.title`,
    );
  }
});

test('treeless spot', async ({ app }) => {
  await openResult(app, { status: 'failed', errorCode: 'no_trees' });
  await app.capture('result-no-trees');
  await app.getButton('result:treeless.confirm').click();
  await app.getButton('result:treeless.undo').waitFor();
  await app.capture('result-treeless');
});

test('delayed recalculation', async ({ app, page }) => {
  await page.route('**/recalculations', () => undefined);
  const { trees } = createSampleResult('pine');
  await openResult(
    app,
    { correction: { trees, confirmedSpecies: ['spruce'] } },
    { isOnline: true },
  );
  await captureWithText(app, 'result-recalculation-delayed', 'result:recalculation.delayed');
});
