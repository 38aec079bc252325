import {
  buildMeasurement,
  buildOffer,
  buildPoint,
  buildStand,
  buildUser,
  TEST_TIME,
} from '@/testing/builders';
import {
  dropConnection,
  interceptRequests,
  rejectBodyContaining,
  respondWithError,
  startHeadlessApp,
} from '@/testing/headlessApp';

import { countUnsentChanges } from './outgoingChanges';

const PRO_USER = buildUser({ email: 'owner@example.fi', plan: 'pro' });
const NO_RECORDS = { points: [], measurements: [], stands: [], offers: [] };

const startApp = (seed) => startHeadlessApp(undefined, { user: PRO_USER, token: 'token', ...seed });

function createPage({ records = {}, ...overrides }) {
  const page = { since: 'cursor', hasMore: false, missingPanoramaIds: [], ...overrides };
  return new Response(JSON.stringify({ ...page, records: { ...NO_RECORDS, ...records } }));
}

test.each([
  ['a free account', { plan: 'free' }],
  ['Pro without an account', { email: null }],
])('%s does not sync', async (_name, overrides) => {
  const app = await startApp({ user: { ...PRO_USER, ...overrides }, points: [buildPoint()] });
  const { requests } = interceptRequests(app.services, /sync/);

  await app.tasks.sync.run();

  expect(requests).toHaveLength(0);
});

test('a request holds no local file path', async () => {
  const app = await startApp({ measurements: [buildMeasurement({ status: 'failed' })] });
  const { requests } = interceptRequests(app.services, /sync/);

  await app.tasks.sync.run();

  const body = await requests[0].text();
  expect(body).toContain('measurement-1');
  expect(body).not.toContain('video.mp4');
});

test('an edit made during a request is not overwritten by its response', async () => {
  const app = await startApp({ points: [buildPoint()] });
  const { restore } = interceptRequests(app.services, /sync/, async () => {
    restore();
    await app.actions.updatePoint('point-1', { name: 'Edited' });
    return createPage({ records: { points: [buildPoint()] } });
  });

  await app.tasks.sync.run();

  expect(app.history.points[0].name).toBe('Edited');
});

test('a measurement stays unsent until its panorama is backed up', async () => {
  const app = await startApp({ measurements: [buildMeasurement()] });
  interceptRequests(app.services, /sync/, () =>
    createPage({ missingPanoramaIds: ['measurement-1'] }),
  );
  interceptRequests(app.services, /^PUT .*panorama/, dropConnection);

  await app.tasks.sync.run();

  expect(countUnsentChanges(app.profile)).toBe(1);
});

test('a panorama that the server refuses does not block its measurement', async () => {
  const app = await startApp({ measurements: [buildMeasurement()] });
  interceptRequests(app.services, /sync/, () =>
    createPage({ missingPanoramaIds: ['measurement-1'] }),
  );
  interceptRequests(app.services, /^PUT .*panorama/, respondWithError(400, 'invalid_request'));

  await app.tasks.sync.run();

  expect(countUnsentChanges(app.profile)).toBe(0);
});

test('a received tombstone removes the files of its measurement', async () => {
  const app = await startApp({ measurements: [buildMeasurement()] });
  const records = { measurements: [buildMeasurement({ deleted: true, result: undefined })] };
  interceptRequests(app.services, /sync/, () => createPage({ records }));

  await app.tasks.sync.run();

  expect(await app.services.listFiles()).toEqual([]);
});

test('pro_required updates the plan', async () => {
  const app = await startApp({});
  Object.assign(app.services.server.user, PRO_USER, { plan: 'free' });
  interceptRequests(app.services, /sync/, respondWithError(403, 'pro_required'));

  await app.tasks.sync.run();

  expect(app.appData.session.get().user.plan).toBe('free');
});

describe('a record that the server rejects', () => {
  const INVALID_NAME = 'Invalid';
  const listDirtyIds = (collection) =>
    collection.list().flatMap(({ id, isDirty }) => (isDirty ? id : []));

  beforeEach(() => jest.spyOn(console, 'warn').mockImplementation());
  afterEach(() => jest.restoreAllMocks());

  async function startWithRejection(seed = { points: [buildPoint({ name: INVALID_NAME })] }) {
    const app = await startApp(seed);
    const { restore } = interceptRequests(app.services, /sync/, rejectBodyContaining(INVALID_NAME));
    await app.tasks.sync.run();
    return { app, acceptEverything: restore };
  }

  test('blocks no other record', async () => {
    const points = ['A', INVALID_NAME, 'B', 'C', INVALID_NAME].map((name, index) =>
      buildPoint({ id: `point-${index + 1}`, name }),
    );

    const { app } = await startWithRejection({ points, measurements: [buildMeasurement()] });

    expect(listDirtyIds(app.profile.points)).toEqual(['point-2', 'point-5']);
    expect(listDirtyIds(app.profile.measurements)).toEqual([]);
  });

  test('does not block the changes from other phones', async () => {
    const app = await startApp({ points: [buildPoint({ name: INVALID_NAME })] });
    interceptRequests(app.services, /sync/, () =>
      createPage({ records: { offers: [buildOffer()] } }),
    );
    interceptRequests(app.services, /sync/, rejectBodyContaining(INVALID_NAME));

    await app.tasks.sync.run();

    expect(app.profile.offers.list()).toHaveLength(1);
  });

  test('is left out of the next sync', async () => {
    const { app } = await startWithRejection();
    const { requests } = interceptRequests(app.services, /sync/);

    await app.tasks.sync.run();

    expect((await requests[0].json()).records).toEqual(NO_RECORDS);
  });

  test('is sent once the user has edited it', async () => {
    const { app } = await startWithRejection();

    await app.actions.updatePoint('point-1', { name: 'Corrected' });
    await app.tasks.sync.run();

    expect(listDirtyIds(app.profile.points)).toEqual([]);
  });

  test('is sent again after a restart', async () => {
    const { app, acceptEverything } = await startWithRejection();
    acceptEverything();

    const { profile, tasks } = await startHeadlessApp(app.services);
    await tasks.sync.run();

    expect(listDirtyIds(profile.points)).toEqual([]);
  });

  test.each([
    ['points', 'deletePoint', buildPoint({ name: INVALID_NAME })],
    ['stands', 'deleteStand', buildStand({ name: INVALID_NAME })],
    ['offers', 'deleteOffer', buildOffer({ buyerName: INVALID_NAME })],
  ])('among the %s can be deleted on the server too', async (kind, deleteAction, record) => {
    const { app } = await startWithRejection({ [kind]: [record] });

    await app.actions[deleteAction](record.id);
    await app.tasks.sync.run();

    expect(listDirtyIds(app.profile[kind])).toEqual([]);
  });

  test.each([
    ['is replaced by a later', TEST_TIME, 'Remote'],
    ['is kept against an earlier', '2027-01-01T00:00:00.000Z', INVALID_NAME],
  ])('%s version from another phone', async (_name, updatedAt, expectedName) => {
    const { app } = await startWithRejection();
    const points = [buildPoint({ name: 'Remote', updatedAt })];
    interceptRequests(app.services, /sync/, () => createPage({ records: { points } }));

    await app.tasks.sync.run();

    expect(app.history.points[0].name).toBe(expectedName);
  });

  test('is not reported when the server also rejects an empty request', async () => {
    const app = await startApp({ points: [buildPoint()] });
    interceptRequests(app.services, /sync/, respondWithError(400, 'invalid_request'));

    await app.tasks.sync.run();

    expect(app.profile.syncRejections.getState()).toEqual({});
    expect(app.tasks.sync.store.getState().error).toMatchObject({ status: 400 });
  });
});
