import { buildPoint, buildRecording, buildUser } from '@/testing/builders';
import { dropConnection, interceptRequests, startHeadlessApp } from '@/testing/headlessApp';

import { startScheduler } from './scheduler';

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] }));
afterEach(() => jest.useRealTimers());

/** Starts a scheduler for a Pro account, and returns once its first sync has ended. */
async function startSyncedApp() {
  const user = buildUser({ email: 'owner@example.fi', plan: 'pro' });
  const app = await startHeadlessApp(undefined, { user, token: 'token', points: [buildPoint()] });
  const sockets = [];
  Object.assign(app.services.server.user, user);
  app.services.openSocket = (_url, handlers) => {
    sockets.push(handlers);
    return { send() {}, close() {} };
  };

  async function advanceTime(durationS = 1) {
    for (let second = 0; second < durationS; second += 1) {
      app.services.clock.advance(1000);
      await jest.advanceTimersByTimeAsync(1000);
      while (Object.values(app.tasks).some((task) => task.store.getState().isRunning)) {
        await new Promise(setImmediate);
      }
    }
  }

  startScheduler(app.appData, app.tasks);
  await advanceTime();
  return {
    app,
    sockets,
    advanceTime,
    syncRequests: interceptRequests(app.services, /sync/).requests,
  };
}

const toggleOffAndOn = (observable) => [false, true].forEach(observable.set);

test.each([
  ['a change', ({ app }) => app.actions.updatePoint('point-1', { name: 'Edited' })],
  ['returning to the foreground', ({ app }) => toggleOffAndOn(app.services.foreground)],
  ['reconnecting', ({ app }) => toggleOffAndOn(app.services.network)],
  ['a server event', ({ sockets }) => sockets[0].onMessage('{"type":"sync"}')],
])('%s starts a sync', async (_name, trigger) => {
  const context = await startSyncedApp();

  await trigger(context);
  await context.advanceTime();

  expect(context.syncRequests).toHaveLength(1);
});

test('an idle app syncs once within a minute', async () => {
  const { advanceTime, syncRequests } = await startSyncedApp();

  await advanceTime(60);

  expect(syncRequests).toHaveLength(1);
});

test('a failed task is retried every 15 seconds', async () => {
  const { app, advanceTime } = await startSyncedApp();
  const { requests } = interceptRequests(app.services, /sync/, dropConnection);

  await app.tasks.sync.run();
  await advanceTime(40);

  expect(requests).toHaveLength(3);
});

test('an upload that breaks in the background continues in the foreground', async () => {
  const { app, advanceTime } = await startSyncedApp();
  const { restore } = interceptRequests(app.services, /^PATCH \/videos/, (request, forward) => {
    app.services.foreground.set(false);
    return dropConnection(request, forward);
  });
  await app.actions.saveRecording(buildRecording());
  await advanceTime(60);
  expect(app.history.measurements).toMatchObject([{ status: 'queued', retryCount: 0 }]);
  restore();

  app.services.foreground.set(true);
  await advanceTime(5);

  expect(app.history.measurements).toMatchObject([{ status: 'done' }]);
});

test('a closed socket is opened again', async () => {
  const { sockets, advanceTime } = await startSyncedApp();

  sockets[0].onClose(1006);
  await advanceTime(2);

  expect(sockets).toHaveLength(2);
});
