import { expect, test } from './support/fixtures';
import { openCompareAt } from './support/map';

const OFFICIAL_VOLUME_M3_HA = 220.59;

test('acceptance 9: Compare shows both columns and the differences in per cent', async ({
  app,
  page,
}) => {
  const { measurements } = await openCompareAt(app, {});
  const { volumeM3Ha } = measurements[0].result;
  const differencePct = Math.abs(Math.round(100 * (volumeM3Ha / OFFICIAL_VOLUME_M3_HA - 1)));
  const table = page.getByRole('table').first();

  await expect(table.getByRole('columnheader')).toHaveText(['Yours', 'Official', 'Diff.']);
  await expect(table.getByRole('row', { name: 'Volume' }).getByRole('cell')).toHaveText([
    String(volumeM3Ha),
    '221',
    new RegExp(`^[+−]?${differencePct}%$`),
  ]);
  await expect(table.getByRole('cell', { name: /\d%$/ })).toHaveCount(5);
});

test('a point outside every compartment has no official data', async ({ app, page }) => {
  await openCompareAt(app, { eastM: -1600 });
  await expect(page.getByText('No official data here')).toBeVisible();
});

test('a point measured offline gets its compartment when the phone is online', async ({
  app,
  page,
}) => {
  await openCompareAt(app, {}, { isOnline: false });
  await expect(page.getByRole('heading', { name: 'You are offline' })).toBeVisible();
  await app.setControls({ isOnline: true });
  await expect(page.getByText('Ridge pines · Compartment 21')).toBeVisible();
});

test('the compartment chosen near a border is remembered', async ({ app, page }) => {
  const { measurements } = await openCompareAt(app, { eastM: 75, northM: -12 });
  await page.getByRole('radio', { name: '23 · Spruce' }).click();
  await expect(page.getByText('Ridge pines · Compartment 23')).toBeVisible();

  await app.restart();
  await app.openScreen('Compare', { measurementId: measurements[0].id });

  await expect(page.getByRole('radio', { name: '23 · Spruce' })).toBeChecked();
});

test('Compare can use the mean of the compartment’s points', async ({ app, page }) => {
  const { measurements } = await app.open({ scenario: 'history' });
  await app.openScreen('Compare', { measurementId: measurements[0].id });
  await page.getByRole('radio', { name: 'Mean of 4 points' }).click();
  await expect(app.getText('compare:yourMean')).toBeVisible();
});
