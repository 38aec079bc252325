import { act, screen, userEvent } from '@testing-library/react-native';

import { useAnalysis } from '@/hooks/useAnalysis';
import { buildMeasurement, buildPoint, buildResult } from '@/testing/builders';
import { renderWithProviders } from '@/testing/renderWithProviders';

import { HeightScreen } from './HeightScreen';

const { trees } = buildResult();
const pressButton = (name) => userEvent.press(screen.getByRole('button', { name }));

async function renderHeight(correction) {
  const reportCorrection = jest.fn();
  function ObservedScreen() {
    reportCorrection(useAnalysis('measurement-1').analysis?.correction);
    return <HeightScreen measurementId="measurement-1" />;
  }
  const { services } = await renderWithProviders(<ObservedScreen />, {
    seed: { points: [buildPoint()], measurements: [buildMeasurement({ correction })] },
  });
  return { motion: services.motion, getCorrection: () => reportCorrection.mock.lastCall[0] };
}

async function saveTypedHeight(text) {
  await userEvent.paste(screen.getByDisplayValue(''), text);
  await pressButton('Save changes');
}

async function sightTree(motion, { baseTiltDeg, topTiltDeg }) {
  await userEvent.press(screen.getByRole('radio', { name: 'Measure a tree' }));
  await userEvent.paste(screen.getByDisplayValue(''), '20');
  await pressButton('Aim at the tree');
  await act(async () => motion.emitTurn(30, { tiltDeg: baseTiltDeg }));
  await pressButton('Mark the base');
  await act(async () => motion.emitTurn(30, { tiltDeg: topTiltDeg }));
  // Pressing the button jolts the phone.
  await act(async () => motion.emitSample({ tiltDeg: topTiltDeg - 5 }));
  await pressButton('Mark the top');
}

test('a typed height keeps the other corrections', async () => {
  const correction = { trees: trees.slice(1), confirmedSpecies: ['pine'] };
  const { getCorrection } = await renderHeight(correction);
  await saveTypedHeight('21,5');
  expect(getCorrection()).toMatchObject({
    trees: { length: 19 },
    confirmedSpecies: ['pine'],
    meanHeightM: 21.5,
  });
});

test('a height above 50 m is rejected', async () => {
  const { getCorrection } = await renderHeight();
  await saveTypedHeight('215');
  expect(screen.getByText('Enter at most 50 m.')).toBeOnTheScreen();
  expect(getCorrection()).toBeUndefined();
});

test('a measured tree replaces a typed height', async () => {
  const { motion, getCorrection } = await renderHeight({ trees, meanHeightM: 18 });
  await sightTree(motion, { baseTiltDeg: 86, topTiltDeg: 135 });
  await pressButton('Save changes');
  expect(getCorrection().measuredTree).toEqual({ treeId: 11, heightM: 21.4 });
  expect(getCorrection().meanHeightM).toBeUndefined();
});

test('a top below the base cannot be saved', async () => {
  const { motion } = await renderHeight();
  await sightTree(motion, { baseTiltDeg: 130, topTiltDeg: 86 });
  expect(screen.getByText(/The top was not above the base/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Save changes' })).toBeNull();
});

test('going back to the estimate leaves nothing to recalculate', async () => {
  const { getCorrection } = await renderHeight({ trees, meanHeightM: 18 });
  await pressButton('Go back to the estimate');
  expect(getCorrection()).toBeUndefined();
});

test('a deleted measurement is reported', async () => {
  await renderWithProviders(<HeightScreen measurementId="measurement-1" />);
  expect(screen.getByText('This measurement has been deleted')).toBeOnTheScreen();
});
