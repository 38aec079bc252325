import { test } from './support/fixtures';

test('counted trees', async ({ app, page }) => {
  const { measurements } = await app.open({ scenario: 'history', controls: { isOnline: false } });
  await app.openScreen('CountedTrees', { measurementId: measurements[0].id });
  await page.getByRole('main').locator('img').first().waitFor();
  await app.getButton('trees:tree.next').click();
  await app.capture('counted-trees');

  await page.getByRole('button', { name: / cm$/ }).click();
  await app.capture('counted-trees-diameter');
  await page.getByRole('textbox').fill('315');
  await app.getButton('common:actions.done').click();
  await app.capture('counted-trees-diameter-error');
  await page.getByRole('textbox').fill('31,5');
  await app.getButton('common:actions.done').click();
  await page.getByRole('radio', { name: app.t('trees:tally.borderline') }).click();
  await app.capture('counted-trees-edited');

  await app.getButton('trees:add.open').click();
  await app.capture('counted-trees-add');
  await app.getButton('trees:add.confirm').click();

  await page.getByRole('radio', { name: app.t('trees:views.grid') }).click();
  for (const index of [0, 2]) await page.getByRole('checkbox').nth(index).click();
  await app.capture('counted-trees-grid');

  await app.getButton('trees:reset.open').click();
  await app.capture('counted-trees-reset');
  await app.getButton('common:actions.cancel').click();
  await app.getButton('common:actions.back').click();
  await app.capture('counted-trees-discard');
});
