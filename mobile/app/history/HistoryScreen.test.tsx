import { act, fireEvent, screen } from '@testing-library/react-native';

import {
  buildMeasurement,
  buildOffer,
  buildPoint,
  buildPriceSet,
  buildResult,
  buildUser,
} from '@/testing/builders';
import { interceptRequests, respondWithError } from '@/testing/headlessApp';
import { getOpenedTab, getTopScreen, renderWithProviders } from '@/testing/renderWithProviders';
import { createTestServices } from '@/testing/services';

import { HistoryScreen } from './HistoryScreen';

// FlatList renders further rows from a timer.
jest.useFakeTimers();

const points = [buildPoint(), buildPoint({ id: 'point-2', name: 'Brook side' })];
const brookMeasurement = buildMeasurement({
  id: 'measurement-2',
  pointId: 'point-2',
  recordedAt: '2026-05-14T09:00:00.000Z',
});

const renderHistory = (...measurements) =>
  renderWithProviders(<HistoryScreen />, {
    seed: { points, measurements, prices: [buildPriceSet()] },
  });
const getRow = (name) => screen.getByRole('button', { name });
const pressButton = (name) =>
  act(async () => fireEvent.press(screen.getByRole('button', { name })));

test('an empty history leads to Measure', async () => {
  await renderHistory();
  expect(screen.getByText('No measurements yet — start from Measure.')).toBeOnTheScreen();

  await pressButton('Go to Measure');

  expect(getOpenedTab().name).toBe('Measure');
});

test('measurements are listed newest first, under today and their months', async () => {
  await renderHistory(brookMeasurement, buildMeasurement());

  expect(screen.getAllByRole('heading').map((heading) => heading.props.children)).toEqual([
    'History',
    'Today',
    'May 2026',
  ]);
});

test('a finished measurement shows its volume, and its value at the cached prices', async () => {
  await renderHistory(buildMeasurement({ result: buildResult({ valueEurHa: 1 }) }));

  expect(getRow(/200 m³\/ha · 9 530 €\/ha, Done/)).toBeOnTheScreen();
});

test('a failed measurement names its cause', async () => {
  await renderHistory(buildMeasurement({ status: 'failed', errorCode: 'too_dark' }));

  expect(getRow(/Too dark to see the trunks, Failed/)).toBeOnTheScreen();
});

test('an edit that has not been recalculated is marked', async () => {
  await renderHistory(
    buildMeasurement({ correction: { trees: buildResult().trees, meanHeightM: 22 } }),
  );

  expect(screen.getByText('Waiting for recalculation')).toBeOnTheScreen();
});

test('unsent recordings are counted in a banner', async () => {
  await renderHistory(buildMeasurement({ status: 'queued' }), brookMeasurement);

  expect(screen.getByText('1 recording to send')).toBeOnTheScreen();
});

test.each([
  ['unauthorized', 'Sign in'],
  ['account_deleted', 'Go to Account'],
])('an analysis that is blocked by the error %s offers "%s"', async (errorCode, name) => {
  const services = createTestServices();
  services.network.set(true);
  interceptRequests(services, /./, respondWithError(401, errorCode));
  const user = buildUser({ email: 'owner@example.fi' });
  const measurements = [buildMeasurement({ status: 'analysing' })];

  await renderWithProviders(<HistoryScreen />, {
    services,
    seed: { user, token: 'token', points, measurements },
  });

  expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
});

test('the filter hides the other points’ measurements', async () => {
  await renderHistory(buildMeasurement(), brookMeasurement);

  fireEvent.press(screen.getByRole('radio', { name: 'Brook side' }));

  expect(getRow(/Done/)).toHaveTextContent(/Brook side/);
});

test('a tap opens Result', async () => {
  await renderHistory(buildMeasurement());

  await pressButton(/Ridge pines/);

  expect(getTopScreen()).toEqual({ name: 'Result', params: { measurementId: 'measurement-1' } });
});

test.each(['longPress', 'accessibilityAction'])(
  '%s deletes a measurement after a confirmation',
  async (eventName) => {
    await renderHistory(buildMeasurement());

    fireEvent(getRow(/Ridge pines/), eventName);
    await pressButton('Delete');

    expect(await screen.findByText(/No measurements yet/)).toBeOnTheScreen();
  },
);

test('the confirmation names the offers that go with the measurement', async () => {
  const offers = [buildOffer({ standId: 'measurement:measurement-1' })];
  await renderWithProviders(<HistoryScreen />, {
    seed: { points, measurements: [buildMeasurement()], offers },
  });

  fireEvent(getRow(/Ridge pines/), 'longPress');

  expect(screen.getByText(/1 offer is deleted too/)).toBeOnTheScreen();
});

test('cancelling the confirmation keeps the measurement', async () => {
  await renderHistory(buildMeasurement());

  fireEvent(getRow(/Ridge pines/), 'longPress');
  await pressButton('Cancel');

  expect(getRow(/Ridge pines/)).toBeOnTheScreen();
});

test('a long history renders only its first rows', async () => {
  await renderHistory(
    ...Array.from({ length: 100 }, (_, index) =>
      buildMeasurement({ id: `measurement-${index}`, status: 'queued' }),
    ),
  );

  expect(screen.getAllByText('Queued').length).toBeLessThan(20);
});
