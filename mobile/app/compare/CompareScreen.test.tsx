import { act, screen, userEvent } from '@testing-library/react-native';

import { buildMeasurement, buildPoint, buildResult, buildSpeciesShare } from '@/testing/builders';
import { interceptRequests, respondWithError } from '@/testing/headlessApp';
import {
  buildCompartment,
  buildPosition,
  buildProperty,
  serveProperty,
} from '@/testing/properties';
import { seedRejectedEdit } from '@/testing/rejectedEdit';
import { renderWithProviders } from '@/testing/renderWithProviders';
import { createTestServices } from '@/testing/services';
import { buildPineRecords } from '@/testing/stands';

import { CompareScreen } from './CompareScreen';

function createOnlineServices(property = buildProperty()) {
  const services = createTestServices();
  serveProperty(services, property);
  return services;
}

/** The default measurement has 200 m³/ha. */
function renderCompare({
  services = createOnlineServices(),
  points = [buildPoint()],
  measurements = [buildMeasurement()],
} = {}) {
  return renderWithProviders(<CompareScreen measurementId="measurement-1" />, {
    services,
    seed: { points, measurements },
  });
}

function renderAgainstVolume(volumeM3Ha) {
  const property = buildProperty({ compartments: [buildCompartment({ volumeM3Ha })] });
  return renderCompare({ services: createOnlineServices(property) });
}

test('shows the measured figure, the official one and their difference', async () => {
  await renderAgainstVolume(160);
  await screen.findByText('25% above the official figure');
  for (const cell of ['200', '160', '+25%']) expect(screen.getByText(cell)).toBeOnTheScreen();
});

test('shows the inventory date', async () => {
  await renderCompare();
  expect(await screen.findByText(/inventory is from 19 Jun 2024/)).toBeOnTheScreen();
});

test.each([0, undefined])(
  'gives no percentage against an official volume of %s',
  async (volumeM3Ha) => {
    await renderAgainstVolume(volumeM3Ha);
    expect(await screen.findByText('No official volume to compare with')).toBeOnTheScreen();
  },
);

test('says when there is no compartment under the point', async () => {
  await renderCompare({ points: [buildPoint(buildPosition(900, 0))] });
  expect(await screen.findByText('No official data here')).toBeOnTheScreen();
});

test('waits offline, and compares when the connection returns', async () => {
  const { services } = await renderCompare({ services: createTestServices() });
  await screen.findByText('You are offline');
  await act(async () => serveProperty(services));
  expect(await screen.findByText('Same as the official figure')).toBeOnTheScreen();
});

test('does not take a provider outage for missing data', async () => {
  const services = createOnlineServices();
  interceptRequests(services, /compartments/, respondWithError(502, 'provider_unavailable'));
  await renderCompare({ services });
  expect(await screen.findByText('Official data is not available right now')).toBeOnTheScreen();
});

test('offers no choice of compartment far from a border', async () => {
  await renderCompare();
  await screen.findByText('Same as the official figure');
  expect(screen.queryByRole('radio')).toBeNull();
});

test('compares with the compartment that the user chooses near a border', async () => {
  await renderCompare({ points: [buildPoint(buildPosition(0, 40))] });
  await userEvent.press(await screen.findByRole('radio', { name: '22 · Spruce' }));
  expect(await screen.findByText('33% below the official figure')).toBeOnTheScreen();
});

test('can compare the mean of the points in the compartment', async () => {
  const species = [buildSpeciesShare({ unroundedLogM3Ha: 150, unroundedPulpM3Ha: 150 })];
  await renderCompare({
    points: [buildPoint(), buildPoint({ id: 'point-2', ...buildPosition(40, 0) })],
    measurements: [
      buildMeasurement(),
      buildMeasurement({
        id: 'measurement-2',
        pointId: 'point-2',
        result: buildResult({ species }),
      }),
    ],
  });
  await userEvent.press(await screen.findByRole('radio', { name: 'Mean of 2 points' }));
  expect(screen.getByText('25% above the official figure')).toBeOnTheScreen();
});

test('marks a mean that lacks a rejected edit', async () => {
  const services = await seedRejectedEdit(buildPineRecords([20, 24]), createOnlineServices());
  await renderWithProviders(<CompareScreen measurementId="measurement-2" />, { services });
  await userEvent.press(await screen.findByRole('radio', { name: 'Mean of 2 points' }));
  expect(screen.getByText('Edit needs correcting')).toBeOnTheScreen();
});

test('has a way out when the measurement has been deleted', async () => {
  await renderCompare({ measurements: [] });
  expect(screen.getByRole('button', { name: 'Close' })).toBeOnTheScreen();
});
