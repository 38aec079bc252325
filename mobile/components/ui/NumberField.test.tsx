import { fireEvent, screen } from '@testing-library/react-native';

import { useNumberInput } from '@/hooks/useNumberInput';
import { renderWithProviders } from '@/testing/renderWithProviders';

import { NumberField } from './NumberField';

function HeightField() {
  return <NumberField label="Height" input={useNumberInput({ min: 2, max: 50, unit: 'm' })} />;
}

test('an unfinished number shows no error while it is typed', async () => {
  await renderWithProviders(<HeightField />);

  fireEvent.changeText(screen.getByLabelText('Height'), '1');

  expect(screen.queryByRole('alert')).toBeNull();
});

test('leaving an invalid field names the cause and keeps the text', async () => {
  await renderWithProviders(<HeightField />);

  fireEvent.changeText(screen.getByLabelText('Height'), '215');
  fireEvent(screen.getByLabelText('Height'), 'blur');

  expect(screen.getByRole('alert')).toHaveTextContent('Enter at most 50 m.');
  expect(screen.getByLabelText('Height')).toHaveDisplayValue('215');
});

test('the button above the iOS number pad is translated', async () => {
  await renderWithProviders(<HeightField />, { seed: { settings: { locale: 'fi' } } });

  expect(screen.getByLabelText('Height')).toHaveProp('inputAccessoryViewButtonLabel', 'Valmis');
});
