import { buildMeasurement, buildPoint, buildUser } from '@/testing/builders';
import {
  dropConnection,
  interceptRequests,
  respondWithError,
  startHeadlessApp,
} from '@/testing/headlessApp';

import { countUnsentChanges } from './syncChanges';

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
