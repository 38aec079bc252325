import { readFile } from 'node:fs/promises';

import {
  createSampleId,
  createSampleMeasurement,
  createSamplePoint,
  createSampleResult,
  getTimestampDaysAgo,
} from '@/dev/scenarios/sampleRecords';
import { PRODUCTS } from '@/domain/sale/products';
import { buildOffer } from '@/testing/builders';
import type { CompartmentLookup, Measurement, MeasurementPoint } from '@/types/api';

import type { AppDriver } from './AppDriver';
import { SMALL_PROPERTY_ID } from './map';
import { callServer, createSession } from './server';

export const COMPARTMENT_STAND_ID = `compartment:${SMALL_PROPERTY_ID}:31000021`;

const SAMPLE_PLOTS = [
  { name: 'Ridge pines', eastM: -30, northM: 35, uncountedTreeCount: 0 },
  { name: 'Brook side', eastM: 25, northM: 40, uncountedTreeCount: 5 },
  { name: 'Old field', eastM: 45, northM: -5, uncountedTreeCount: 2 },
  { name: 'Big boulder', eastM: 15, northM: -45, uncountedTreeCount: 7 },
  { name: 'Forest road', eastM: -40, northM: -25, uncountedTreeCount: 1 },
  { name: 'Hilltop', eastM: -5, northM: 5, uncountedTreeCount: 3 },
];

/** Adds the answer "Yes" to the species question, as the server returns it. */
export function confirmSpecies(measurement: Measurement): Measurement {
  const { trees, species } = measurement.result;
  const correction = { trees, confirmedSpecies: species.map((share) => share.species) };
  return { ...measurement, correction, correctedResult: measurement.result };
}

/** Creates up to six measured points in compartment 21. */
export function createStandRecords(
  plotCount: number,
  { isConfirmed = true, point = {} as Partial<MeasurementPoint> } = {},
) {
  const plots = SAMPLE_PLOTS.slice(0, plotCount);
  const points = plots.map(({ name, eastM, northM }, index) =>
    createSamplePoint({
      name,
      eastM,
      northM,
      createdAt: getTimestampDaysAgo(2 - index / 100),
      ...point,
    }),
  );
  const measurements = plots.map(({ uncountedTreeCount }, index) =>
    createSampleMeasurement(points[index], {
      recordedAt: points[index].createdAt,
      result: createSampleResult('pine', uncountedTreeCount),
    }),
  );
  return { points, measurements: isConfirmed ? measurements.map(confirmSpecies) : measurements };
}

/** `pricesEurM3` is in the order of `PRODUCTS`. */
export function createOffer(buyerName: string, pricesEurM3: (number | undefined)[]) {
  const prices = PRODUCTS.flatMap(({ species, assortment }, index) =>
    pricesEurM3[index] ? { species, assortment, eurPerM3: pricesEurM3[index] } : [],
  );
  return buildOffer({ id: createSampleId(), standId: COMPARTMENT_STAND_ID, buyerName, prices });
}

export async function fetchCompartments(propertyId: string) {
  const { token } = await createSession({});
  const response = await callServer('GET', `/compartments?propertyId=${propertyId}`, { token });
  return ((await response.json()) as CompartmentLookup).compartments;
}

/** Finds the button whose name contains the text of `key`. */
export function getRow(app: AppDriver, key: string, values?: Record<string, unknown>) {
  return app.page.getByRole('button', { name: app.t(key, values) });
}

/** Presses the button named by `key`, and returns the file that the app shares. */
export async function shareFile(app: AppDriver, key: string) {
  const downloadEvent = app.page.waitForEvent('download');
  await getRow(app, key).last().click();
  const download = await downloadEvent;
  return { name: download.suggestedFilename(), content: await readFile(await download.path()) };
}

/** Shares a report and opens it in a page of its own. */
export async function openReport(app: AppDriver, key = 'report:share.button') {
  const { content } = await shareFile(app, key);
  const report = await app.page.context().newPage();
  await report.setContent(content.toString());
  return report;
}
