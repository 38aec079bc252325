import { captureWithText } from './support/capture';
import { test } from './support/fixtures';
import {
  getCompartmentLabel,
  getHeading,
  getSearchField,
  LARGE_PROPERTY_ID,
  searchProperty,
  SMALL_PROPERTY_ID,
} from './support/map';

test('map search', async ({ app }) => {
  await app.open({ tab: 'Map' });
  await app.page.getByRole('img', { name: app.t('map:yourPosition') }).waitFor();
  await app.capture('map-empty');
  await getSearchField(app).click();
  await app.capture('map-search-hint');
  await searchProperty(app, '12-ab');
  await app.capture('map-search-invalid');
  await searchProperty(app, '182-403-9-99');
  await captureWithText(app, 'map-search-not-found', 'errors:property_not_found.title');
  await searchProperty(app, LARGE_PROPERTY_ID);
  await app.getButton('map:property.summary').hover();
  await app.capture('map-large-property');
  await app.getButton('map:showLayer.base').click();
  await app.getButton('map:showLayer.satellite').waitFor();
  await app.capture('map-base-layer');
  await app.setControls({ isOnline: false });
  await captureWithText(app, 'map-offline', 'map:offline');
  await getSearchField(app).click();
  await captureWithText(app, 'map-search-recent', 'map:search.recent');
  await searchProperty(app, SMALL_PROPERTY_ID);
  await app.getText('map:search.offline').waitFor();
  await app.capture('map-search-offline');

  await app.page.route('**/compartments?*', (route) =>
    route.fulfill({ status: 502, json: { errorCode: 'provider_unavailable' } }),
  );
  await app.setControls({ isOnline: true });
  await searchProperty(app, SMALL_PROPERTY_ID);
  await captureWithText(app, 'map-search-outage', 'errors:provider_unavailable.title');
});

test('map compartments', async ({ app }) => {
  await app.open({ scenario: 'history', tab: 'Map' });
  await searchProperty(app, SMALL_PROPERTY_ID);
  await app.getButton('map:property.summary').hover();
  await app.capture('map-property');
  await getCompartmentLabel(app, 21).click();
  await app.getButton('map:measureHere').hover();
  await app.capture('map-compartment');
  await app.openTab('Map', { propertyId: SMALL_PROPERTY_ID, compartmentId: '31000023' });
  await app.getText('map:compartment.restrictionTitle').hover();
  await app.capture('map-compartment-restricted');
  await app.getButton('map:measureHere').click();
  await app.getButton('map:measureAnyway').hover();
  await app.capture('map-outside-compartment');
  await app.getButton('common:actions.cancel').click();
  await app.openTab('Map', { propertyId: LARGE_PROPERTY_ID, compartmentId: '32000011' });
  await app.getText('map:compartment.noTreeData').hover();
  await app.capture('map-compartment-without-data');
  await getCompartmentLabel(app, 10).click();
  await app.getButton('map:compartment.details').click();
  await app.getText('map:shares.pinePct').hover();
  await app.capture('map-compartment-details');
});

test('map of a stale property without compartments', async ({ app }) => {
  await app.page.route('**/compartments?*', async (route) => {
    const response = await route.fetch();
    await route.fulfill({
      response,
      json: { ...(await response.json()), isStale: true, compartments: [] },
    });
  });
  await app.open({ tab: 'Map' });
  await searchProperty(app, SMALL_PROPERTY_ID);
  await getHeading(app, SMALL_PROPERTY_ID).hover();
  await app.capture('map-property-stale');
  await app.getText('map:credits.short').click();
  await app.getButton('common:actions.ok').hover();
  await app.capture('map-credits');
});

test('point placement', async ({ app }) => {
  await app.open({
    controls: { locationPermission: 'denied' },
    screen: { name: 'PointPlacement', params: {} },
  });
  await app.getButton('map:zoomIn').hover();
  await app.capture('placement-country');
  await app.getButton('map:measureHere').click();
  await captureWithText(app, 'placement-imprecise', 'map:placement.impreciseTitle');
  await app.getButton('common:actions.cancel').click();
  await app.getButton('map:location.show').click();
  await app.getButton('common:actions.cancel').hover();
  await app.capture('placement-location-off');
  await app.getButton('common:actions.cancel').click();
  await searchProperty(app, SMALL_PROPERTY_ID);
  await app.getText('map:credits.short').hover();
  await app.capture('placement-property');
  await app.getButton('map:placement.enterCoordinates').click();
  await app.getButton('map:placement.movePin').hover();
  await app.capture('placement-coordinates');
  await app.page.getByRole('textbox', { name: app.t('map:placement.latitude') }).fill('25,19');
  await app.getButton('map:placement.movePin').click();
  await app.capture('placement-coordinate-errors');
});
