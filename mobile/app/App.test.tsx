import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

import { seedAppData } from '@/dev/scenarios/seed';
import * as valuation from '@/domain/valuation';
import { buildMeasurement, buildPoint } from '@/testing/builders';
import { createTestServices } from '@/testing/services';

import { App } from './App';
import { openTab, pushScreen, resetNavigation } from './navigation/navigationStore';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// The tab navigator and FlatList update their state from timers.
jest.useFakeTimers();

const openResult = () => act(async () => pushScreen('Result', { measurementId: 'measurement-1' }));
const pressBack = () =>
  act(async () => fireEvent.press(screen.getByRole('button', { name: 'Back' })));

async function startApp(settings = {}) {
  const services = createTestServices();
  await seedAppData(services, {
    settings,
    points: [buildPoint()],
    measurements: [buildMeasurement()],
  });
  render(<App services={services} />);
  await screen.findAllByRole('button', {}, { timeout: 30_000 });
}

beforeEach(resetNavigation);
afterEach(() => jest.restoreAllMocks());

test('the first launch shows Sign-in, and the tabs after it', async () => {
  await startApp({ hasSeenSignIn: false });
  expect(screen.queryByRole('tab')).toBeNull();

  fireEvent.press(screen.getByRole('button', { name: 'Continue without account' }));

  expect(await screen.findAllByRole('tab', {}, { timeout: 30_000 })).toHaveLength(4);
});

test('the app starts in the stored language', async () => {
  await startApp({ locale: 'fi' });

  expect(screen.getByRole('tab', { name: 'Mittaa' })).toBeSelected();
});

test('a covered screen is hidden from screen readers', async () => {
  await startApp();

  await openResult();

  expect(screen.queryByRole('tab')).toBeNull();
});

test('a covered screen keeps its state', async () => {
  await startApp();
  await act(async () => openTab('History'));
  fireEvent.press(screen.getByRole('radio', { name: 'Ridge pines' }));

  await openResult();
  await pressBack();

  expect(screen.getByRole('radio', { name: 'Ridge pines' })).toBeChecked();
});

test('a double tap opens a screen once', async () => {
  await startApp();
  await openResult();
  await openResult();

  await pressBack();

  expect(screen.getByRole('tab', { name: 'Measure' })).toBeOnTheScreen();
});

test('openTab applies its parameters to a tab that is already mounted', async () => {
  await startApp();
  await act(async () => openTab('History'));
  await openResult();

  await act(async () => openTab('History', { pointId: 'point-1' }));

  expect(screen.getByRole('radio', { name: 'Ridge pines' })).toBeChecked();
});

test('Android Back closes the top screen', async () => {
  await startApp();
  jest.replaceProperty(Platform, 'OS', 'android');
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  await openResult();
  const [, handleBack] = addListener.mock.lastCall;

  await act(async () => expect(handleBack()).toBe(true));

  expect(screen.getByRole('tab', { name: 'Measure' })).toBeOnTheScreen();
});

test('a rendering error shows a recovery screen and loses no measurement', async () => {
  await startApp();
  jest.spyOn(console, 'error').mockImplementation(() => {});
  jest.spyOn(valuation, 'sumVolumePerHa').mockImplementation(() => {
    throw new Error('Injected rendering error.');
  });
  await openResult();

  fireEvent.press(screen.getByRole('button', { name: 'Back to the start' }));
  fireEvent.press(await screen.findByRole('tab', { name: 'History' }, { timeout: 30_000 }));

  expect(await screen.findByRole('button', { name: /Ridge pines.*Done/ })).toBeOnTheScreen();
});
