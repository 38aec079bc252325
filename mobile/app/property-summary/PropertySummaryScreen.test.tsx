import { fireEvent, screen } from '@testing-library/react-native';

import { buildStand } from '@/testing/builders';
import { buildProperty, serveProperty } from '@/testing/properties';
import { getOpenedTab, renderWithProviders } from '@/testing/renderWithProviders';
import { createTestServices } from '@/testing/services';
import { buildPineRecords, buildRoundPriceSet } from '@/testing/stands';

import { PropertySummaryScreen } from './PropertySummaryScreen';

// SectionList renders further rows from a timer.
jest.useFakeTimers();

const propertyId = buildProperty().id;

function renderSummary({ isConfirmed = true, property = buildProperty(), stands = [] } = {}) {
  const services = createTestServices();
  const { handleRequest } = services.server;
  const priceSet = buildRoundPriceSet({ region: 'MPKH02' });
  services.server.handleRequest = async (request) =>
    request.url.includes('/prices') ? Response.json(priceSet) : handleRequest(request);
  serveProperty(services, property);
  const seed = {
    ...buildPineRecords([24], { isConfirmed, point: { propertyId, compartmentId: '31000021' } }),
    stands,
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

test('uses and names the user’s own area and log shares', async () => {
  const stand = buildStand({
    id: `compartment:${propertyId}:31000021`,
    areaHa: 1,
    fellingMethod: 'final_felling',
    logShares: [{ species: 'pine', sharePct: 50 }],
  });
  await renderSummary({ stands: [stand] });
  // 228 m³ × (75 + 25) / 2 €/m³ = 11 400 €.
  expect(await screen.findByRole('button', { name: /^Compartment 21/ })).toHaveAccessibleName(
    /11 400 € · Measured · 1 ha · .* · your area · your log shares/,
  );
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
