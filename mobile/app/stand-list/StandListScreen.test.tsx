import { fireEvent, screen } from '@testing-library/react-native';

import { seedRejectedEdit } from '@/testing/rejectedEdit';
import { getTopScreen, renderWithProviders } from '@/testing/renderWithProviders';
import { buildPineGroup, buildPineRecords, GROUP_STAND_ID } from '@/testing/stands';

import { StandListScreen } from './StandListScreen';

// FlatList renders further rows from a timer.
jest.useFakeTimers();

test('opens a group’s estimate', async () => {
  await renderWithProviders(<StandListScreen />, { seed: buildPineGroup() });
  fireEvent.press(screen.getByRole('button', { name: /^North slope · 2 ha · 3 points · 240 m³/ }));
  expect(getTopScreen()).toEqual({ name: 'StandEstimate', params: { standId: GROUP_STAND_ID } });
});

test('lists a measured compartment whose property is not on the phone', async () => {
  const seed = buildPineRecords([20], { point: { propertyId: '1-2-3-4', compartmentId: '7' } });
  await renderWithProviders(<StandListScreen />, { seed });
  expect(await screen.findByText('A compartment of 1-2-3-4')).toBeVisible();
});

test('says how to get a first stand', async () => {
  await renderWithProviders(<StandListScreen />);
  expect(screen.getByText('No stands yet')).toBeVisible();
});

test('marks a stand that has a rejected edit', async () => {
  const services = await seedRejectedEdit(buildPineGroup());
  await renderWithProviders(<StandListScreen />, { services });
  expect(screen.getByText('Edit needs correcting')).toBeVisible();
});
