import { createSampleMeasurement, createSamplePoint } from '@/dev/scenarios/sampleRecords';

import type { AppDriver, OpenOptions } from './AppDriver';

export const SMALL_PROPERTY_ID = '182-403-2-15';
export const LARGE_PROPERTY_ID = '182-410-5-7';

export function getSearchField(app: AppDriver) {
  return app.page.getByRole('textbox', { name: app.t('map:search.label') });
}

export async function searchProperty(app: AppDriver, text: string) {
  await getSearchField(app).fill(text);
  await getSearchField(app).press('Enter');
}

export function getHeading(app: AppDriver, name: string) {
  return app.page.getByRole('heading', { name, exact: true });
}

export function getCompartmentLabel(app: AppDriver, number: number) {
  return app.getButton('map:compartmentTitle', { number });
}

/** Drags the topmost map by the given number of pixels. */
export async function dragMap({ page }: AppDriver, deltaX: number, deltaY: number) {
  const box = (await page.getByTestId('map').last().boundingBox())!;
  const start = { x: box.x + box.width / 2, y: box.y + box.height / 2 };
  await page.mouse.move(start.x, start.y);
  await page.mouse.down();
  await page.mouse.move(start.x + deltaX, start.y + deltaY, { steps: 4 });
  await page.mouse.up();
}

/** Opens Compare for a point that has not been given a compartment yet. */
export function openCompareAt(
  app: AppDriver,
  offset: { eastM?: number; northM?: number },
  controls?: OpenOptions['controls'],
) {
  const point = createSamplePoint({
    ...offset,
    propertyId: undefined,
    compartmentId: undefined,
    priceRegion: undefined,
  });
  const measurement = createSampleMeasurement(point);
  return app.open({
    controls,
    seed: { points: [point], measurements: [measurement] },
    screen: { name: 'Compare', params: { measurementId: measurement.id } },
  });
}
