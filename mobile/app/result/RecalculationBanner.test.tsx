import { act, screen } from '@testing-library/react-native';

import { renderWithProviders } from '@/testing/renderWithProviders';

import { RecalculationBanner } from './RecalculationBanner';

jest.useFakeTimers();

test('online, a recalculation is explained only once it is delayed', async () => {
  const { services } = await renderWithProviders(<RecalculationBanner />);
  await act(async () => services.network.set(true));
  expect(screen.queryByText(/Your changes are saved/)).toBeNull();

  await act(() => jest.advanceTimersByTimeAsync(4000));

  expect(screen.getByText(/Hahlo keeps trying/)).toBeOnTheScreen();
});
