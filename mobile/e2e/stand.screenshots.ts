import {
  createSampleMeasurement,
  createSamplePoint,
  createSampleResult,
  getTimestampDaysAgo,
} from '@/dev/scenarios/sampleRecords';
import { buildStand } from '@/testing/builders';

import { captureScrolled, captureWithText } from './support/capture';
import { test } from './support/fixtures';
import { COMPARTMENT_STAND_ID, createStandRecords, getRow } from './support/stands';

/** Compartment 21 with a gap and an outdated point, and a group outside the official data. */
function createSeed() {
  const { points, measurements } = createStandRecords(6);
  const gap = createSamplePoint({ name: 'Windthrow', eastM: -48, northM: 8 });
  const outdated = createSamplePoint({ name: 'Spring', eastM: -12, northM: -48 });
  const remote = createSamplePoint({
    name: 'Cabin',
    lat: 61.87,
    lon: 25.16,
    propertyId: undefined,
    compartmentId: undefined,
  });
  return {
    points: [...points, gap, outdated, remote],
    measurements: [
      ...measurements,
      createSampleMeasurement(gap, { status: 'failed', errorCode: 'no_trees' }),
      createSampleMeasurement(outdated, { recordedAt: getTimestampDaysAgo(800) }),
      createSampleMeasurement(remote, {
        recordedAt: getTimestampDaysAgo(90),
        result: createSampleResult('spruce'),
      }),
    ],
    stands: [buildStand({ name: 'Cabin spruces', areaHa: 1.4, pointIds: [remote.id] })],
  };
}

test('compartment', async ({ app }) => {
  await app.open({ seed: createSeed(), screen: { name: 'StandList' } });
  const compartmentRow = getRow(app, 'map:compartmentTitle', { number: 21 });
  await compartmentRow.waitFor();
  await app.capture('stands');

  await compartmentRow.click();
  await app.getButton('sale:title').waitFor();
  await captureScrolled(app, 'stand');

  await getRow(app, 'stand:advice.showSpots').click();
  await app.getText('stand:spots.hint').waitFor();
  await app.page.getByRole('button', { name: 'Hilltop' }).waitFor();
  await app.capture('stand-spots');
});

test('group', async ({ app, page }) => {
  await app.open({ seed: createSeed(), screen: { name: 'StandList' } });
  await app.getButton('stand:editor.newTitle').click();
  await app.getButton('common:actions.save').click();
  await app.capture('stand-editor-errors');
  await app.getButton('common:actions.back').click();

  await page.getByRole('button', { name: 'Cabin spruces' }).click();
  await app.getButton('sale:title').waitFor();
  await app.capture('stand-one-point');
  await getRow(app, 'stand:advice.showGuidance').click();
  await app.getText('stand:spots.guidanceTitle').waitFor();
  await app.capture('stand-spots-no-outline');
  await app.getButton('common:actions.back').click();

  await app.getButton('stand:editor.editTitle').click();
  await app.capture('stand-editor');
  await app.getButton('stand:editor.delete').click();
  await app.capture('stand-editor-delete');
});

test('nothing measured', async ({ app }) => {
  await app.open({ screen: { name: 'StandList' } });
  await app.capture('stands-empty');

  await app.openScreen('StandEditor', {});
  await captureWithText(app, 'stand-editor-no-points', 'stand:editor.noPointsMessage');

  await app.openScreen('StandEstimate', { standId: 'group:deleted' });
  await app.capture('stand-deleted');

  await app.openScreen('StandEstimate', { standId: COMPARTMENT_STAND_ID });
  await app.getButton('stand:empty.action').waitFor();
  await app.capture('stand-empty');
  await app.setControls({ locationPermission: 'denied' });
  await app.getButton('stand:empty.action').click();
  await app.getButton('stand:spots.spot', { number: 1, total: 8 }).waitFor();
  await app.capture('stand-spots-no-location');
});

test('enough recordings wait for analysis', async ({ app }) => {
  const points = Array.from({ length: 8 }, (_, index) =>
    createSamplePoint({ eastM: 40 * Math.sin(index), northM: 40 * Math.cos(index) }),
  );
  const measurements = points.map((point) => createSampleMeasurement(point, { status: 'queued' }));
  await app.page.route('**/measurements/*', () => undefined);
  await app.open({
    seed: { points, measurements },
    screen: { name: 'SuggestedPoints', params: { standId: COMPARTMENT_STAND_ID } },
  });
  await captureWithText(app, 'stand-spots-pending', 'stand:spots.pendingTitle');
});
