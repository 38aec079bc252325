import { expect } from '@playwright/test';

import type { MeasurementStatus } from '@/types/api';

import type { AppDriver } from './AppDriver';

const ANALYSIS_TIMEOUT_MS = 150_000;

/** Finds the rows of History that have `status`. */
export function getMeasurementRow(app: AppDriver, status: MeasurementStatus) {
  return app.page.getByRole('button', { name: `, ${app.t(`common:statuses.${status}`)}` });
}

/** Waits on History until its only measurement is done. */
export async function waitForAnalysis(app: AppDriver) {
  const finishedRow = getMeasurementRow(app, 'done').or(getMeasurementRow(app, 'failed'));
  await finishedRow.waitFor({ timeout: ANALYSIS_TIMEOUT_MS });
  await expect(finishedRow).toContainText(app.t('common:statuses.done'));
}
