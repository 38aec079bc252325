import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildMeasurement, buildPoint } from '@/testing/builders';
import { buildMixedResult } from '@/testing/mixedResult';
import { renderWithProviders } from '@/testing/renderWithProviders';

import { CountedTreesScreen } from './CountedTreesScreen';

const result = buildMixedResult();

async function renderTrees(overrides = {}) {
  const rendered = await renderWithProviders(<CountedTreesScreen measurementId="measurement-1" />, {
    seed: { points: [buildPoint()], measurements: [buildMeasurement({ result, ...overrides })] },
  });
  await screen.findByText('Tree 1');
  return rendered;
}

const pressControl = (role, name) =>
  act(async () => fireEvent.press(screen.getByRole(role, { name })));

test('a borderline tree counts for half', async () => {
  await renderTrees();

  await pressControl('radio', 'Borderline');

  expect(screen.getByText('19 trees · 1 borderline · 19.5 m²/ha')).toBeOnTheScreen();
});

test('Undo takes back the latest edit only', async () => {
  await renderTrees();
  await pressControl('radio', 'Spruce');
  await pressControl('radio', 'Not counted');

  await pressControl('button', 'Undo');

  expect(screen.getByRole('radio', { name: 'Counted' })).toBeChecked();
  expect(screen.getByRole('radio', { name: 'Spruce' })).toBeChecked();
});

test('stepping back from the first tree selects the last', async () => {
  await renderTrees();

  await pressControl('button', 'Previous tree');

  expect(screen.getByText('Tree 20')).toBeOnTheScreen();
});

test('a diameter can be typed with a decimal comma', async () => {
  await renderTrees();
  await pressControl('button', 'Diameter 25 cm');

  fireEvent.changeText(screen.getByLabelText('Diameter'), '31,5');
  await pressControl('button', 'Done');

  expect(screen.getByText('Diameter 31.5 cm')).toBeOnTheScreen();
});

test('an added tree is counted and selected', async () => {
  await renderTrees();

  await pressControl('button', 'Add a missed tree');
  await pressControl('button', 'Add tree');

  expect(screen.getByText('21 trees · 21 m²/ha')).toBeOnTheScreen();
  expect(screen.getByText('Added by you')).toBeOnTheScreen();
});

test('Back asks before discarding edits', async () => {
  await renderTrees();
  await pressControl('radio', 'Spruce');

  await pressControl('button', 'Back');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('a reset restores the analysis’s trees', async () => {
  await renderTrees({
    correction: { trees: result.trees.map((tree) => ({ ...tree, tallyWeight: 0.5 })) },
  });

  await pressControl('button', 'Reset to the analysis');
  await pressControl('button', 'Reset');

  expect(await screen.findByText('20 trees · 20 m²/ha')).toBeOnTheScreen();
});

test('a failed save names the cause and keeps the edits', async () => {
  const { services } = await renderTrees();
  await pressControl('radio', 'Spruce');
  services.controls.setState({ isDiskFull: true });

  await pressControl('button', 'Save changes');

  expect(await screen.findByText(/storage is full/)).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Spruce' })).toBeChecked();
});
