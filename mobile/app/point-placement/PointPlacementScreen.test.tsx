import { act, screen, userEvent } from '@testing-library/react-native';

import { buildPoint } from '@/testing/builders';
import { buildPosition } from '@/testing/properties';
import { renderMapScreen } from '@/testing/renderMapScreen';
import { getTopScreen } from '@/testing/renderWithProviders';
import { createTestServices } from '@/testing/services';

import { PointPlacementScreen } from './PointPlacementScreen';

/** Renders offline and without the location permission. */
function renderPlacement(params = {}, seed = {}) {
  const services = createTestServices();
  services.location.permission.status = 'denied';
  return renderMapScreen(<PointPlacementScreen {...params} />, { services, seed });
}

const pressButton = (name) => userEvent.press(screen.getByRole('button', { name }));

async function enterCoordinates(latitude, longitude) {
  await pressButton('Enter coordinates');
  await userEvent.type(screen.getByLabelText('Latitude'), latitude);
  await userEvent.type(screen.getByLabelText('Longitude'), longitude);
  await pressButton('Move the pin');
}

test('records at the centre of the map, without a GPS accuracy', async () => {
  const { services } = await renderPlacement();
  const center = buildPosition(30, 40);
  act(() => services.map.getProps().onCameraChange({ center, widthM: 300 }));
  await pressButton('Measure here');
  expect(getTopScreen()).toEqual({
    name: 'Recording',
    params: { target: { position: center, gpsAccuracyM: null } },
  });
});

test('asks before recording from a view of the whole country', async () => {
  await renderPlacement();
  await pressButton('Measure here');
  expect(screen.getByText('The pin may be far from you')).toBeOnTheScreen();
  expect(getTopScreen()).toBeUndefined();
});

test('records at coordinates typed with a decimal comma', async () => {
  await renderPlacement();
  await enterCoordinates('62,601', ' 29,76 ');
  await pressButton('Measure here');
  expect(getTopScreen().params.target.position).toEqual({
    lat: expect.closeTo(62.601, 6),
    lon: expect.closeTo(29.76, 6),
  });
});

test('refuses swapped coordinates', async () => {
  await renderPlacement();
  await enterCoordinates('25.19', '61.86');
  expect(screen.getByText(/Enter at least 59.5/)).toBeOnTheScreen();
});

test('a press on a saved point selects it for the recording', async () => {
  await renderPlacement({ initialPosition: buildPosition(60, 0) }, { points: [buildPoint()] });
  await pressButton('Ridge pines');
  await pressButton('Measure here');
  expect(getTopScreen().params.target.pointId).toBe('point-1');
});
