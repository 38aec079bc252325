import { StorageFullError } from '@/services/files/types';
import {
  buildMeasurement,
  buildOffer,
  buildPoint,
  buildPriceSet,
  buildRecording,
  buildResult,
  buildUser,
} from '@/testing/builders';
import { interceptRequests, respondWithError, startHeadlessApp } from '@/testing/headlessApp';

import { loadSession } from './session';

const KEY_PREFIX = 'profiles/anonymous/';
const SEED = {
  points: [buildPoint()],
  measurements: [buildMeasurement({ id: 'first' }), buildMeasurement({ id: 'second' })],
};

beforeEach(() => jest.spyOn(console, 'warn').mockImplementation());
afterEach(() => jest.restoreAllMocks());

async function restartWithValue(key, text) {
  const { services } = await startHeadlessApp(undefined, SEED);
  await services.keyValueStorage.setItems([[key, text]]);
  return startHeadlessApp(services);
}

test.each([
  ['truncated', '{"version":1,"data":{"id":"fi'],
  ['of the wrong shape', '{"version":1,"data":{"id":"first"}}'],
  ['from a later version', '{"version":2,"data":{}}'],
])('a record that is %s costs no other record', async (_name, text) => {
  const app = await restartWithValue(`${KEY_PREFIX}measurements/first`, text);

  expect(app.history.measurements.map(({ id }) => id)).toEqual(['second']);
});

test('the measurements of a corrupt point get a point at their position', async () => {
  const app = await restartWithValue(`${KEY_PREFIX}points/point-1`, '');

  expect(app.history.points).toMatchObject([{ id: 'point-1', name: '61.86412, 25.19034' }]);
});

test('a corrupt session costs no measurement', async () => {
  const app = await restartWithValue('session', '{');

  expect(app.history.measurements).toHaveLength(2);
});

test('a corrupt motion track fails its recording and blocks no other', async () => {
  const app = await startHeadlessApp();
  const corruptId = await app.actions.saveRecording(buildRecording());
  app.services.clock.advance(1000);
  await app.actions.saveRecording(buildRecording());
  await app.services.files.write(`measurements/${corruptId}/motion.json`, '{');

  await app.tasks.uploads.run();

  expect(app.history.measurements.map(({ status }) => status)).toEqual(['analysing', 'failed']);
});

test('a failed write rejects and changes nothing', async () => {
  const app = await startHeadlessApp(undefined, SEED);
  app.services.controls.setState({ isDiskFull: true });

  await expect(app.actions.updatePoint('point-1', { name: 'New' })).rejects.toThrow(
    StorageFullError,
  );

  expect(app.history.points[0].name).toBe('Ridge pines');
});

test('a recording whose video cannot be moved leaves nothing behind', async () => {
  const { actions, services } = await startHeadlessApp();
  jest.spyOn(services.files, 'importFile').mockRejectedValue(new StorageFullError());

  await expect(actions.saveRecording(buildRecording())).rejects.toThrow(StorageFullError);

  expect(await services.keyValueStorage.listKeys(KEY_PREFIX)).toEqual([]);
  expect(await services.listFiles()).toEqual([]);
});

test('a correction that is interrupted between its file and its record is not applied', async () => {
  const { actions, services } = await startHeadlessApp(undefined, SEED);
  jest.spyOn(services.keyValueStorage, 'setItems').mockRejectedValueOnce(new Error('Killed.'));
  await expect(actions.saveCorrection('first', { trees: [] })).rejects.toThrow('Killed.');

  const app = await startHeadlessApp(services);

  expect(await app.actions.readAnalysis('first')).toEqual({ result: buildResult() });
});

test('two concurrent edits of one point are both kept', async () => {
  const app = await startHeadlessApp(undefined, SEED);

  await Promise.all([
    app.actions.updatePoint('point-1', { name: 'Brook side' }),
    app.actions.updatePoint('point-1', { markerNote: 'Orange stake' }),
  ]);

  expect(app.history.points).toMatchObject([{ name: 'Brook side', markerNote: 'Orange stake' }]);
});

test('deleting a point deletes its measurements and their files', async () => {
  const app = await startHeadlessApp(undefined, SEED);

  await app.actions.deletePoint('point-1');

  expect(app.history).toMatchObject({ points: [], measurements: [] });
  expect(await app.services.listFiles()).toEqual([]);
});

test('deleting a measurement deletes only its own offers', async () => {
  const offers = ['first', 'second'].map((id) => buildOffer({ id, standId: `measurement:${id}` }));
  const app = await startHeadlessApp(undefined, { ...SEED, offers });

  await app.actions.deleteMeasurement('first');

  expect(app.profile.offers.list().map(({ deleted }) => deleted)).toEqual([true, false]);
});

test('cached prices stay when the server has none', async () => {
  const app = await startHeadlessApp(undefined, { prices: [buildPriceSet()] });
  interceptRequests(app.services, /prices/, respondWithError(503, 'prices_unavailable'));

  await app.tasks.prices.run();

  expect(app.appData.prices.store.getState().records.get('FI').priceSet).toEqual(buildPriceSet());
});

test('a session stored by release 1.0.0 keeps its user', async () => {
  const { services } = await startHeadlessApp();
  const data = { user: buildUser({ freeUsed: 7 }), tokenError: null };
  await services.keyValueStorage.setItems([['session', JSON.stringify({ version: 1, data })]]);

  expect((await loadSession(services)).get()).toEqual({ ...data, inheritedFreeUsed: 0 });
});
