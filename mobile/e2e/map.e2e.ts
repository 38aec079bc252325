import { expect, test } from './support/fixtures';
import {
  dragMap,
  getCompartmentLabel,
  getHeading,
  getSearchField,
  LARGE_PROPERTY_ID,
  searchProperty,
  SMALL_PROPERTY_ID,
} from './support/map';
import { completeTurn } from './support/recording';

test('acceptance 7: a property is drawn, and a tapped compartment shows its official data', async ({
  app,
  page,
}) => {
  await app.open({ tab: 'Map' });
  await searchProperty(app, SMALL_PROPERTY_ID);
  await expect(page.getByTestId(/^boundary\//)).toBeInViewport({ ratio: 1 });
  await expect(page.getByTestId(/^compartment\//)).toHaveCount(7);

  await getCompartmentLabel(app, 21).click();

  await expect(page.getByText('2.27 ha · Pine · Mature stand')).toBeVisible();
  await expect(page.getByText('221 m³/ha')).toBeVisible();
  await expect(page.getByText('84 years')).toBeVisible();
});

test('acceptance 8: an invalid property ID gets a message', async ({ app, page }) => {
  await app.open({ tab: 'Map' });
  await searchProperty(app, '12-ab');
  await expect(page.getByRole('alert')).toContainText('Check the property ID');
});

test('every spelling of an ID finds the same property', async ({ app }) => {
  await app.open({ tab: 'Map' });
  for (const text of [
    '18240300020015',
    '182-403-0002-0015',
    '182 403 2 15',
    ' 182 - 403 - 2 - 15 ',
    '182–403—2−15',
  ]) {
    await searchProperty(app, text);
    await expect(getHeading(app, SMALL_PROPERTY_ID), text).toBeVisible();
    await app.getButton('common:actions.close').click();
  }
});

test('an unknown property ID is told apart from an invalid one', async ({ app, page }) => {
  await app.open({ tab: 'Map' });
  await searchProperty(app, '182-403-2-99');
  await expect(page.getByRole('alert')).toContainText('No property has this ID');
});

test('both parcels of a property fit in the view', async ({ app, page }) => {
  await app.open({ tab: 'Map' });
  await searchProperty(app, LARGE_PROPERTY_ID);
  await expect(page.getByTestId(/^boundary\//)).toHaveCount(2);
  for (const parcel of await page.getByTestId(/^boundary\//).all()) {
    await expect(parcel).toBeInViewport({ ratio: 1 });
  }
});

test('a recent property opens offline after a restart', async ({ app, page }) => {
  await app.open({ tab: 'Map' });
  for (const id of [SMALL_PROPERTY_ID, LARGE_PROPERTY_ID]) {
    await searchProperty(app, id);
    await expect(getHeading(app, id)).toBeVisible();
  }
  await app.setControls({ isOnline: false });
  await app.restart();
  await app.openTab('Map');
  await expect(app.getText('map:offline')).toBeVisible();

  await getSearchField(app).click();
  await page.getByRole('button', { name: `${SMALL_PROPERTY_ID}, 12.09 ha` }).click();
  await getCompartmentLabel(app, 21).click();

  await expect(page.getByText('221 m³/ha')).toBeVisible();
});

test('a saved point opens from the map', async ({ app, page }) => {
  await app.open({ scenario: 'history', tab: 'Map' });
  // The camera makes room for the property's panel when that loads, which moves the pins.
  await getHeading(app, SMALL_PROPERTY_ID).waitFor();
  await page.getByRole('button', { name: 'Brook side', exact: true }).click();
  await expect(getHeading(app, 'Brook side')).toBeVisible();
});

test('the choice of the base map survives a restart', async ({ app, page }) => {
  await app.open({ tab: 'Map' });
  await app.getButton('map:showLayer.base').click();
  await app.getButton('map:showLayer.satellite').waitFor();
  await app.restart();
  await app.openTab('Map');
  await expect(page.getByTestId('map')).toHaveAttribute('data-layer', 'base');
});

test('manual placement: a point placed offline and without location gets its compartment', async ({
  app,
  page,
}) => {
  await app.open({ tab: 'Map', controls: { locationPermission: 'denied' } });
  await searchProperty(app, SMALL_PROPERTY_ID);
  await getCompartmentLabel(app, 21).click();
  await app.setControls({ isOnline: false });
  await app.getButton('map:measureHere').click();
  await page.getByText(`Compartment 21 · ${SMALL_PROPERTY_ID}`).click();

  await dragMap(app, -40, -200);
  await expect(page.getByText(`Compartment 24 · ${SMALL_PROPERTY_ID}`)).toBeVisible();
  await app.getButton('map:measureHere').click();
  await completeTurn(app);
  await app.getButton('common:actions.save').click();
  await expect(app.getText('common:statuses.queued')).toBeVisible();

  await app.openScreen('StandList');
  await expect(page.getByRole('main').getByText('Compartment 24')).toBeVisible();
});
