import { expect } from '@playwright/test';

import pineTrack from '@/dev/recordings/pine/motion.json';

import type { AppDriver } from './AppDriver';

/** Opens Height above the Result of a sample measurement. */
export async function openHeight(app: AppDriver) {
  const { measurements } = await app.open({ scenario: 'history' });
  const params = { measurementId: measurements[0].id };
  await app.openScreen('Result', params);
  await app.openScreen('Height', params);
}

/** Aims the simulated camera at a whole, non-zero `elevationDeg`, and marks `target` there. */
export async function markTarget(app: AppDriver, target: 'base' | 'top', elevationDeg: number) {
  await app.setControls({ tiltOffsetDeg: 90 + elevationDeg - pineTrack.samples[0].tiltDeg });
  const angle = `${elevationDeg < 0 ? '−' : '+'}${Math.abs(elevationDeg)}`;
  await expect(app.getText('height:sighting.angle', { angle })).toBeVisible();
  await app.getButton(`height:sighting.${target}.action`).click();
}
