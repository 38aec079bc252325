import { expect, test } from './support/fixtures';
import { markTarget, openHeight } from './support/height';

test('"21,5" is taken as a height, and Result shows its source', async ({ app }) => {
  await openHeight(app);
  await app.page.getByRole('textbox', { name: 'Mean height' }).fill('21,5');
  await app.getButton('height:save').click();

  await expect(
    app.page.getByRole('button', { name: 'Mean height 21.5 m, Given by you' }),
  ).toBeVisible();
});

test('the server scales the height curve to a tree that was measured by aiming', async ({
  app,
}) => {
  await openHeight(app);
  await app.page.getByRole('radio', { name: 'Measure a tree' }).click();
  await app.page.getByRole('textbox', { name: 'Your distance from the tree' }).fill('20');
  await app.getButton('height:aim').click();
  await markTarget(app, 'base', -4);
  await markTarget(app, 'top', 45);
  const recalculation = app.page.waitForResponse('**/recalculations');
  await app.getButton('height:save').click();

  const response = await recalculation;
  const { treeId } = response.request().postDataJSON().correction.measuredTree;
  const { trees } = await response.json();
  expect(trees.find(({ id }) => id === treeId).heightM).toBeCloseTo(21.4, 1);
});
