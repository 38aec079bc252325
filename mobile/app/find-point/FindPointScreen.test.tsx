import { act, screen, userEvent } from '@testing-library/react-native';

import { createSamplePoint } from '@/dev/scenarios/sampleRecords';
import { renderWithProviders } from '@/testing/renderWithProviders';

import { FindPointScreen } from './FindPointScreen';

const POINT = createSamplePoint({ eastM: 60, northM: 80 });
const renderFindPoint = () =>
  renderWithProviders(<FindPointScreen pointId={POINT.id} />, { seed: { points: [POINT] } });

test('it shows the distance and the direction', async () => {
  await renderFindPoint();
  expect(screen.getByText('100 m north-east')).toBeOnTheScreen();
});

test('walking to the point enables Measure again', async () => {
  const { services } = await renderFindPoint();
  expect(screen.getByRole('button', { name: 'Measure again' })).toBeDisabled();
  act(() => services.location.setFix({ position: POINT, accuracyM: 6 }));
  expect(screen.getByRole('button', { name: 'Measure again' })).toBeEnabled();
});

test('it keeps a note for the marker', async () => {
  await renderFindPoint();
  await userEvent.press(screen.getByRole('button', { name: /Describe the marker/ }));
  await userEvent.paste(screen.getByLabelText('Marker on the ground'), 'orange stake');
  await userEvent.press(screen.getByRole('button', { name: 'Save' }));
  expect(screen.getByText('orange stake')).toBeOnTheScreen();
});
