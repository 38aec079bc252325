import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { Modal } from 'react-native';

import { IsOnTopContext } from '@/app/navigation/screenContext';
import { renderWithProviders } from '@/testing/renderWithProviders';

import { showExplanation } from './feedback/feedbackStore';
import { Sheet } from './Sheet';

test('a dialog opened from a sheet is drawn inside the sheet’s own modal', async () => {
  await renderWithProviders(<Sheet isOpen title="Prices" onClose={jest.fn()} />);

  act(() => showExplanation({ title: 'Basal area' }));

  expect(within(screen.UNSAFE_getByType(Modal)).getByText('Basal area')).toBeOnTheScreen();
});

test('Android Back closes the dialog before the sheet', async () => {
  const onClose = jest.fn();
  await renderWithProviders(<Sheet isOpen title="Prices" onClose={onClose} />);
  act(() => showExplanation({ title: 'Basal area' }));

  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');

  expect(screen.queryByText('Basal area')).toBeNull();
  expect(onClose).not.toHaveBeenCalled();
});

test('a sheet is hidden while its screen is covered', async () => {
  await renderWithProviders(
    <IsOnTopContext value={false}>
      <Sheet isOpen title="Prices" onClose={jest.fn()} />
    </IsOnTopContext>,
  );

  expect(screen.queryByText('Prices')).toBeNull();
});
