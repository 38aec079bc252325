import {
  createSampleMeasurement,
  createSamplePoint,
  getTimestampDaysAgo,
} from '@/dev/scenarios/sampleRecords';

import { expect, test, type AppDriver } from './support/fixtures';
import { completeTurn } from './support/recording';

function openPoint(app: AppDriver, visitDaysAgo: number[]) {
  const point = createSamplePoint();
  const measurements = visitDaysAgo.map((dayCount) =>
    createSampleMeasurement(point, { recordedAt: getTimestampDaysAgo(dayCount) }),
  );
  return app.open({
    seed: { points: [point], measurements },
    screen: { name: 'PointDetail', params: { pointId: point.id } },
  });
}

function getVolumeMarkers(app: AppDriver) {
  return app.page.getByRole('figure', { name: 'Volume' }).getByRole('img', { name: /m³\/ha/ });
}

test('acceptance 10: two measurements a year apart give a volume chart with 2 points', async ({
  app,
}) => {
  await openPoint(app, [1, 366]);

  await expect(getVolumeMarkers(app)).toHaveCount(2);
  await expect(getVolumeMarkers(app).last()).toBeInViewport({ ratio: 1 });
});

test('the chart spaces its points by date', async ({ app }) => {
  await openPoint(app, [1, 366, 1461]);
  await expect(getVolumeMarkers(app)).toHaveCount(3);

  const [first, second, third] = await getVolumeMarkers(app).evaluateAll((markers) =>
    markers.map((marker) => marker.getBoundingClientRect().x),
  );
  expect((second - first) / (third - second)).toBeCloseTo(3, 1);
});

test('deleting a point says how many measurements go with it, and removes them', async ({
  app,
}) => {
  await openPoint(app, [1, 366]);
  await app.getButton('point:deletion.action').click();
  await expect(app.page.getByRole('alertdialog')).toContainText('Its 2 measurements are deleted');
  await app.getButton('common:actions.delete').click();

  await expect(app.page.getByText('No measurements yet')).toBeVisible();
});

test('Measure again, from Find this point, adds a measurement to the same point', async ({
  app,
}) => {
  await openPoint(app, [366]);
  await app.setControls({ isOnline: false });
  await app.page.getByRole('button', { name: 'Find this point' }).click();
  await app.getButton('point:measureAgain').click();
  await completeTurn(app);
  await app.getButton('common:actions.save').click();

  await expect(app.page.getByRole('button', { name: /Ridge pines.*Queued/ })).toBeVisible();
});
