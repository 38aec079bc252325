import { expect, test } from './support/fixtures';
import {
  getFigure,
  getScreenText,
  getSpeciesCells,
  openLatestResult,
  openMixedResult,
  readValueEurHa,
} from './support/result';

async function answerPureSpruce(page) {
  await page.getByRole('button', { name: 'Change' }).click();
  await page.getByRole('radio', { name: 'Spruce' }).click();
  await page.getByRole('button', { name: 'Save' }).click();
}

test.beforeEach(({ app }) => openMixedResult(app));

test('species confirmation: Yes takes one tap and keeps the value', async ({ app, page }) => {
  await expect(getScreenText(app, 'Mostly pine, some birch. Is that right?')).toBeVisible();
  const originalValue = await readValueEurHa(app);

  await page.getByRole('button', { name: 'Yes' }).click();

  await expect(getScreenText(app, 'Confirmed by you')).toBeVisible();
  await expect(getScreenText(app, /Is that right|Waiting for recalculation|Edited/)).toHaveCount(0);
  expect(await readValueEurHa(app)).toBe(originalValue);
});

test('species confirmation: another main species takes three taps and changes the value', async ({
  app,
  page,
}) => {
  const originalValue = await readValueEurHa(app);

  await answerPureSpruce(page);

  await expect(getSpeciesCells(app, 'Spruce').first()).toHaveText('100%');
  await expect(getFigure(app, 'Basal area')).toContainText('20 m²/ha');
  expect(await readValueEurHa(app)).toBeGreaterThan(originalValue);
});

test('species confirmation: several trunks move to another species at once', async ({
  app,
  page,
}) => {
  await page.getByRole('button', { name: 'Check trees' }).click();
  await page.getByRole('radio', { name: 'By species' }).click();
  const birchTrunks = page.getByRole('group', { name: 'Birch' }).getByRole('checkbox');

  for (const index of [0, 1, 2]) await birchTrunks.nth(index).click();
  await page
    .getByRole('group', { name: 'Move 3 trunks to' })
    .getByRole('button', { name: 'Spruce' })
    .click();
  await page.getByRole('button', { name: 'Save changes' }).click();

  await expect(getSpeciesCells(app, 'Spruce').first()).toHaveText('15%');
  await expect(getSpeciesCells(app, 'Birch').first()).toHaveText('10%');
});

test('species confirmation: an answer given offline is kept and applied online', async ({
  app,
  page,
}) => {
  await app.setControls({ isOnline: false });
  await answerPureSpruce(page);
  await expect(getScreenText(app, 'Confirmed by you')).toBeVisible();
  await app.restart();
  await openLatestResult(app);
  await expect(getScreenText(app, 'Waiting for recalculation')).toBeVisible();

  await app.setControls({ isOnline: true });

  await expect(getSpeciesCells(app, 'Spruce').first()).toHaveText('100%');
});

test('species confirmation: Undo restores the analysis’s species and asks again', async ({
  app,
  page,
}) => {
  await answerPureSpruce(page);
  await expect(getSpeciesCells(app, 'Spruce').first()).toHaveText('100%');

  await page.getByRole('button', { name: 'Undo' }).click();

  await expect(getScreenText(app, 'Mostly pine, some birch. Is that right?')).toBeVisible();
  await expect(getSpeciesCells(app, 'Pine').first()).toHaveText('75%');
});
