import { buildPoint } from '@/testing/builders';
import { createDataServices } from '@/testing/dataServices';
import { interceptRequests, respondWithError, startHeadlessApp } from '@/testing/headlessApp';
import {
  buildCompartment,
  buildPosition,
  buildProperty,
  serveProperty,
} from '@/testing/properties';

import { assignPoints } from './pointAssignment';

const ASSIGNMENT = { propertyId: '182-403-2-15', compartmentId: '31000021', priceRegion: 'MPKH02' };

async function startWithPoint(overrides = {}) {
  const app = await startHeadlessApp(createDataServices(), { points: [buildPoint(overrides)] });
  return { app, handleLookup: serveProperty(app.services), getPoint: () => app.history.points[0] };
}

test('a point gets its property, compartment and price region', async () => {
  const { app, getPoint } = await startWithPoint();
  await assignPoints(app.profile);
  expect(getPoint()).toMatchObject(ASSIGNMENT);
});

test('a point outside every property is looked up only once', async () => {
  const { app, handleLookup } = await startWithPoint(buildPosition(900, 0));
  await assignPoints(app.profile);
  await assignPoints(app.profile);
  expect(handleLookup).toHaveBeenCalledTimes(1);
});

test('a point stays unassigned during an outage', async () => {
  const { app, getPoint } = await startWithPoint();
  interceptRequests(app.services, /compartments/, respondWithError(502, 'provider_unavailable'));
  await expect(assignPoints(app.profile)).rejects.toThrow('502');
  expect(getPoint().priceRegion).toBeUndefined();
});

test('a point that is deleted during its look-up stays deleted', async () => {
  const { app, getPoint } = await startWithPoint();
  interceptRequests(app.services, /compartments/, async (_request, forward) => {
    await app.actions.deletePoint(getPoint().id);
    return forward();
  });
  await assignPoints(app.profile);
  expect(app.history.points).toEqual([]);
});

test('the property of a synced point is stored for offline use', async () => {
  const { app } = await startWithPoint(ASSIGNMENT);
  await assignPoints(app.profile);
  expect(app.profile.properties.index.get(ASSIGNMENT.propertyId)).toBeDefined();
});

test('a compartment that the user chose is kept', async () => {
  const { app, getPoint } = await startWithPoint({ ...ASSIGNMENT, compartmentId: '31000022' });
  await app.profile.properties.save(buildProperty());
  await assignPoints(app.profile);
  expect(getPoint().compartmentId).toBe('31000022');
});

test('a point is reassigned when a newer copy lacks its compartment', async () => {
  const { app, getPoint } = await startWithPoint(ASSIGNMENT);
  await app.profile.properties.save(
    buildProperty({ compartments: [buildCompartment({ id: 'new' })] }),
  );
  await assignPoints(app.profile);
  expect(getPoint().compartmentId).toBe('new');
});

test('an older copy does not undo the assignment of another phone', async () => {
  const { app, getPoint } = await startWithPoint(ASSIGNMENT);
  await app.profile.properties.save(buildProperty());
  app.services.clock.advance(60 * 60_000);
  await app.actions.updatePoint(getPoint().id, { compartmentId: 'new' });
  await assignPoints(app.profile);
  expect(getPoint().compartmentId).toBe('new');
});
