import { buildMeasurement, buildPoint, buildResult } from '@/testing/builders';
import { interceptRequests, respondWithError, startHeadlessApp } from '@/testing/headlessApp';

import { collectChanges, selectNextBatch } from './outgoingChanges';

const ID = buildMeasurement().id;
const { trees } = buildResult();
const respondWithVolume = (volumeM3Ha) => new Response(JSON.stringify(buildResult({ volumeM3Ha })));

async function startWithCorrection() {
  const app = await startHeadlessApp(undefined, {
    points: [buildPoint()],
    measurements: [buildMeasurement()],
  });
  await app.actions.saveCorrection(ID, { trees, meanHeightM: 22 });
  return app;
}

test('a correction waits over a restart, and then gets the result from the server', async () => {
  const app = await startHeadlessApp((await startWithCorrection()).services);
  interceptRequests(app.services, /recalculations/, () => respondWithVolume(220));
  expect(app.profile.measurements.get(ID).isAwaitingRecalculation).toBe(true);

  await app.tasks.recalculations.run();

  expect(app.profile.measurements.get(ID)).toMatchObject({
    isAwaitingRecalculation: false,
    summary: { volumeM3Ha: 220 },
  });
});

test('the result of a correction that has since changed is discarded', async () => {
  const app = await startWithCorrection();
  interceptRequests(app.services, /recalculations/, async () => {
    await app.actions.saveCorrection(ID, { trees, meanHeightM: 18 });
    return respondWithVolume(220);
  });

  await app.tasks.recalculations.run();

  expect(await app.actions.readAnalysis(ID)).not.toHaveProperty('correctedResult');
});

test('confirming the analysed species does not wait for the server', async () => {
  const app = await startHeadlessApp(undefined, { measurements: [buildMeasurement()] });

  await app.actions.saveCorrection(ID, { trees, confirmedSpecies: ['pine'] });

  expect(app.profile.measurements.get(ID)).toMatchObject({
    confirmedSpecies: ['pine'],
    isAwaitingRecalculation: false,
    isEdited: false,
  });
});

test('a reset restores the original result', async () => {
  const app = await startWithCorrection();
  interceptRequests(app.services, /recalculations/, () => respondWithVolume(220));
  await app.tasks.recalculations.run();

  await app.actions.saveCorrection(ID, undefined);

  expect(app.profile.measurements.get(ID)).toMatchObject({
    isEdited: false,
    summary: { volumeM3Ha: 200 },
  });
});

describe('while later edits wait', () => {
  async function startWithLaterEdits() {
    const app = await startWithCorrection();
    interceptRequests(app.services, /recalculations/, () => respondWithVolume(220));
    await app.tasks.recalculations.run();
    await app.actions.saveCorrection(ID, { trees, meanHeightM: 23 });
    await app.actions.saveCorrection(ID, { trees, meanHeightM: 24 });
    return app;
  }

  test('the figures stay at the last recalculated ones', async () => {
    const app = await startWithLaterEdits();

    expect(app.profile.measurements.get(ID)).toMatchObject({
      isAwaitingRecalculation: true,
      summary: { volumeM3Ha: 220 },
    });
  });

  test('the outdated figures are not synced', async () => {
    const app = await startWithLaterEdits();

    const records = await collectChanges(app.profile, selectNextBatch(app.profile));

    expect(JSON.stringify(records)).not.toContain('"volumeM3Ha":220');
  });
});

describe('a rejected correction', () => {
  const measuredTree = { treeId: 1, heightM: 49 };

  async function startWithRejection() {
    const app = await startWithCorrection();
    await app.actions.saveCorrection(ID, { trees, measuredTree });
    interceptRequests(app.services, /recalculations/, respondWithError(400, 'invalid_correction'));
    await app.tasks.recalculations.run();
    return startHeadlessApp(app.services);
  }

  test('is kept', async () => {
    const app = await startWithRejection();

    expect((await app.actions.readAnalysis(ID)).correction).toMatchObject({ measuredTree });
  });

  test('is not sent again', async () => {
    const app = await startWithRejection();
    const { requests } = interceptRequests(app.services, /recalculations/);

    await app.tasks.recalculations.run();

    expect(requests).toEqual([]);
  });

  test('is recalculated once the user has changed it', async () => {
    const app = await startWithRejection();
    interceptRequests(app.services, /recalculations/, () => respondWithVolume(220));

    await app.actions.saveCorrection(ID, { trees, meanHeightM: 22 });
    await app.tasks.recalculations.run();

    expect(app.profile.measurements.get(ID).summary.volumeM3Ha).toBe(220);
  });
});
