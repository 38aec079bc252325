import { screen, userEvent } from '@testing-library/react-native';

import { buildMeasurement, buildPoint, buildResult } from '@/testing/builders';
import { TEST_POSITION } from '@/testing/fakeHardware';
import { getTopScreen, renderWithProviders } from '@/testing/renderWithProviders';

import { PointDetailScreen } from './PointDetailScreen';

const pressButton = (name) => userEvent.press(screen.getByRole('button', { name }));
const buildVisit = (date, volumeM3Ha, overrides) =>
  buildMeasurement({
    id: date,
    recordedAt: `${date}T09:00:00.000Z`,
    result: buildResult({ volumeM3Ha }),
    ...overrides,
  });
const renderPoint = (measurements = [], point = buildPoint()) =>
  renderWithProviders(<PointDetailScreen pointId={point.id} />, {
    seed: { points: [point], measurements },
  });

describe('the trend', () => {
  test('needs two done measurements', async () => {
    await renderPoint([buildVisit('2025-05-01', 200), buildMeasurement({ status: 'queued' })]);
    expect(screen.getByText('A trend needs two results')).toBeOnTheScreen();
  });

  test('shows yearly growth over two years', async () => {
    await renderPoint([buildVisit('2024-05-01', 200), buildVisit('2026-05-01', 213)]);
    expect(screen.getByRole('button', { name: /Growth a year.*\+6\.5/ })).toBeOnTheScreen();
  });

  test('shows no yearly growth within one summer', async () => {
    await renderPoint([buildVisit('2026-05-01', 200), buildVisit('2026-09-01', 213)]);
    expect(screen.queryByText('Growth a year')).toBeNull();
  });

  test('says when a change is within measuring noise', async () => {
    await renderPoint([buildVisit('2025-05-01', 200), buildVisit('2026-05-01', 206)]);
    expect(screen.getByText('The change is within measuring noise')).toBeOnTheScreen();
  });

  test('says when an offline edit is missing from it', async () => {
    const correction = { trees: buildResult().trees, meanHeightM: 25 };
    await renderPoint([buildVisit('2026-05-01', 206, { correction })]);
    expect(screen.getByText(/edits are not in these figures yet/)).toBeOnTheScreen();
  });
});

describe('renaming', () => {
  async function renamePoint(name) {
    await renderPoint();
    await pressButton('Edit point');
    await userEvent.paste(screen.getByDisplayValue('Ridge pines'), name);
    await pressButton('Save');
  }

  test('shows the new name', async () => {
    await renamePoint(' Mäntykangas ');
    expect(screen.getByRole('heading', { name: 'Mäntykangas' })).toBeOnTheScreen();
  });

  test('rejects a blank name', async () => {
    await renamePoint('  ');
    expect(screen.getByText('Give the point a name.')).toBeOnTheScreen();
  });
});

describe('Measure again', () => {
  test('offers directions when the point is far away', async () => {
    await renderPoint([], buildPoint({ lat: TEST_POSITION.lat + 0.01 }));
    await pressButton('Measure again');
    await pressButton('Show the way');
    expect(getTopScreen().name).toBe('FindPoint');
  });

  test("uses the point's position without the location permission", async () => {
    const { services } = await renderPoint([], buildPoint({ lat: 62, lon: 26 }));
    services.location.permission.status = 'denied';
    await pressButton('Measure again');
    expect(getTopScreen().params.target).toEqual({
      pointId: 'point-1',
      position: { lat: 62, lon: 26 },
      gpsAccuracyM: null,
    });
  });
});
