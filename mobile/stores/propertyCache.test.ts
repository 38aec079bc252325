import { StorageFullError } from '@/services/files/types';
import { TEST_TIME } from '@/testing/builders';
import { createDataServices } from '@/testing/dataServices';
import { startHeadlessApp } from '@/testing/headlessApp';
import { buildPosition, buildProperty, serveProperty } from '@/testing/properties';

const WEEK_MS = 7 * 24 * 60 * 60_000;
const PROPERTY = buildProperty();

async function openCache(services = createDataServices()) {
  const { properties } = (await startHeadlessApp(services)).profile;
  return { services, properties, handleLookup: serveProperty(services, PROPERTY) };
}

async function reopenWithStoredProperty() {
  const { services, properties } = await openCache();
  await properties.load(PROPERTY.id);
  return openCache(services);
}

test('a loaded property opens offline after a restart', async () => {
  const { services, properties } = await reopenWithStoredProperty();
  services.network.set(false);
  expect(await properties.load(PROPERTY.id)).toEqual(PROPERTY);
});

test('a position in a stored property needs no request', async () => {
  const { properties, handleLookup } = await reopenWithStoredProperty();
  expect(await properties.loadAt(buildPosition(20, 20))).toEqual(PROPERTY);
  expect(handleLookup).not.toHaveBeenCalled();
});

test('concurrent loads share one request', async () => {
  const { properties, handleLookup } = await openCache();
  await Promise.all([properties.load(PROPERTY.id), properties.load(PROPERTY.id)]);
  expect(handleLookup).toHaveBeenCalledTimes(1);
});

test('a week-old copy opens at once and is then replaced', async () => {
  const { services, properties } = await reopenWithStoredProperty();
  services.clock.advance(WEEK_MS);
  serveProperty(services, buildProperty({ areaHa: 9 }));
  const indexChange = new Promise((resolve) => properties.index.store.subscribe(resolve));

  expect(await properties.load(PROPERTY.id)).toEqual(PROPERTY);
  await indexChange;
  expect(await properties.load(PROPERTY.id)).toMatchObject({ areaHa: 9 });
});

test('an old copy stays in use offline', async () => {
  const { services, properties } = await reopenWithStoredProperty();
  services.clock.advance(100 * WEEK_MS);
  services.network.set(false);
  expect(await properties.load(PROPERTY.id)).toEqual(PROPERTY);
});

test('a property whose file is lost is fetched again', async () => {
  const { services, properties } = await reopenWithStoredProperty();
  await services.files.remove('profiles');
  expect(await properties.load(PROPERTY.id)).toEqual(PROPERTY);
});

test('on a full disk a property loads, and keeping it as a search fails', async () => {
  const { services, properties } = await reopenWithStoredProperty();
  serveProperty(services, buildProperty({ id: '182-410-5-7' }));
  services.controls.setState({ isDiskFull: true });

  expect(await properties.load('182-410-5-7')).toBeDefined();
  await expect(properties.setSearchTime('182-410-5-7', TEST_TIME)).rejects.toThrow(
    StorageFullError,
  );
});
