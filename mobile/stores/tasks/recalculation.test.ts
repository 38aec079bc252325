import { buildMeasurement, buildPoint, buildResult } from '@/testing/builders';
import { interceptRequests, startHeadlessApp } from '@/testing/headlessApp';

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
