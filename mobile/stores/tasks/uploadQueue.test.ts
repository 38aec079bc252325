import { buildRecording, buildUser } from '@/testing/builders';
import {
  dropConnection,
  interceptRequests,
  respondWithError,
  startHeadlessApp,
} from '@/testing/headlessApp';

const MINUTE_MS = 60_000;

// A killed app leaves the timeout of its last request pending.
jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });

async function startWithRecording(seed?) {
  const app = await startHeadlessApp(undefined, seed);
  const id = await app.actions.saveRecording(buildRecording());
  return { app, id, getMeasurement: () => app.profile.measurements.get(id) };
}

async function runQueue({ tasks }) {
  for (const task of [tasks.uploads, tasks.analyses, tasks.acknowledgements]) await task.run();
}

test('a recording goes through uploading and analysing to done', async () => {
  const { app, getMeasurement } = await startWithRecording();
  const statuses = new Set([getMeasurement().status]);
  app.profile.measurements.store.subscribe(() => statuses.add(getMeasurement().status));

  await runQueue(app);

  expect([...statuses]).toEqual(['queued', 'uploading', 'analysing', 'done']);
});

test('recordings upload one at a time, oldest first', async () => {
  const { app, id } = await startWithRecording();
  app.services.clock.advance(MINUTE_MS);
  const laterId = await app.actions.saveRecording(buildRecording());
  const { requests } = interceptRequests(app.services, /^PATCH \/videos/);

  await app.tasks.uploads.run();

  const uploadIds = requests.map(({ url }) => url.split('/').at(-1));
  expect(uploadIds).toEqual([id, id, id, laterId, laterId, laterId]);
});

test('a server error is retried after 1, 5, 30, 30 and 30 minutes, and then stays failed', async () => {
  const { app, getMeasurement } = await startWithRecording();
  const { requests } = interceptRequests(
    app.services,
    /^POST \/videos/,
    respondWithError(507, 'storage_full'),
  );
  const attemptMinutes = [];

  for (let minute = 0; minute < 200; minute += 1) {
    await app.tasks.uploads.run();
    if (requests.length > attemptMinutes.length) attemptMinutes.push(minute);
    app.services.clock.advance(MINUTE_MS);
  }

  expect(attemptMinutes).toEqual([0, 1, 6, 36, 66, 96]);
  expect(getMeasurement()).toMatchObject({ status: 'failed', nextAttemptAt: undefined });
});

test.each([408, 409, 423, 429])('status %i is retried automatically', async (status) => {
  const { app, getMeasurement } = await startWithRecording();
  interceptRequests(app.services, /^PATCH/, respondWithError(status, 'conflict'));

  await app.tasks.uploads.run();

  expect(getMeasurement()).toMatchObject({ retryCount: 1, nextAttemptAt: expect.any(String) });
});

test('another 4xx fails the recording with its error code', async () => {
  const { app, getMeasurement } = await startWithRecording();
  interceptRequests(app.services, /^POST \/videos/, respondWithError(413, 'video_too_large'));

  await app.tasks.uploads.run();

  expect(getMeasurement()).toMatchObject({
    status: 'failed',
    errorCode: 'video_too_large',
    nextAttemptAt: undefined,
  });
});

test('a lost connection leaves the recording queued and uses no attempt', async () => {
  const { app, getMeasurement } = await startWithRecording();
  interceptRequests(app.services, /^PATCH/, dropConnection);

  await app.tasks.uploads.run();

  expect(getMeasurement()).toMatchObject({ status: 'queued', retryCount: 0 });
});

test('a 401 asks for sign-in and uses no attempt', async () => {
  const seed = { user: buildUser({ email: 'owner@example.fi' }), token: 'expired' };
  const { app, getMeasurement } = await startWithRecording(seed);
  interceptRequests(app.services, /^PATCH/, respondWithError(401, 'unauthorized'));

  await app.tasks.uploads.run();

  expect(getMeasurement()).toMatchObject({ status: 'queued', retryCount: 0 });
  expect(app.appData.session.get().tokenError).toBe('unauthorized');
});

test('a refused request for a device token uses no attempt', async () => {
  const { app, getMeasurement } = await startWithRecording();
  interceptRequests(app.services, /auth\/device/, respondWithError(429, 'rate_limited'));

  await app.tasks.uploads.run();

  expect(getMeasurement()).toMatchObject({ status: 'queued', retryCount: 0 });
});

test('an unusable video is analysed again only after Retry', async () => {
  const { app, id, getMeasurement } = await startWithRecording();
  const createResponse = (status) => () =>
    new Response(JSON.stringify({ id, status, errorCode: 'too_dark' }));
  interceptRequests(app.services, /^(GET|PUT) \/measurements/, createResponse('failed'));
  const { requests } = interceptRequests(app.services, /retry$/, createResponse('analysing'));

  await runQueue(app);
  app.services.clock.advance(60 * MINUTE_MS);
  await runQueue(app);
  expect(getMeasurement()).toMatchObject({ status: 'failed', errorCode: 'too_dark' });
  expect(requests).toHaveLength(0);

  await app.actions.retryMeasurement(id);
  await app.tasks.uploads.run();
  expect(requests).toHaveLength(1);
});

test('a recording whose video file is gone fails with video_missing', async () => {
  const { app, getMeasurement } = await startWithRecording();
  await app.services.files.remove(getMeasurement().videoPath);

  await app.tasks.uploads.run();

  expect(getMeasurement()).toMatchObject({ status: 'failed', errorCode: 'video_missing' });
});

test('deleting a recording stops its upload', async () => {
  const { app, id } = await startWithRecording();
  const { requests } = interceptRequests(app.services, /^PATCH/, async (_request, forward) => {
    await app.actions.deleteMeasurement(id);
    return forward();
  });

  await app.tasks.uploads.run();

  expect(requests).toHaveLength(1);
});

// The queue sends 12 requests for one recording: from the device token to the acknowledgement.
test.each(Array.from({ length: 12 }, (_, index) => index + 1))(
  'an app killed at request %i finishes after a restart, and sends no chunk twice',
  async (requestNumber) => {
    const { app, id } = await startWithRecording();
    const chunks = interceptRequests(app.services, /^PATCH/).requests;
    await new Promise<void>((reportKilled) => {
      const { requests } = interceptRequests(app.services, /./, async (_request, forward) => {
        const isKilled = requests.length === requestNumber;
        const response = await forward();
        return isKilled ? new Promise(() => reportKilled()) : response;
      });
      void runQueue(app);
    });

    const restartedApp = await startHeadlessApp(app.services);
    await runQueue(restartedApp);

    expect(restartedApp.profile.measurements.get(id).status).toBe('done');
    expect(chunks).toHaveLength(3);
    expect((await app.services.listFiles()).map((path) => path.split('/').at(-1)).sort()).toEqual([
      'analysis-1.json',
      'panorama.jpg',
      'thumbnail.jpg',
    ]);
  },
);

test('the screen stays on only while the video is being sent', async () => {
  const { app } = await startWithRecording();
  const events = [];
  app.services.keepAwake.acquireLock = () => {
    events.push('acquire');
    return () => events.push('release');
  };
  interceptRequests(app.services, /^PATCH \/videos/, (...request) => {
    events.push('send');
    return dropConnection(...request);
  });

  await app.tasks.uploads.run();

  expect(events).toEqual(['acquire', 'send', 'release']);
});
