import {
  createSampleMeasurement,
  createSamplePoint,
  createSampleResult,
} from '@/dev/scenarios/sampleRecords';

import { capturePdf, captureScrolled } from './support/capture';
import { test } from './support/fixtures';
import { LARGE_PROPERTY_ID, SMALL_PROPERTY_ID } from './support/map';
import { getScreenText } from './support/result';
import { confirmSpecies, createStandRecords, fetchCompartments } from './support/stands';

function openSummary(app, propertyId, options = {}) {
  return app.open({ ...options, screen: { name: 'PropertySummary', params: { propertyId } } });
}

test('partly measured property', async ({ app }) => {
  await openSummary(app, SMALL_PROPERTY_ID, { seed: createStandRecords(3) });
  await getScreenText(app, 'Keski-Suomi').waitFor();
  await captureScrolled(app, 'property');
});

test('report of 25 compartments', async ({ app }) => {
  const compartments = await fetchCompartments(LARGE_PROPERTY_ID);
  const measured = compartments.filter(({ volumeM3Ha }) => volumeM3Ha > 180).slice(0, 4);
  const points = measured.map(({ id, propertyId, labelPosition }, index) =>
    createSamplePoint({
      ...labelPosition,
      name: `Point ${index + 1}`,
      propertyId,
      compartmentId: id,
    }),
  );
  const [unconfirmed, ...others] = points.map((point, index) =>
    createSampleMeasurement(point, {
      result: createSampleResult(
        measured[index].mainSpecies === 'spruce' ? 'spruce' : 'pine',
        index,
      ),
    }),
  );
  await openSummary(app, LARGE_PROPERTY_ID, {
    seed: { points, measurements: [unconfirmed, ...others.map(confirmSpecies)] },
  });
  await getScreenText(app, 'Keski-Suomi').waitFor();
  await app.capture('property-large');
  await capturePdf(app, 'report-property');
});

test('no prices', async ({ app, page }) => {
  await page.route('**/prices*', (route) => route.abort());
  await openSummary(app, SMALL_PROPERTY_ID, { seed: { prices: [] } });
  await app.getText('sale:prices.noneTitle').waitFor();
  await app.capture('property-no-prices');
});

test('offline, and then without compartments', async ({ app, page }) => {
  await page.route('**/compartments?*', async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, json: { ...(await response.json()), compartments: [] } });
  });
  await openSummary(app, SMALL_PROPERTY_ID, { controls: { isOnline: false } });
  await app.getText('errors:offline.title').last().waitFor();
  await app.capture('property-offline');

  await app.setControls({ isOnline: true });
  await app.getText('property:empty.title').waitFor();
  await app.capture('property-empty');
});
