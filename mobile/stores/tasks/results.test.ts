import { buildRecording } from '@/testing/builders';
import {
  dropConnection,
  interceptRequests,
  respondWithError,
  startHeadlessApp,
} from '@/testing/headlessApp';

async function startWithUploadedRecording() {
  const app = await startHeadlessApp();
  const id = await app.actions.saveRecording(buildRecording());
  await app.tasks.uploads.run();
  return { app, id };
}

test('the used count rises before the measurement is done', async () => {
  const { app } = await startWithUploadedRecording();
  const usedCounts = [];
  app.profile.measurements.store.subscribe(() =>
    usedCounts.push(app.appData.session.get().user.freeUsed),
  );

  await app.tasks.analyses.run();

  expect(usedCounts).toEqual([1]);
});

test('a result is not acknowledged, and its video stays, until the panorama is stored', async () => {
  const { app, id } = await startWithUploadedRecording();
  interceptRequests(app.services, /panorama/, dropConnection);
  const { requests } = interceptRequests(app.services, /acknowledgement/);

  await app.tasks.analyses.run();
  await app.tasks.acknowledgements.run();

  expect(requests).toHaveLength(0);
  expect(await app.services.listFiles()).toContain(`measurements/${id}/video.mp4`);
});

test('a result that does not fit on the disk is reported, and stored once there is space', async () => {
  const { app, id } = await startWithUploadedRecording();

  app.services.controls.setState({ isDiskFull: true });
  await app.tasks.analyses.run();
  expect(app.profile.progress.getState()[id]).toEqual({ isStorageFull: true });

  app.services.controls.setState({ isDiskFull: false });
  await app.tasks.analyses.run();
  expect(app.profile.measurements.get(id).status).toBe('done');
});

test('an analysis that the server has lost is queued again', async () => {
  const { app, id } = await startWithUploadedRecording();
  interceptRequests(app.services, /^GET \/measurements/, respondWithError(404, 'not_found'));

  await app.tasks.analyses.run();

  expect(app.profile.measurements.get(id).status).toBe('queued');
});

test('a deletion is kept over a restart and sent once', async () => {
  const { app, id } = await startWithUploadedRecording();
  const { requests } = interceptRequests(app.services, /^DELETE \/measurements/);
  await app.actions.deleteMeasurement(id);

  const { tasks } = await startHeadlessApp(app.services);
  await tasks.measurementDeletions.run();
  await tasks.measurementDeletions.run();

  expect(requests).toHaveLength(1);
});
