import { createSampleMeasurement } from '@/dev/scenarios/sampleRecords';
import { createScenario } from '@/dev/scenarios/scenarios';

import { test } from './support/fixtures';

test('empty history', async ({ app }) => {
  await app.open({ tab: 'History' });
  await app.getText('history:empty.title').waitFor();
  await app.capture('history-empty');
});

test('history', async ({ app, page }) => {
  const seed = createScenario('history');
  const [, brook, field] = seed.points;
  const [, edited] = seed.measurements;
  edited.correction = { trees: edited.result.trees, meanHeightM: 22 };
  seed.measurements.push(
    createSampleMeasurement(field, { status: 'queued' }),
    createSampleMeasurement(field, { status: 'analysing' }),
    createSampleMeasurement(brook, { status: 'failed', errorCode: 'too_dark' }),
  );
  await app.open({ seed, controls: { isOnline: false }, tab: 'History' });
  const row = page.getByRole('button', { name: /^Ridge pines.*m³/ }).first();
  await row.locator('img').waitFor();
  await app.capture('history');

  await page.getByRole('radio', { name: 'Ridge pines', exact: true }).click();
  await app.capture('history-filtered');

  const { y, height } = await row.boundingBox();
  await page.mouse.move(300, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(120, y + height / 2, { steps: 8 });
  await app.capture('history-swipe');
  await page.mouse.up();
  await page.getByRole('alertdialog').waitFor();
  await app.capture('history-delete');
});
