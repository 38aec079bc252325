import pineTrack from '@/dev/recordings/pine/motion.json';

import { expect, test } from './support/fixtures';
import {
  completeTurn,
  createStrapTouches,
  openRecord,
  readCoverageDeg,
  turnTo,
} from './support/recording';

test('acceptance 3: releasing the straps at 200° leaves Save disabled', async ({ app }) => {
  await openRecord(app);
  const touches = await createStrapTouches(app);
  await touches.hold('left', 'right');
  await turnTo(app, 200);
  await touches.release();

  await expect(app.page.getByText('Complete the full turn')).toBeVisible();
  await expect(app.page.getByRole('button', { name: 'Save' })).toBeDisabled();
});

test('two touch points on the straps record a full turn', async ({ app }) => {
  await openRecord(app, { turnLimitDeg: null });
  await (await createStrapTouches(app)).hold('left', 'right');

  await expect(app.page.getByRole('button', { name: /Coverage.*360°/ })).toBeVisible();
});

test('one strap alone does not start recording', async ({ app }) => {
  await openRecord(app, { turnLimitDeg: null });
  await (await createStrapTouches(app)).hold('left');

  await expect(app.page.getByRole('switch', { name: 'Left strap' })).toBeChecked();
  await expect(app.getButton('record:handsFree.start')).toBeVisible();
  expect(await readCoverageDeg(app)).toBe(0);
});

test('releasing one of the two straps pauses', async ({ app }) => {
  await openRecord(app);
  const touches = await createStrapTouches(app);
  await touches.hold('left', 'right');
  await turnTo(app, 90);
  await touches.release('right');

  await expect(app.page.getByText('Complete the full turn')).toBeVisible();
  await expect(app.page.getByRole('switch', { name: 'Left strap' })).toBeChecked();
});

test('a turn that is paused at 345° can be saved', async ({ app }) => {
  await openRecord(app);
  await app.getButton('record:handsFree.start').click();
  await turnTo(app, 345);
  await app.getButton('record:handsFree.pause').click();
  await app.getButton('common:actions.save').click();

  await expect(app.page.getByRole('button', { name: /Coverage.*34\d°/ })).toBeVisible();
});

test('in the simulation, one mouse click holds both straps', async ({ app }) => {
  await openRecord(app);
  await app.page.getByRole('switch', { name: 'Left strap' }).click();

  await expect(app.page.getByRole('switch', { name: 'Right strap' })).toBeChecked();
});

test('in the simulation, the space bar holds both straps', async ({ app }) => {
  await openRecord(app);
  await app.page.keyboard.down('Space');

  await expect(app.page.getByRole('switch', { checked: true })).toHaveCount(2);
});

test("the uploaded motion track keeps the sample video's times", async ({ app }) => {
  await app.open();
  const upload = app.page.waitForRequest(
    (request) => request.method() === 'PUT' && request.url().includes('/measurements/'),
    { timeout: 0 },
  );
  await app.recordTurn();

  const { samples } = (await upload).postDataJSON().motion;
  const expectedSamples = pineTrack.samples
    .slice(0, samples.length)
    .map(({ timeS, headingDeg }) => ({
      timeS: expect.closeTo(timeS, 2),
      headingDeg: expect.closeTo(headingDeg % 360, 1),
    }));
  expect(samples.length).toBeGreaterThan(0.8 * pineTrack.samples.length);
  expect(samples).toMatchObject(expectedSamples);
});

test('without the location permission, a point placed on the map can be measured', async ({
  app,
}) => {
  await app.open({ controls: { locationPermission: 'denied', isOnline: false } });
  await app.getButton('measure:start').click();
  await app.getButton('map:measureHere').click();
  await app.getButton('map:measureAnyway').click();
  await completeTurn(app);
  await app.getButton('common:actions.save').click();

  await expect(app.page.getByRole('button', { name: /Point 1.*Queued/ })).toBeVisible();
});
