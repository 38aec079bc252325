import {
  createSampleMeasurement,
  createSamplePoint,
  createSampleResult,
} from '@/dev/scenarios/sampleRecords';

import { captureWithText } from './support/capture';
import { test, type AppDriver } from './support/fixtures';
import { openRecord, turnTo } from './support/recording';
import { createEmail } from './support/server';

async function openResultOffline(app: AppDriver, overrides, account = {}) {
  const point = createSamplePoint();
  const measurement = createSampleMeasurement(point, overrides);
  const params = { measurementId: measurement.id };
  await app.open({
    seed: { points: [point], measurements: [measurement] },
    account,
    controls: { isOnline: false },
    screen: { name: 'Result', params },
  });
  return params;
}

const UNREADABLE_TREES = { result: { ...createSampleResult('pine'), trees: [{ tallyWeight: 1 }] } };

test('unreadable tree list with a backup', async ({ app }) => {
  const account = { email: createEmail(), isPro: true };
  await app.openScreen('CountedTrees', await openResultOffline(app, UNREADABLE_TREES, account));
  await captureWithText(app, 'counted-trees-restore', 'trees:unreadable.backupMessage');
});

test('unreadable tree list and deleted measurement', async ({ app }) => {
  await app.openScreen('CountedTrees', await openResultOffline(app, UNREADABLE_TREES));
  await captureWithText(app, 'counted-trees-unreadable', 'trees:unreadable.title');

  await app.openScreen('Result', { measurementId: 'deleted' });
  await captureWithText(app, 'result-deleted', 'result:missing');
});

test('rejected edit', async ({ app }) => {
  const [tree, ...otherTrees] = createSampleResult('pine').trees;
  const correction = {
    trees: [{ ...tree, dbhCm: 5 }, ...otherTrees],
    confirmedSpecies: ['pine'],
    measuredTree: { treeId: tree.id, heightM: 45 },
  };
  await openResultOffline(app, { correction });
  await app.setControls({ isOnline: true });
  await captureWithText(app, 'result-rejected-edit', 'errors:invalid_correction.title');
});

test('full storage and missing panorama', async ({ app, page }) => {
  const params = await openResultOffline(app, { status: 'analysing' });
  const id = params.measurementId;
  const json = { id, status: 'done', counted: true, result: createSampleResult('pine') };
  await page.route(`**/measurements/${id}`, (route) => route.fulfill({ json }));
  await app.setControls({ isDiskFull: true, isOnline: true });
  await captureWithText(app, 'result-storage-full', 'result:pending.storageFull');

  await app.setControls({ isDiskFull: false });
  await captureWithText(app, 'result-no-panorama', 'trees:panorama.unavailable');
  await app.openScreen('CountedTrees', params);
  await captureWithText(app, 'counted-trees-no-panorama', 'trees:views.grid');
});

test('automatic retry', async ({ app, page }) => {
  await page.route('**/videos', (route) =>
    route.fulfill({ status: 503, json: { errorCode: 'unavailable' } }),
  );
  await openResultOffline(app, { status: 'queued' });
  await app.setControls({ isOnline: true });
  await captureWithText(app, 'result-automatic-retry', 'errors:unavailable.title');
});

test('expired sign-in', async ({ app }) => {
  await app.open({
    scenario: 'queue',
    account: { email: createEmail() },
    seed: { token: 'expired' },
  });
  await captureWithText(app, 'measure-sign-in-required', 'history:queue.signInRequired');
  await app.openTab('History');
  await captureWithText(app, 'history-sign-in-required', 'history:today');
});

test('location switched off', async ({ app }) => {
  await app.open({ controls: { isLocationEnabled: false } });
  await captureWithText(app, 'measure-location-off', 'measure:location.unavailable.title');
});

test('camera failure', async ({ app }) => {
  await app.open({ controls: { isCameraAvailable: false } });
  await app.getButton('measure:start').click();
  await captureWithText(app, 'record-camera-failed', 'record:cameraFailed.title');
});

test('time limit', async ({ app }) => {
  await openRecord(app);
  await app.getButton('record:handsFree.start').click();
  await turnTo(app, 200);
  await app.setControls({ clockOffsetS: 60 });
  await app.page.getByRole('timer').getByText('/').waitFor();
  await app.capture('record-near-time-limit');
  await app.setControls({ clockOffsetS: 90 });
  await captureWithText(app, 'review-time-limit', 'record:problems.timeLimit.title');
});

test('record that the server rejects', async ({ app }) => {
  await app.open({
    seed: { points: [createSamplePoint({ lat: 91 })] },
    account: { email: createEmail(), isPro: true },
    tab: 'Account',
  });
  await captureWithText(app, 'account-rejected-record', 'account:sync.rejectionCauses.point');
});

test('corrupt record', async ({ app }) => {
  await app.open({ scenario: 'history', seed: { offers: [{ id: 'corrupt' }] }, tab: 'History' });
  await captureWithText(app, 'history-corrupt-record', 'history:unreadable.message');
});

test('fast turn, turn during a pause, and a camera that is slow to stop', async ({ app }) => {
  await openRecord(app);
  await app.getButton('record:handsFree.start').click();
  await turnTo(app, 90);
  await app.setControls({ headingOffsetDeg: 70, turnLimitDeg: 93 });
  await captureWithText(app, 'record-too-fast', 'record:cues.slowDown.title');
  await app.getButton('record:handsFree.pause').click();
  await app.setControls({ headingOffsetDeg: 120, turnLimitDeg: 150 });
  await app.getButton('record:handsFree.resume').click();
  await captureWithText(app, 'record-gap', 'record:cues.fillGap.title');
  await app.setControls({ stalledService: 'camera', clockOffsetS: 90 });
  await captureWithText(app, 'record-finishing', 'record:cues.finishing.title');
});

test('no counted trees, and a report that cannot be shared', async ({ app, page }) => {
  const trees = createSampleResult('pine').trees.map((tree) => ({ ...tree, tallyWeight: 0 }));
  await app.openScreen('CountedTrees', await openResultOffline(app, { correction: { trees } }));
  await app.getText('trees:views.grid').click();
  await captureWithText(app, 'counted-trees-empty', 'trees:grid.empty');
  await app.getButton('common:actions.back').click();

  // The browser's stand-in for sharing throws without this function.
  await page.evaluate(() => delete URL.createObjectURL);
  await app.getButton('common:actions.share').click();
  await app.getText('report:share.pdf').click();
  await captureWithText(app, 'result-share-failed', 'report:share.failed');
});
