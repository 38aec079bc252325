import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildUser } from '@/testing/builders';
import { renderWithProviders } from '@/testing/renderWithProviders';
import { createTestServices } from '@/testing/services';

import { UnreadableRecordsBanner } from './UnreadableRecordsBanner';

beforeAll(() => jest.spyOn(console, 'warn').mockImplementation());

async function renderWithCorruptOffer(plan) {
  const services = createTestServices();
  await services.keyValueStorage.setItems([['profiles/user-1/offers/offer-1', '{']]);
  const seed = { user: buildUser({ email: 'owner@example.fi', plan }), token: 'token' };
  await renderWithProviders(<UnreadableRecordsBanner />, { services, seed });
}

const pressButton = (name) =>
  act(async () => fireEvent.press(screen.getByRole('button', { name })));

test('reports a corrupt record until it is removed', async () => {
  await renderWithCorruptOffer('free');
  expect(screen.getByText('1 saved item is damaged')).toBeOnTheScreen();

  await pressButton('Remove the damaged item');

  expect(screen.queryByText('1 saved item is damaged')).toBeNull();
});

test('offers the backup with Pro, also offline', async () => {
  await renderWithCorruptOffer('pro');

  await pressButton('Restore from backup');

  expect(screen.getByText('Your backup is fetched when you have a connection.')).toBeOnTheScreen();
});
