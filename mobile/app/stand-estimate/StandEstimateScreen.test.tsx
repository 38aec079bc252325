import { fireEvent, screen } from '@testing-library/react-native';

import { buildMeasurement } from '@/testing/builders';
import { getTopScreen, renderWithProviders } from '@/testing/renderWithProviders';
import { buildPineGroup, GROUP_STAND_ID, TREELESS } from '@/testing/stands';
import type { Measurement } from '@/types/api';

import { StandEstimateScreen } from './StandEstimateScreen';

const GROUP = buildPineGroup();

function renderStand(measurements = GROUP.measurements, standId = GROUP_STAND_ID) {
  return renderWithProviders(<StandEstimateScreen standId={standId} />, {
    seed: { ...GROUP, measurements },
  });
}

/** Keeps the plots of 200 and 240 m³/ha. */
function replaceThirdMeasurement(overrides: Partial<Measurement>) {
  return [
    ...GROUP.measurements.slice(0, 2),
    buildMeasurement({ id: 'third', pointId: 'point-3', ...overrides }),
  ];
}

test('shows the mean, its interval and the total', async () => {
  await renderStand();
  expect(await screen.findByText('Likely between 141 and 339 m³/ha')).toBeVisible();
  expect(screen.getByText('480 m³')).toBeVisible();
  expect(screen.getByText(/covers sampling only/)).toBeVisible();
});

test('leads from the number of missing points to the suggested spots', async () => {
  await renderStand();
  fireEvent.press(await screen.findByText(/^11 more points for ±10%/));
  expect(getTopScreen()).toEqual({ name: 'SuggestedPoints', params: { standId: GROUP_STAND_ID } });
});

test('describes each bar of the diameter distribution', async () => {
  await renderStand();
  expect(await screen.findByLabelText('25–30 cm: 489 trunks/ha')).toBeVisible();
});

test('leaves out a result older than two years', async () => {
  await renderStand(replaceThirdMeasurement({ recordedAt: '2024-06-01T09:00:00Z' }));
  expect(await screen.findByText('220 m³/ha')).toBeVisible();
  expect(screen.getByText('More than two years old')).toBeVisible();
});

test('counts a treeless spot as zero once it is confirmed', async () => {
  await renderStand(replaceThirdMeasurement(TREELESS));
  fireEvent.press(await screen.findByText('Count it as zero'));
  expect(await screen.findByText('147 m³/ha')).toBeVisible();
});

test('says what an unmeasured stand is waiting for', async () => {
  await renderStand([buildMeasurement({ status: 'queued' })]);
  expect(await screen.findByText('No current measurements here')).toBeVisible();
  expect(screen.getByText('Waiting for analysis')).toBeVisible();
});

test('says when the group has been deleted', async () => {
  await renderStand([], 'group:deleted');
  expect(screen.getByText('This stand has been deleted')).toBeVisible();
});
