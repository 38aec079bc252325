import { act, fireEvent, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { useMeasurement } from '@/hooks/useRecords';
import { buildMeasurement, buildPoint } from '@/testing/builders';
import { buildMixedResult } from '@/testing/mixedResult';
import { buildCompartment, buildProperty, serveProperty } from '@/testing/properties';
import { renderWithProviders } from '@/testing/renderWithProviders';
import { createTestServices } from '@/testing/services';

import { SpeciesQuestion } from './SpeciesQuestion';

const result = buildMixedResult();

function QuestionWithAnswer() {
  const { confirmedSpecies } = useMeasurement('measurement-1');
  return (
    <>
      <SpeciesQuestion measurementId="measurement-1" />
      <Text>Answer: {confirmedSpecies?.join() ?? 'none'}</Text>
    </>
  );
}

const renderQuestion = (seed = {}, services = undefined) =>
  renderWithProviders(<QuestionWithAnswer />, {
    services,
    seed: { points: [buildPoint()], measurements: [buildMeasurement({ result })], ...seed },
  });
const pressControl = (role, name) =>
  act(async () => fireEvent.press(screen.getByRole(role, { name })));

test.each([
  ['en', 'Mostly pine, some birch. Is that right?'],
  ['fi', 'Pääosin mäntyä, seassa koivua. Pitääkö paikkansa?'],
])('the question in %s is %p', async (locale, expected) => {
  await renderQuestion({ settings: { locale } });

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test('Yes confirms the species that the analysis found', async () => {
  await renderQuestion();

  await pressControl('button', 'Yes');

  expect(await screen.findByText('Answer: pine,birch')).toBeOnTheScreen();
});

test('the other species rank in the order they are tapped', async () => {
  await renderQuestion();

  await pressControl('button', 'Change');
  await pressControl('radio', 'Spruce');
  await pressControl('checkbox', 'Birch');
  await pressControl('checkbox', 'Pine');
  await pressControl('button', 'Save');

  expect(await screen.findByText('Answer: spruce,birch,pine')).toBeOnTheScreen();
});

test('the question follows tree edits that wait for recalculation', async () => {
  const trees = result.trees.map((tree) => ({
    ...tree,
    species: 'spruce',
    isSpeciesUserSet: true,
  }));

  await renderQuestion({ measurements: [buildMeasurement({ result, correction: { trees } })] });

  expect(await screen.findByText('Only spruce. Is that right?')).toBeOnTheScreen();
});

test('the point’s last confirmed answer is offered when its main species differs', async () => {
  const earlierMeasurement = buildMeasurement({
    id: 'measurement-0',
    recordedAt: '2026-01-09T09:00:00.000Z',
    correction: { trees: result.trees, confirmedSpecies: ['spruce', 'birch'] },
  });
  await renderQuestion({ measurements: [buildMeasurement({ result }), earlierMeasurement] });

  await pressControl('button', 'Use “Mostly spruce, some birch”');

  expect(await screen.findByText('Answer: spruce,birch')).toBeOnTheScreen();
});

test('another official main species is mentioned but not applied', async () => {
  const services = createTestServices();
  const compartment = buildCompartment({ mainSpecies: 'spruce' });
  serveProperty(services, buildProperty({ compartments: [compartment] }));

  await renderQuestion(
    { points: [buildPoint({ propertyId: compartment.propertyId, compartmentId: compartment.id })] },
    services,
  );

  expect(
    await screen.findByText('The Forest Centre lists spruce as the main species here.'),
  ).toBeOnTheScreen();
  expect(screen.getByText('Answer: none')).toBeOnTheScreen();
});
