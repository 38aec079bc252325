import { expect } from '@playwright/test';

import { createSampleMeasurement, createSamplePoint } from '@/dev/scenarios/sampleRecords';
import { buildMixedResult } from '@/testing/mixedResult';

import type { AppDriver } from './AppDriver';
import { callServer, createSession } from './server';

/**
 * Opens the Result of 15 pines and 5 birches. The server computes the figures, so that any later
 * difference comes from the test's own edit.
 */
export async function openMixedResult(app: AppDriver) {
  const point = createSamplePoint();
  const session = await createSession({});
  const template = buildMixedResult();
  const body = { lat: point.lat, result: template, correction: { trees: template.trees } };
  const response = await callServer('POST', '/recalculations', { token: session.token, body });
  expect(response.status).toBe(200);
  const measurement = createSampleMeasurement(point, { result: await response.json() });

  await app.open({ seed: { ...session, points: [point], measurements: [measurement] } });
  await openLatestResult(app);
  await expect(getFigure(app, 'Stumpage value')).toContainText('Keski-Suomi');
}

export async function openLatestResult({ page }: AppDriver) {
  await page.getByRole('tab', { name: 'History' }).click();
  await page
    .getByRole('button', { name: /^Ridge pines.*Done/ })
    .first()
    .click();
}

/** Finds text on the top screen only. */
export function getScreenText({ page }: AppDriver, text: string | RegExp) {
  return page.getByRole('main').getByText(text);
}

export function getFigure({ page }: AppDriver, name: string) {
  return page.getByRole('button', { name: new RegExp(`^${name} [\\d—]`) });
}

export async function readValueEurHa(app: AppDriver) {
  const label = await getFigure(app, 'Stumpage value').getAttribute('aria-label');
  return Number(label.split('€')[0].replace(/\D/g, ''));
}

/** Returns the share, log, pulp and total volume cells of a species' row. */
export function getSpeciesCells({ page }: AppDriver, species: string) {
  return page.getByRole('row').filter({ hasText: species }).getByRole('cell');
}
