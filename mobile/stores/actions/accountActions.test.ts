import { FAKE_SIGN_IN_CODE } from '@/dev/fake-api/accountRoutes';
import {
  buildMeasurement,
  buildPoint,
  buildRecording,
  buildResult,
  buildUser,
} from '@/testing/builders';
import { interceptRequests, respondWithError, startHeadlessApp } from '@/testing/headlessApp';
import { createTestServices } from '@/testing/services';

import { deleteAllData, requestSignInCode, signIn, signOut } from './accountActions';

const EMAIL = 'owner@example.fi';
const SEED = { points: [buildPoint()], measurements: [buildMeasurement()], token: 'device-token' };

async function startSignedInApp() {
  const app = await startHeadlessApp(createTestServices(), SEED);
  await signIn(app.appData, EMAIL, FAKE_SIGN_IN_CODE);
  return app;
}

async function switchAccount(app, email) {
  await signOut(app.appData);
  await signIn(app.appData, email, FAKE_SIGN_IN_CODE);
}

test('signing in moves the measurements to the account', async () => {
  const app = await startSignedInApp();
  expect(await app.actions.readAnalysis('measurement-1')).toEqual({ result: buildResult() });

  await signOut(app.appData);
  expect(app.history.measurements).toEqual([]);
});

test('a wrong code leaves the app usable without an account', async () => {
  const app = await startHeadlessApp(createTestServices(), SEED);

  await expect(signIn(app.appData, EMAIL, '000000')).rejects.toMatchObject({
    errorCode: 'invalid_code',
  });
  await app.actions.saveRecording(buildRecording());

  expect(app.history.measurements).toHaveLength(2);
});

test('another account neither sees nor uploads the first one’s recordings', async () => {
  const app = await startSignedInApp();
  await app.actions.saveRecording(buildRecording());
  const { requests } = interceptRequests(app.services, /measurements/);

  await switchAccount(app, 'neighbour@example.fi');
  await app.tasks.uploads.run();

  expect(app.history.measurements).toEqual([]);
  expect(requests).toEqual([]);
});

test('an account’s data survives another account’s deletion', async () => {
  const app = await startSignedInApp();
  await switchAccount(app, 'neighbour@example.fi');

  await deleteAllData(app.appData);
  await signIn(app.appData, EMAIL, FAKE_SIGN_IN_CODE);

  expect(await app.actions.readAnalysis('measurement-1')).toEqual({ result: buildResult() });
});

test('deletion removes the local records and files at once', async () => {
  const { appData, services } = await startSignedInApp();
  services.network.set(false);

  await deleteAllData(appData);

  expect(await services.keyValueStorage.listKeys('profiles/')).toEqual([]);
  expect(await services.listFiles()).toEqual([]);
});

test('deletion removes the cached copies of images and reports', async () => {
  const { appData, services } = await startSignedInApp();

  await deleteAllData(appData);

  expect(services.deleteTemporaryFiles).toHaveBeenCalled();
});

describe('the used count', () => {
  const seed = { user: buildUser({ email: EMAIL, freeUsed: 17 }), token: 'token' };

  test.each([signOut, deleteAllData])(
    'passes to the next anonymous user after %p',
    async (endSession) => {
      const { appData, services } = await startHeadlessApp(createTestServices(), seed);
      await endSession(appData);

      const app = await startHeadlessApp(services);
      await app.tasks.user.run();

      expect(app.appData.session.get().user).toMatchObject({ email: null, freeUsed: 17 });
    },
  );

  test('passes to the successor of an account that was deleted elsewhere', async () => {
    const { appData } = await startHeadlessApp(createTestServices(), seed);
    await appData.session.update({ tokenError: 'account_deleted' });

    await signIn(appData, EMAIL, FAKE_SIGN_IN_CODE);

    expect(appData.session.get().user.freeUsed).toBe(17);
  });
});

test('a deletion is kept over a restart and sent once, with the account’s token', async () => {
  const { appData, services } = await startSignedInApp();
  const { requests } = interceptRequests(services, /^DELETE \/me$/);
  await deleteAllData(appData);

  const { tasks } = await startHeadlessApp(services);
  await tasks.accountDeletions.run();
  await tasks.accountDeletions.run();

  expect(requests.map(({ headers }) => headers.get('Authorization'))).toEqual([
    'Bearer fake-token',
  ]);
});

test('an unsent deletion goes before the next sign-in', async () => {
  const { appData, services } = await startSignedInApp();
  await deleteAllData(appData);
  const { requests } = interceptRequests(services, /./);

  await requestSignInCode(appData, EMAIL);

  expect(requests.map(({ method }) => method)).toEqual(['DELETE', 'POST']);
});

test('prices are still fetched after a 401', async () => {
  const app = await startSignedInApp();
  interceptRequests(app.services, /^GET \/me$/, respondWithError(401, 'unauthorized'));
  await app.tasks.user.run();

  await app.tasks.prices.run();

  expect(app.appData.session.get()).toMatchObject({
    tokenError: 'unauthorized',
    user: { email: EMAIL },
  });
  expect(app.appData.prices.store.getState().records.has('FI')).toBe(true);
});
