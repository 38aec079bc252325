import { fireEvent, screen } from '@testing-library/react-native';

import { buildProperty, serveProperty } from '@/testing/properties';
import { getOpenedTab, renderWithProviders } from '@/testing/renderWithProviders';
import { createTestServices } from '@/testing/services';
import { buildPineRecords, buildRoundPriceSet } from '@/testing/stands';

import { PropertySummaryScreen } from './PropertySummaryScreen';

const propertyId = buildProperty().id;

function renderSummary({ isConfirmed = true, property = buildProperty() } = {}) {
  const services = createTestServices();
  const { handleRequest } = services.server;
  const priceSet = buildRoundPriceSet({ region: 'MPKH02' });
  services.server.handleRequest = async (request) =>
    request.url.includes('/prices') ? Response.json(priceSet) : handleRequest(request);
  serveProperty(services, property);
  const seed = {
    ...buildPineRecords([24], { isConfirmed, point: { propertyId, compartmentId: '31000021' } }),
    prices: [priceSet],
  };
  return renderWithProviders(<PropertySummaryScreen propertyId={propertyId} />, { services, seed });
}

test('marks each compartment’s source, the unmeasured one first', async () => {
  await renderSummary();
  const rows = await screen.findAllByRole('button', { name: /^Compartment/ });
  // Compartment 22: 2 ha × (220 m³ × 78 €/m³ + 74 m³ × 28 €/m³) = 38 464 €.
  expect(rows[0]).toHaveAccessibleName(/^Compartment 22 · 38 460 € · Official data/);
  expect(rows[1]).toHaveAccessibleName(/^Compartment 21 · 27 000 € · Measured/);
  expect(screen.getByText('65 460 €')).toBeVisible();
});

test.each([
  [true, 'Species confirmed: pine'],
  [false, 'Species not confirmed'],
])('says whether the species were confirmed: %s', async (isConfirmed, text) => {
  await renderSummary({ isConfirmed });
  expect(await screen.findByText(text)).toBeVisible();
});

test('shows an unmeasured compartment on the map', async () => {
  await renderSummary();
  fireEvent.press(await screen.findByText('Compartment 22'));
  expect(getOpenedTab()).toEqual({
    name: 'Map',
    params: { propertyId, compartmentId: '31000022' },
  });
});

test('explains a property without compartments', async () => {
  await renderSummary({ property: buildProperty({ compartments: [] }) });
  expect(await screen.findByText('No compartments on this property')).toBeVisible();
});

test('asks for a connection when the property is not on the phone', async () => {
  await renderWithProviders(<PropertySummaryScreen propertyId={propertyId} />);
  expect(await screen.findByText('No connection')).toBeVisible();
});
