import { expect, test } from './support/fixtures';
import {
  getFigure,
  getScreenText,
  getSpeciesCells,
  openLatestResult,
  openMixedResult,
  readValueEurHa,
} from './support/result';

async function editFirstTree(page, choice) {
  await page.getByRole('button', { name: 'Check trees' }).click();
  await page.getByRole('radio', { name: choice }).click();
  await page.getByRole('button', { name: 'Save changes' }).click();
}

test.beforeEach(({ app }) => openMixedResult(app));

test('counted trees: dropping one tree lowers basal area by 1 m²/ha', async ({ app, page }) => {
  await expect(getFigure(app, 'Basal area')).toContainText('20 m²/ha');

  await editFirstTree(page, 'Not counted');

  await expect(getFigure(app, 'Basal area')).toContainText('19 m²/ha');
  await expect(getScreenText(app, 'Edited')).toBeVisible();
});

test('counted trees: a species change moves volume and value between species', async ({
  app,
  page,
}) => {
  const readVolume = async (species) =>
    Number(await getSpeciesCells(app, species).last().innerText());
  const before = {
    pine: await readVolume('Pine'),
    birch: await readVolume('Birch'),
    value: await readValueEurHa(app),
  };

  await editFirstTree(page, 'Birch');

  await expect(getSpeciesCells(app, 'Birch').first()).toHaveText('30%');
  expect(await readVolume('Pine')).toBeLessThan(before.pine);
  expect(await readVolume('Birch')).toBeGreaterThan(before.birch);
  expect(await readValueEurHa(app)).toBeLessThan(before.value);
});

test('counted trees: an edit made offline survives a restart and is recalculated online', async ({
  app,
  page,
}) => {
  await app.setControls({ isOnline: false });
  await editFirstTree(page, 'Not counted');
  await expect(getScreenText(app, '19 trees counted')).toBeVisible();

  await app.restart();
  await openLatestResult(app);

  await expect(getScreenText(app, '19 trees counted')).toBeVisible();
  await expect(getScreenText(app, 'Waiting for recalculation')).toBeVisible();
  await app.setControls({ isOnline: true });
  await expect(getFigure(app, 'Basal area')).toContainText('19 m²/ha');
  await expect(getScreenText(app, 'Waiting for recalculation')).toBeHidden();
});

test('counted trees: the panorama continues past north, and a tap selects the tree there', async ({
  app,
  page,
}) => {
  await page.getByRole('button', { name: 'Check trees' }).click();
  await expect(getScreenText(app, /^Tree 1$/)).toBeVisible();
  const panorama = page.getByRole('img', { name: /^Panorama/ });
  await panorama.hover();
  const { x, y, width, height } = await panorama
    .getByText('20', { exact: true })
    .first()
    .boundingBox();

  await page.mouse.click(x + width / 2, y + height / 2);

  await expect(getScreenText(app, 'Tree 20')).toBeVisible();
});
