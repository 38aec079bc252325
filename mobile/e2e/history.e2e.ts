import { createSampleMeasurement, createSamplePoint } from '@/dev/scenarios/sampleRecords';

import { expect, test } from './support/fixtures';

test('acceptance 12: a swiped and confirmed measurement leaves History with its video', async ({
  app,
  page,
}) => {
  const point = createSamplePoint();
  const measurement = createSampleMeasurement(point, { status: 'queued' });
  await app.open({
    seed: { points: [point], measurements: [measurement] },
    controls: { isOnline: false },
    tab: 'History',
  });
  const listVideos = async () => (await app.listFiles()).filter((path) => path.endsWith('.mp4'));
  expect(await listVideos()).toHaveLength(1);
  const { x, y, width, height } = await page
    .getByRole('button', { name: /^Ridge pines.*Queued/ })
    .boundingBox();

  await page.mouse.move(x + width - 20, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width - 200, y + height / 2, { steps: 8 });
  await page.mouse.up();
  await page.getByRole('alertdialog').getByRole('button', { name: 'Delete' }).click();

  await expect(
    page.getByRole('heading', { name: 'No measurements yet — start from Measure.' }),
  ).toBeVisible();
  expect(await listVideos()).toEqual([]);
});
