import { act, screen, userEvent } from '@testing-library/react-native';

import { createSamplePoint } from '@/dev/scenarios/sampleRecords';
import { buildMeasurement, buildPoint, buildUser } from '@/testing/builders';
import { TEST_POSITION } from '@/testing/fakeHardware';
import { getTopScreen, renderWithProviders } from '@/testing/renderWithProviders';
import { createTestServices } from '@/testing/services';

import { MeasureScreen } from './MeasureScreen';

const renderMeasure = (seed = {}, services = createTestServices()) =>
  renderWithProviders(<MeasureScreen />, { seed, services });
const pressStart = () => userEvent.press(screen.getByRole('button', { name: 'Start' }));

describe('the free limit', () => {
  test('the counter shows the remaining measurements', async () => {
    await renderMeasure({ user: buildUser({ freeUsed: 6 }) });
    expect(screen.getByText('14 of 20 left')).toBeOnTheScreen();
  });

  test('Start opens the Paywall when a queued recording has reserved the last measurement', async () => {
    await renderMeasure({
      user: buildUser({ freeUsed: 19 }),
      points: [buildPoint()],
      measurements: [buildMeasurement({ status: 'queued' })],
    });
    await pressStart();
    expect(getTopScreen().name).toBe('Paywall');
  });

  test('a Pro user has a badge and no limit', async () => {
    await renderMeasure({ user: buildUser({ plan: 'pro', freeUsed: 20 }) });
    await pressStart();
    expect(screen.getByText('Pro')).toBeOnTheScreen();
    expect(getTopScreen().name).toBe('Recording');
  });
});

describe('the point picker', () => {
  test('preselects a saved point within 15 m', async () => {
    const point = createSamplePoint({ northM: 12 });
    await renderMeasure({ points: [point] });
    await pressStart();
    expect(getTopScreen().params.target).toEqual({
      pointId: point.id,
      position: TEST_POSITION,
      gpsAccuracyM: 4,
    });
  });

  test('lists a point within 50 m without selecting it', async () => {
    await renderMeasure({ points: [createSamplePoint({ northM: -41 })] });
    expect(screen.getByRole('radio', { name: 'Ridge pines, 41 m south' })).not.toBeChecked();
  });

  test('keeps the choice of a new point beside a saved one', async () => {
    await renderMeasure({ points: [createSamplePoint({ northM: 12 })] });
    await userEvent.press(screen.getByRole('radio', { name: /New point here/ }));
    await pressStart();
    expect(getTopScreen().params.target.pointId).toBeUndefined();
  });

  test('forgets the choice of a new point when the user walks to a saved one', async () => {
    const point = createSamplePoint({ northM: 200 });
    const { services } = await renderMeasure({ points: [point] });
    await userEvent.press(screen.getByRole('radio', { name: /New point here/ }));
    act(() => services.location.setFix({ position: point, accuracyM: 4 }));
    expect(screen.getByRole('radio', { name: /Ridge pines/ })).toBeChecked();
  });
});

test.each([
  ['undetermined', 'Recording'],
  ['denied', 'PointPlacement'],
])('with the location permission %s, Start leads to %s', async (status, expectedScreen) => {
  const services = createTestServices();
  services.location.permission.status = status;
  await renderMeasure({}, services);
  await pressStart();
  expect(getTopScreen().name).toBe(expectedScreen);
});
