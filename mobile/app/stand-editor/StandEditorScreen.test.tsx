import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { useStands } from '@/hooks/useRecords';
import { renderWithProviders } from '@/testing/renderWithProviders';
import { buildPineGroup, buildPineRecords, GROUP_STAND_ID } from '@/testing/stands';

import { StandEditorScreen } from './StandEditorScreen';

// FlatList renders further rows from a timer.
jest.useFakeTimers();

/** Returns a function that lists the stored stands. */
async function renderEditor(standId?: string) {
  const onStands = jest.fn();
  function Editor() {
    onStands(useStands());
    return <StandEditorScreen standId={standId} />;
  }
  await renderWithProviders(<Editor />, {
    seed: standId ? buildPineGroup() : buildPineRecords([20, 24]),
  });
  return () => onStands.mock.lastCall[0];
}

const pressButton = (name: string) => fireEvent.press(screen.getByRole('button', { name }));

test('creates a group of the chosen points', async () => {
  const getStands = await renderEditor();
  fireEvent.changeText(screen.getByLabelText('Name'), ' Ridge ');
  fireEvent.changeText(screen.getByLabelText('Area of the stand'), '1,5 ha');
  fireEvent.press(screen.getByRole('checkbox', { name: /^Point 2/ }));
  pressButton('Save');
  await waitFor(() =>
    expect(getStands()).toMatchObject([{ name: 'Ridge', areaHa: 1.5, pointIds: ['point-2'] }]),
  );
});

test('names everything that is missing', async () => {
  await renderEditor();
  pressButton('Save');
  expect(screen.getByText('Give the group a name.')).toBeVisible();
  expect(screen.getByText('Enter a number.')).toBeVisible();
  expect(screen.getByText('Choose at least one point.')).toBeVisible();
});

test('keeps the sale settings when the points change', async () => {
  const getStands = await renderEditor(GROUP_STAND_ID);
  fireEvent.press(screen.getByRole('checkbox', { name: /^Point 1/ }));
  pressButton('Save');
  await waitFor(() =>
    expect(getStands()).toMatchObject([
      { fellingMethod: 'final_felling', pointIds: ['point-2', 'point-3'] },
    ]),
  );
});

test('deletes the group but not its points', async () => {
  const getStands = await renderEditor(GROUP_STAND_ID);
  pressButton('Delete group');
  pressButton('Delete');
  await waitFor(() => expect(getStands()).toEqual([]));
  expect(screen.getAllByRole('checkbox')).toHaveLength(3);
});
