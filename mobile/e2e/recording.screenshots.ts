import { createSampleMeasurement, createSamplePoint } from '@/dev/scenarios/sampleRecords';

import { captureScrolled, captureWithText } from './support/capture';
import { expect, test, type AppDriver } from './support/fixtures';
import { completeTurn, createStrapTouches, openRecord, turnTo } from './support/recording';

async function captureWithVideo(app: AppDriver, name: string) {
  await app.page.waitForFunction(() => {
    const video = document.querySelector('video');
    return video && video.readyState >= video.HAVE_CURRENT_DATA && !video.seeking;
  });
  await app.capture(name);
}

test('Measure', async ({ app }) => {
  await app.open({ scenario: 'history', account: { freeUsed: 6 } });
  await app.getText('measure:picker.newPoint').waitFor();
  await captureScrolled(app, 'measure');
  await app.setControls({ gpsAccuracyM: 48 });
  await captureWithText(app, 'measure-weak-gps', 'measure:weakGps.title');
});

for (const [name, options] of Object.entries({
  'measure-pro': { account: { isPro: true } },
  'measure-free-limit': { account: { freeUsed: 20 } },
  'measure-offline': { scenario: 'queue', controls: { isOnline: false } },
  'measure-searching': { controls: { gpsAccuracyM: null } },
  'measure-location-prompt': { controls: { locationPermission: 'undetermined' } },
  'measure-location-denied': { controls: { locationPermission: 'denied' } },
})) {
  test(name, async ({ app }) => {
    await app.open(options);
    await app.capture(name);
  });
}

for (const [name, titleKey, options] of [
  ['record-first-time', 'record:setup.title', { seed: { settings: { phoneHeightCm: null } } }],
  ['record-camera-denied', 'record:permission.title', { controls: { cameraPermission: 'denied' } }],
  ['record-unsupported', 'record:unsupported.title', { controls: { hasCompass: false } }],
]) {
  test(name, async ({ app }) => {
    await app.open(options);
    await app.getButton('measure:start').click();
    await app.getText(titleKey).waitFor();
    await app.capture(name);
  });
}

test('Record and Review', async ({ app }) => {
  await openRecord(app);
  await captureWithVideo(app, 'record-ready');
  await app.getButton('record:help.title').click();
  await app.capture('record-help');
  await app.getButton('common:actions.ok').click();

  const touches = await createStrapTouches(app);
  await touches.hold('left', 'right');
  await turnTo(app, 232);
  await captureWithVideo(app, 'record-turning');
  await app.setControls({ tiltOffsetDeg: -18 });
  await app.getText('record:cues.aimHigher.title').waitFor();
  await app.capture('record-tilted');
  await app.setControls({ tiltOffsetDeg: 18 });
  await captureWithText(app, 'record-tilted-up', 'record:cues.aimLower.title');
  await app.setControls({ tiltOffsetDeg: 0, rollOffsetDeg: 18 });
  await captureWithText(app, 'record-rolled', 'record:cues.straighten.title');
  await app.setControls({ rollOffsetDeg: 0 });
  await touches.release();
  await app.getText('record:cues.completeTurn.title').waitFor();
  await app.capture('record-paused');
  await app.getButton('common:actions.close').click();
  await app.capture('record-discard');
  await app.getButton('record:discard.cancel').click();

  await app.getButton('record:handsFree.resume').click();
  await turnTo(app, 348);
  await captureWithVideo(app, 'record-hands-free');
  await app.getButton('record:handsFree.pause').click();
  await app.capture('record-almost-complete');
  await app.getButton('common:actions.save').click();
  await app.getText('record:review.title').waitFor();
  await captureWithVideo(app, 'review');
});

test('Review with problems', async ({ app }) => {
  await openRecord(app, { tiltOffsetDeg: -20 });
  await completeTurn(app);
  await captureWithVideo(app, 'review-bad-tilt');

  await app.setControls({ tiltOffsetDeg: 0, turnLimitDeg: 0 });
  await app.getButton('record:retake').click();
  await app.getButton('record:handsFree.start').click();
  await turnTo(app, 120);
  await app.setControls({ isCameraInterrupted: true });
  await app.getText('record:problems.interrupted.title').waitFor();
  await captureWithVideo(app, 'review-interrupted');

  await app.setControls({ isCameraInterrupted: false, isDiskFull: true });
  await app.getButton('record:retake').click();
  await app.getText('errors:device_storage_full.title').waitFor();
  await app.capture('record-storage-full');

  await app.setControls({ isDiskFull: false, gpsAccuracyM: 48 });
  await app.getButton('common:actions.retry').click();
  await completeTurn(app);
  await captureWithVideo(app, 'review-weak-gps');
  await app.page.locator('video').dispatchEvent('error', { bubbles: false });
  await captureWithText(app, 'review-playback-failed', 'record:review.playbackFailed');
  await app.setControls({ isDiskFull: true });
  await app.getButton('common:actions.save').click();
  await expect(app.page.getByRole('status')).toBeVisible();
  await app.capture('review-save-failed');
});

test('Video', async ({ app }) => {
  const point = createSamplePoint();
  const queued = createSampleMeasurement(point, { status: 'queued' });
  const done = createSampleMeasurement(point);
  await app.open({
    seed: { points: [point], measurements: [queued, done] },
    controls: { isOnline: false },
  });
  await app.openScreen('Video', { measurementId: queued.id });
  await captureWithVideo(app, 'video');
  await app.openScreen('Video', { measurementId: done.id });
  await app.getText('record:video.missingTitle').waitFor();
  await app.capture('video-not-stored');
  await app.page.route('**/*.mp4', (route) => route.abort());
  await app.openScreen('Video', { measurementId: queued.id });
  await captureWithText(app, 'video-failed', 'record:video.failedTitle');
});

test('Video of the backup without a connection', async ({ app }) => {
  const point = createSamplePoint();
  const measurement = createSampleMeasurement(point, { videoRemoteId: 'backup' });
  await app.page.route('**/measurements/*/video', (route) => route.abort());
  await app.open({
    account: { isPro: true },
    seed: { points: [point], measurements: [measurement] },
  });
  await app.setControls({ isOnline: false });
  await app.openScreen('Video', { measurementId: measurement.id });
  await captureWithText(app, 'video-offline', 'errors:offline.title');
});
