import { expect, test } from '@playwright/test';
import fc from 'fast-check';

import { createSampleMeasurement, createSamplePoint } from '@/dev/scenarios/sampleRecords';
import { createSampleResult } from '@/dev/scenarios/sampleResults';
import { failMeasurement } from '@/stores/tasks/serverState';
import { buildOffer, buildRecording } from '@/testing/builders';
import { createDataServices } from '@/testing/dataServices';
import {
  dropConnection,
  interceptRequests,
  startHeadlessApp,
  type HeadlessApp,
} from '@/testing/headlessApp';

import { instance } from './support/instance';
import { createEmail, createSession } from './support/server';

const DAY_MS = 24 * 60 * 60_000;
const DELETED = 'deleted';

/** `value` differs in every step, so a record's content identifies the write that produced it. */
type Operation = (device: HeadlessApp, recordIndex: number, value: number) => Promise<unknown>;

function editRecord(collection: string, edit): Operation {
  return async (device, recordIndex, value) => {
    const records = device.profile[collection].list().filter((record) => !record.deleted);
    if (records.length > 0)
      await edit(device.actions, records[recordIndex % records.length], value);
  };
}

function syncWithFault(interceptor): Operation {
  return async ({ services, tasks }) => {
    const { restore } = interceptRequests(services, /sync/, interceptor);
    await tasks.sync.run();
    restore();
  };
}

async function syncDevice({ tasks }: HeadlessApp) {
  await tasks.sync.run();
  expect(tasks.sync.store.getState().error).toBeUndefined();
}

const EDITS: Record<string, Operation> = {
  async createPoint({ actions, profile }, _recordIndex, value) {
    const id = await actions.saveRecording(buildRecording({ newPointName: `Point ${value}` }));
    await failMeasurement(profile, id, 'no_trees');
  },
  createOffer: ({ actions, services }, _recordIndex, value) =>
    actions.saveOffer(buildOffer({ id: services.createId(), buyerName: `Buyer ${value}` })),
  renamePoint: editRecord('points', (actions, { id }, value) =>
    actions.updatePoint(id, { name: `Point ${value}` }),
  ),
  renameBuyer: editRecord('offers', (actions, offer, value) =>
    actions.saveOffer({ ...offer, buyerName: `Buyer ${value}` }),
  ),
  editMeasurement: editRecord('measurements', (actions, { id, summary }, value) =>
    summary
      ? actions.saveCorrection(id, {
          trees: createSampleResult('pine').trees,
          meanHeightM: 10 + value / 10,
        })
      : actions.updateMeasurement(id, { areaHa: value }),
  ),
  deletePoint: editRecord('points', (actions, { id }) => actions.deletePoint(id)),
  deleteOffer: editRecord('offers', (actions, { id }) => actions.deleteOffer(id)),
  deleteMeasurement: editRecord('measurements', (actions, { id }) => actions.deleteMeasurement(id)),
};

const SYNCS: Record<string, Operation> = {
  sync: syncDevice,
  loseRequest: syncWithFault(dropConnection),
  loseResponse: syncWithFault((_request, forward) => forward().then(dropConnection)),
};

/** Returns the content of each record on the device, by ID. */
async function readContents({ actions, profile }: HeadlessApp) {
  const contents: Record<string, string> = {};
  for (const collection of [profile.points, profile.measurements, profile.offers]) {
    for (const { id, deleted, name, buyerName, areaHa, summary } of collection.list()) {
      const meanHeightM = (await actions.readAnalysis(id))?.correction?.meanHeightM;
      const content = { name, buyerName, areaHa, meanHeightM, volume: summary?.volumeM3Ha };
      contents[id] = deleted ? DELETED : JSON.stringify(content);
    }
  }
  return contents;
}

/** Starts one Pro account on three devices. The first has a point and two results. */
async function startDevices(clockSkewsMs: number[]) {
  const session = await createSession({ email: createEmail(), isPro: true });
  const point = createSamplePoint();
  const history = {
    points: [point],
    measurements: [createSampleMeasurement(point), createSampleMeasurement(point)],
  };
  return Promise.all(
    clockSkewsMs.map((skewMs, index) => {
      const services = { ...createDataServices(), apiUrl: instance.apiUrl };
      services.server.handleRequest = (request) => fetch(request);
      services.clock.now = () => new Date(Date.now() + skewMs);
      return startHeadlessApp(services, { ...session, ...(index === 0 && history) });
    }),
  );
}

const clockSkews = fc.array(fc.constantFrom(0, -2 * DAY_MS, -60_000, 60_000, DAY_MS), {
  minLength: 3,
  maxLength: 3,
});
const steps = fc.array(
  fc.record({
    deviceIndex: fc.nat(2),
    recordIndex: fc.nat(5),
    name: fc.oneof(
      fc.constantFrom(...Object.keys(EDITS)),
      fc.constantFrom('sync', ...Object.keys(SYNCS)),
    ),
  }),
  { maxLength: 60, size: 'max' },
);

test('three devices converge, and no write is lost or resurrected', async () => {
  const property = fc.asyncProperty(clockSkews, steps, async (clockSkewsMs, stepList) => {
    const devices = await startDevices(clockSkewsMs);
    // By record ID, the writes that no device has overwritten. One of them must be the outcome.
    const latestWrites = new Map(
      Object.entries(await readContents(devices[0])).map(([id, content]) => [id, [content]]),
    );

    for (const [stepIndex, { deviceIndex, recordIndex, name }] of stepList.entries()) {
      const device = devices[deviceIndex];
      const previousContents = await readContents(device);
      await { ...EDITS, ...SYNCS }[name](device, recordIndex, stepIndex + 1);
      if (name in SYNCS) continue;
      for (const [id, content] of Object.entries(await readContents(device))) {
        if (content === previousContents[id]) continue;
        const otherWrites = latestWrites.get(id)?.filter((write) => write !== previousContents[id]);
        latestWrites.set(id, [...(otherWrites ?? []), content]);
      }
    }
    for (const device of [...devices, ...devices]) await syncDevice(device);

    const [contents, ...otherContents] = await Promise.all(devices.map(readContents));
    expect(otherContents).toEqual([contents, contents]);
    latestWrites.forEach((writes, id) => expect(writes).toContain(contents[id]));
  });

  await fc.assert(property, { seed: 20270109, numRuns: 25 });
});
