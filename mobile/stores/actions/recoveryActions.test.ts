import { buildMeasurement, buildPoint, buildResult, buildUser } from '@/testing/builders';
import { interceptRequests, startHeadlessApp } from '@/testing/headlessApp';

import { countUnreadableRecords } from '../recordCollections';

const BACKUP = {
  points: [buildPoint()],
  measurements: [buildMeasurement()],
  stands: [],
  offers: [],
};
const SEED = {
  ...BACKUP,
  user: buildUser({ email: 'owner@example.fi', plan: 'pro' }),
  token: 'token',
};

beforeEach(() => jest.spyOn(console, 'warn').mockImplementation());
afterEach(() => jest.restoreAllMocks());

/** Starts a synced app whose server returns `BACKUP` to a request without a cursor. */
async function startSyncedApp() {
  const app = await startHeadlessApp(undefined, SEED);
  await app.tasks.sync.run();
  const page = { since: 'cursor', hasMore: false, missingPanoramaIds: [], records: BACKUP };
  interceptRequests(app.services, /sync/, async (request, forward) =>
    (await request.clone().json()).since ? forward() : Response.json(page),
  );
  return app;
}

async function restartWithCorruptMeasurement() {
  const { services } = await startSyncedApp();
  await services.keyValueStorage.setItems([['profiles/user-1/measurements/measurement-1', '{']]);
  return startHeadlessApp(services);
}

test('a discarded measurement leaves no record or file', async () => {
  const { actions, services } = await restartWithCorruptMeasurement();

  await actions.discardUnreadableRecords();

  expect(countUnreadableRecords((await startHeadlessApp(services)).profile)).toBe(0);
  expect(await services.listFiles()).toEqual([]);
});

test('sync restores a discarded measurement', async () => {
  const app = await restartWithCorruptMeasurement();

  await app.actions.discardUnreadableRecords();
  await app.tasks.sync.run();

  expect(app.history.measurements).toMatchObject([{ summary: { volumeM3Ha: 200 } }]);
});

test('sync restores a corrupt tree list', async () => {
  const app = await startSyncedApp();
  await app.services.files.write('measurements/measurement-1/analysis-1.json', '{');

  await app.actions.resetSyncCursor();
  await app.tasks.sync.run();

  expect(await app.actions.readAnalysis('measurement-1')).toEqual({ result: buildResult() });
});

test('a response to an earlier request does not undo the cursor reset', async () => {
  const app = await startSyncedApp();
  interceptRequests(app.services, /sync/, async (_request, forward) => {
    await app.actions.resetSyncCursor();
    return forward();
  });

  await app.tasks.sync.run();

  expect(app.profile.syncCursor.get().since).toBeUndefined();
});
