import { createSamplePriceSet, getTimestampDaysAgo } from '@/dev/scenarios/sampleRecords';

import { expect, test } from './support/fixtures';
import { getScreenText, openLatestResult } from './support/result';

test('acceptance 11: prices that are 40 days old show their date', async ({ app }) => {
  const fetchedAt = getTimestampDaysAgo(40);
  const prices = [createSamplePriceSet({ date: fetchedAt.slice(0, 10), fetchedAt })];
  await app.open({ scenario: 'history', seed: { prices }, controls: { isOnline: false } });

  await openLatestResult(app);

  const expectedDate = new Date(fetchedAt).toLocaleDateString('en-GB', {
    dateStyle: 'medium',
    timeZone: 'UTC',
  });
  await expect(getScreenText(app, `Prices from ${expectedDate}`)).toBeVisible();
});

test('Retake on a failed measurement opens Record', async ({ app, page }) => {
  await app.open({ scenario: 'queue', controls: { isOnline: false }, tab: 'History' });
  await page.getByRole('button', { name: /Too dark/ }).click();

  await page.getByRole('button', { name: 'Retake' }).click();

  await expect(getScreenText(app, 'of 360°')).toBeVisible();
});
