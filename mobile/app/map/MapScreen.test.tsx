import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import { buildPoint, buildUser } from '@/testing/builders';
import {
  buildCompartment,
  buildPosition,
  buildProperty,
  serveProperty,
} from '@/testing/properties';
import { renderMapScreen, resizeMap, searchProperty } from '@/testing/renderMapScreen';
import { getTopScreen } from '@/testing/renderWithProviders';
import { createTestServices } from '@/testing/services';

import { MapScreen } from './MapScreen';

// FlatList renders further rows from a timer.
jest.useFakeTimers();

const PROPERTY_ID = '182-403-2-15';

function renderMap(
  params = {},
  { services = createTestServices(), property = buildProperty(), seed = {} } = {},
) {
  serveProperty(services, property);
  return renderMapScreen(<MapScreen {...params} />, { services, seed });
}

const renderCompartment = (compartmentId, options?) =>
  renderMap({ propertyId: PROPERTY_ID, compartmentId }, options);

const pressButton = async (name) => userEvent.press(await screen.findByRole('button', { name }));

describe('search', () => {
  test('draws the boundary and the compartments', async () => {
    const { services } = await renderMap();
    await searchProperty('182 403 2 15');
    await screen.findByText('4 ha · 2 compartments');
    expect(services.map.getProps().polygons).toHaveLength(3);
  });

  test.each([
    ['12-ab', 'Check the property ID'],
    ['182-403-2-15-M601', 'This is an unseparated parcel'],
    ['182-403-2-16', 'No property has this ID'],
  ])('answers %s with "%s" and keeps the text', async (text, message) => {
    await renderMap();
    await searchProperty(text);
    expect(await screen.findByText(message)).toBeOnTheScreen();
    expect(screen.getByLabelText('Property ID')).toHaveDisplayValue(text);
  });

  test('can be retried when the connection returns', async () => {
    const { services } = await renderMap();
    await act(async () => services.network.set(false));
    await searchProperty(PROPERTY_ID);
    await screen.findByText('No connection');
    await act(async () => services.network.set(true));
    await pressButton('Retry');
    expect(await screen.findByText('4 ha · 2 compartments')).toBeOnTheScreen();
  });
});

describe('property', () => {
  test('gives the date of a copy served during an outage', async () => {
    await renderMap({ propertyId: PROPERTY_ID }, { property: buildProperty({ isStale: true }) });
    expect(await screen.findByText(/This copy is from 9 Jan 2027/)).toBeOnTheScreen();
  });

  test('says when it has no compartments', async () => {
    await renderMap({ propertyId: PROPERTY_ID }, { property: buildProperty({ compartments: [] }) });
    expect(await screen.findByText('No compartments on this property')).toBeOnTheScreen();
  });

  test('opens the compartment under a press on the map', async () => {
    const { services } = await renderMap({ propertyId: PROPERTY_ID });
    await screen.findByText('Property summary');
    act(() => services.map.getProps().onPress(buildPosition(80, 120)));
    expect(screen.getByText('2 ha · Spruce · Mature stand')).toBeOnTheScreen();
  });
});

describe('compartment', () => {
  test('flags a felling restriction', async () => {
    const property = buildProperty({
      compartments: [buildCompartment({ hasFellingRestriction: true })],
    });
    await renderCompartment('31000021', { property });
    expect(await screen.findByText('Felling is restricted')).toBeOnTheScreen();
  });

  test.each([
    ['Stand estimate', 'StandEstimate'],
    ['Sale estimate', 'SaleEstimate'],
  ])('leads to its %s', async (label, name) => {
    await renderCompartment('31000021');
    await pressButton(label);
    expect(getTopScreen()).toEqual({
      name,
      params: { standId: 'compartment:182-403-2-15:31000021' },
    });
  });
});

describe('Measure here', () => {
  test('records at once inside the compartment', async () => {
    await renderCompartment('31000021');
    await pressButton('Measure here');
    await waitFor(() => expect(getTopScreen()?.name).toBe('Recording'));
  });

  test('warns first outside the compartment', async () => {
    await renderCompartment('31000022');
    await pressButton('Measure here');
    expect(await screen.findByText('You are outside compartment 22')).toBeOnTheScreen();
    expect(getTopScreen()).toBeUndefined();
  });

  test('opens manual placement in the compartment when location is denied', async () => {
    const services = createTestServices();
    services.location.permission.status = 'denied';
    await renderCompartment('31000022', { services });
    await pressButton('Measure here');
    await waitFor(() =>
      expect(getTopScreen()).toEqual({
        name: 'PointPlacement',
        params: { initialPosition: buildPosition(0, 100) },
      }),
    );
  });

  test('opens the Paywall at the free limit', async () => {
    const services = createTestServices();
    services.server.user.freeUsed = 20;
    await renderCompartment('31000021', { services, seed: { user: buildUser({ freeUsed: 20 }) } });
    await pressButton('Measure here');
    expect(getTopScreen()?.name).toBe('Paywall');
  });
});

test('a saved point opens its details', async () => {
  await renderMap({}, { seed: { points: [buildPoint()] } });
  await pressButton('Ridge pines');
  expect(getTopScreen()).toEqual({ name: 'PointDetail', params: { pointId: 'point-1' } });
});

test('a map that the user has moved stays there when it is resized', async () => {
  const { services } = await renderMap();
  const { targetCamera, onCameraChange } = services.map.getProps();
  act(() => onCameraChange({ center: buildPosition(500, 0), widthM: 300 }));
  resizeMap(300);
  expect(services.map.getProps().targetCamera).toBe(targetCamera);
});

test('an empty map moves from the whole country to the first fix', async () => {
  const services = createTestServices();
  services.location.setFix(undefined);
  await renderMap({}, { services });
  const { targetCamera, onCameraChange } = services.map.getProps();
  act(() => onCameraChange({ ...targetCamera, center: { lat: 64, lon: 25 } }));
  await act(async () => services.location.setFix({ position: buildPosition(0, 0), accuracyM: 5 }));
  expect(services.map.getProps().targetCamera.widthM).toBeLessThan(500);
});
