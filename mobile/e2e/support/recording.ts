import { expect } from '@playwright/test';

import type { StrapSide } from '@/app/recording/record/Straps';
import type { DevControlState } from '@/dev/controls';

import type { AppDriver } from './AppDriver';

/** A full turn takes about a second at this speed. */
const FAST_TURN_SPEED = 16;

function getCoverage(app: AppDriver) {
  return app.page.getByRole('progressbar', { name: app.t('record:coverage') });
}

export async function readCoverageDeg(app: AppDriver) {
  return Number(await getCoverage(app).getAttribute('aria-valuenow'));
}

/** Turns the simulated user to `turnLimitDeg` from the start. Recording must be running. */
export async function turnTo(app: AppDriver, turnLimitDeg: number) {
  await app.setControls({ turnSpeed: FAST_TURN_SPEED, turnLimitDeg });
  await expect.poll(() => readCoverageDeg(app)).toBeGreaterThanOrEqual(turnLimitDeg);
}

/** Starts the app and opens Record. The simulated user stands still until `turnTo`. */
export async function openRecord(app: AppDriver, controls: Partial<DevControlState> = {}) {
  await app.open({ controls: { turnSpeed: FAST_TURN_SPEED, turnLimitDeg: 0, ...controls } });
  await app.getButton('measure:start').click();
  // A trial click waits until the screen's opening animation has ended.
  await app.getButton('record:handsFree.start').click({ trial: true });
}

/** Returns controls for real touch points on the straps. `release()` lifts both by default. */
export async function createStrapTouches(app: AppDriver) {
  const session = await app.page.context().newCDPSession(app.page);

  async function getTouchPoint(side: StrapSide) {
    const strap = app.page.getByRole('switch', { name: app.t(`record:straps.${side}`) });
    const { x, y, width, height } = await strap.boundingBox();
    return { id: side === 'left' ? 0 : 1, x: x + width / 2, y: y + height / 2 };
  }

  async function dispatchTouch(type: 'touchStart' | 'touchEnd', sides: StrapSide[]) {
    const touchPoints = await Promise.all(sides.map(getTouchPoint));
    await session.send('Input.dispatchTouchEvent', { type, touchPoints });
  }

  return {
    hold: (...sides: StrapSide[]) => dispatchTouch('touchStart', sides),
    release: (...sides: StrapSide[]) => dispatchTouch('touchEnd', sides),
  };
}

/** Goes from Record to Review. */
export async function completeTurn(app: AppDriver) {
  await app.setControls({ turnSpeed: FAST_TURN_SPEED, turnLimitDeg: null });
  await app.getButton('record:handsFree.start').click();
  await expect(app.page.getByRole('heading', { name: app.t('record:review.title') })).toBeVisible();
}

/** Records and saves a full turn, starting on Measure. It ends on Result, or on History offline. */
export async function recordTurn(app: AppDriver) {
  await app.getButton('measure:start').click();
  const setupButton = app.getButton('common:actions.continue');
  await setupButton.or(app.getButton('record:handsFree.start')).waitFor();
  if (await setupButton.isVisible()) await setupButton.click();

  await completeTurn(app);
  await app.getButton('common:actions.save').click();
  await expect(app.page.getByRole('heading', { name: app.t('record:review.title') })).toBeHidden();
}
