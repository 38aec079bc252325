import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { openTab } from '@/app/navigation';
import {
  buildMeasurement,
  buildOffer,
  buildPoint,
  buildStand,
  buildUser,
} from '@/testing/builders';
import { interceptRequests, rejectBodyContaining, respondWithError } from '@/testing/headlessApp';
import { getOpenedTab, getTopScreen, renderWithProviders } from '@/testing/renderWithProviders';
import { createTestServices } from '@/testing/services';

import { AccountScreen } from './AccountScreen';

async function renderAccount({ user: userOverrides = {}, isOnline = true, syncError = undefined }) {
  const user = buildUser({ email: 'owner@example.fi', plan: 'pro', ...userOverrides });
  const services = createTestServices();
  Object.assign(services.server.user, user);
  services.network.set(isOnline);
  if (syncError) interceptRequests(services, /sync/, respondWithError(...syncError));
  const seed = { user, token: 'token', points: [buildPoint()], measurements: [buildMeasurement()] };
  await renderWithProviders(<AccountScreen />, { services, seed });
}

const ENDED_SUBSCRIPTION = {
  active: false,
  productId: 'pro_yearly',
  expiresAt: '2026-12-31T12:00:00Z',
};

test.each([
  ['Up to date', {}],
  ['2 changes are not backed up yet', { isOnline: false }],
  ['Sync failed', { syncError: [503, 'unavailable'] }],
  ['Sign in again', { syncError: [401, 'unauthorized'] }],
  ['This account has been deleted', { syncError: [401, 'account_deleted'] }],
  ['Sign in to start the backup', { user: { email: null } }],
  ['Saved on this phone only', { user: { plan: 'free' } }],
  ['Pro has ended', { user: { plan: 'free', subscription: ENDED_SUBSCRIPTION } }],
])('the sync state is "%s" with %j', async (expectedText, options) => {
  await renderAccount(options);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('the deletion question says how many measurements go', async () => {
  await renderAccount({ isOnline: false });

  fireEvent.press(screen.getByRole('button', { name: 'Delete my data' }));

  expect(await screen.findByText(/That includes 1 measurement\./)).toBeOnTheScreen();
});

test('deletion asks for a sign-in when the token could not delete the cloud data', async () => {
  await renderAccount({ syncError: [401, 'unauthorized'] });
  await screen.findByText('Sign in again');

  fireEvent.press(screen.getByRole('button', { name: 'Delete my data' }));

  expect(await screen.findByText('Sign in first')).toBeOnTheScreen();
});

test('deleting the data offline refunds no measurement', async () => {
  await renderAccount({ user: { plan: 'free', freeUsed: 17 }, isOnline: false });

  fireEvent.press(screen.getByRole('button', { name: 'Delete my data' }));
  fireEvent.press(await screen.findByRole('button', { name: 'Delete everything' }));

  await screen.findByText(/^Your data is deleted/);
  expect(screen.getByText('Free plan · 3 of 20 left')).toBeOnTheScreen();
});

test('the last opened property is not reopened after a deletion', async () => {
  await renderAccount({ isOnline: false });
  act(() => openTab('Map', { propertyId: '182-403-2-15' }));

  fireEvent.press(screen.getByRole('button', { name: 'Delete my data' }));
  fireEvent.press(await screen.findByRole('button', { name: 'Delete everything' }));

  await waitFor(() => expect(getOpenedTab()).toEqual({ name: 'Measure' }));
});

describe('a record that the server rejects', () => {
  beforeEach(() => jest.spyOn(console, 'warn').mockImplementation());
  afterEach(() => console.warn.mockRestore());

  async function renderWithRejection(rejectedText) {
    const user = buildUser({ email: 'owner@example.fi', plan: 'pro' });
    const services = createTestServices();
    Object.assign(services.server.user, user);
    services.network.set(true);
    const { restore } = interceptRequests(services, /sync/, rejectBodyContaining(rejectedText));
    const records = {
      points: [buildPoint()],
      measurements: [buildMeasurement()],
      stands: [buildStand({ name: 'North slope' })],
      offers: [buildOffer()],
    };
    await renderWithProviders(<AccountScreen />, {
      services,
      seed: { user, token: 'token', ...records },
    });
    await screen.findByText('Partly synced');
    return { acceptEverything: restore };
  }

  test.each([
    ['PointDetail', 'Ridge pines', /^Ridge pines, The service did not accept this point/],
    ['Result', 'measurement-1', /^Ridge pines · 9 Jan 2027, .* not accept this measurement/],
    ['StandEstimate', 'North slope', /^North slope, The service did not accept this stand/],
    ['OfferEditor', 'Sawmill', /^Sawmill, The service did not accept this offer/],
  ])('is named in a row that opens %s', async (expectedScreen, rejectedText, name) => {
    await renderWithRejection(rejectedText);

    fireEvent.press(screen.getByRole('button', { name }));

    expect(getTopScreen().name).toBe(expectedScreen);
  });

  test('is sent again by Sync now', async () => {
    const { acceptEverything } = await renderWithRejection('Sawmill');
    acceptEverything();

    fireEvent.press(screen.getByRole('button', { name: 'Sync now' }));

    expect(await screen.findByText('Up to date')).toBeOnTheScreen();
  });
});
