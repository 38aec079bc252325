import { act, fireEvent, screen } from '@testing-library/react-native';
import { useEffect } from 'react';

import { useActions } from '@/hooks/useActions';
import { useProfile } from '@/hooks/useProfile';
import { buildMeasurement, buildPoint, buildPriceSet, buildResult } from '@/testing/builders';
import { interceptRequests, respondWithError } from '@/testing/headlessApp';
import { getTopScreen, renderWithProviders } from '@/testing/renderWithProviders';

import { ResultScreen } from './ResultScreen';

const measurementId = 'measurement-1';

function ResultWithProgress({ progress }) {
  const profile = useProfile();
  useEffect(() => profile.progress.setState({ [measurementId]: progress }), [profile, progress]);
  return <ResultScreen measurementId={measurementId} />;
}

function renderResult(overrides = {}, { prices = [buildPriceSet()], progress = {} } = {}) {
  return renderWithProviders(<ResultWithProgress progress={progress} />, {
    seed: { points: [buildPoint()], measurements: [buildMeasurement(overrides)], prices },
  });
}

const getButton = (name) => screen.getByRole('button', { name });
const pressButton = (name) => act(async () => fireEvent.press(getButton(name)));
const typeArea = (text) =>
  act(async () => fireEvent.changeText(screen.getByLabelText('Stand area'), text));

describe('a finished result', () => {
  test('shows each figure with its name and unit', async () => {
    await renderResult();

    for (const name of [
      /^Stumpage value 9 530 €\/ha/,
      'Volume 200 m³/ha',
      'Basal area 20 m²/ha',
      'Mean diameter 25 cm',
      'Trunks 407 /ha',
    ]) {
      expect(getButton(name)).toBeOnTheScreen();
    }
  });

  test('states that the figures are estimates', async () => {
    await renderResult();

    expect(screen.getByText(/estimates, not an official appraisal/)).toBeOnTheScreen();
  });

  test('explains a figure when it is tapped', async () => {
    await renderResult();

    await pressButton(/^Basal area/);

    expect(screen.getByText(/How dense the forest is/)).toBeOnTheScreen();
  });

  test('shows a dash for the value without prices', async () => {
    await renderResult({}, { prices: [] });

    expect(getButton(/^Stumpage value —/)).toBeOnTheScreen();
  });

  test('does not mark recent prices as stale', async () => {
    await renderResult();

    expect(screen.queryByText(/Prices from/)).toBeNull();
  });

  test('names the source of a price that fell back to another month', async () => {
    const priceSet = buildPriceSet();
    priceSet.prices[0].period = '2026-09';
    await renderResult({}, { prices: [priceSet] });

    await pressButton(/^Prices used/);

    expect(screen.getByText('whole country, September 2026')).toBeOnTheScreen();
  });

  test('shows the analysis’s warnings', async () => {
    await renderResult({ result: buildResult({ warnings: ['steep_ground'] }) });

    expect(screen.getByText('Steep or uneven ground')).toBeOnTheScreen();
  });

  test('shows a general text for a warning from a newer server', async () => {
    await renderResult({ result: buildResult({ warnings: ['future_warning'] }) });

    expect(screen.getByText('The result is less certain than usual')).toBeOnTheScreen();
  });

  test('says that an offline edit is not in the figures yet', async () => {
    await renderResult({ correction: { trees: buildResult().trees, meanHeightM: 22 } });

    expect(screen.getByText(/figures do not include them yet/)).toBeOnTheScreen();
  });

  test('names the cause of a rejected edit, and links to its editor', async () => {
    const measuredTree = { treeId: 1, heightM: 49 };
    const { services } = await renderResult({
      correction: { trees: buildResult().trees, measuredTree },
    });
    interceptRequests(services, /recalculations/, respondWithError(400, 'invalid_correction'));

    await act(async () => services.network.set(true));
    await screen.findByText(/so tall for its diameter/);
    await pressButton('Correct the height');

    expect(getTopScreen().name).toBe('Height');
  });

  test('follows a stand area that is changed elsewhere', async () => {
    function ResultWithAreaChange() {
      const { updateMeasurement } = useActions();
      useEffect(() => void updateMeasurement(measurementId, { areaHa: 4.2 }), [updateMeasurement]);
      return <ResultScreen measurementId={measurementId} />;
    }

    await renderWithProviders(<ResultWithAreaChange />, {
      seed: { points: [buildPoint()], measurements: [buildMeasurement({ areaHa: 1 })] },
    });

    expect(await screen.findByText(/^840 m³/)).toBeOnTheScreen();
  });

  test('rounds the stand totals once, from unrounded figures', async () => {
    await renderResult();

    await typeArea('4,2');

    expect(screen.getByText('840 m³ · 40 010 €')).toBeOnTheScreen();
  });

  test('keeps the last valid stand area over a restart', async () => {
    const { services, unmount } = await renderResult();
    await typeArea('4,2');
    await typeArea('4,2,');

    unmount();
    await renderWithProviders(<ResultScreen measurementId={measurementId} />, { services });

    expect(screen.getByLabelText('Stand area')).toHaveDisplayValue('4.2');
  });

  test.each([
    ['Compare', 'Compare', { measurementId }],
    [/^Check trees/, 'CountedTrees', { measurementId }],
    [/^Mean height 20 m, Estimated from the diameters/, 'Height', { measurementId }],
    [/^Sale estimate/, 'SaleEstimate', { standId: 'measurement:measurement-1' }],
    [/^Point details/, 'PointDetail', { pointId: 'point-1' }],
  ])('links from %s to %s', async (label, name, params) => {
    await renderResult();

    await pressButton(label);

    expect(getTopScreen()).toEqual({ name, params });
  });
});

describe('a pending result', () => {
  test('shows the upload’s progress', async () => {
    await renderResult({ status: 'uploading' }, { progress: { sentBytes: 9e6, totalBytes: 18e6 } });

    expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 50 });
  });

  test('shows no running step when the phone has no space for the result', async () => {
    await renderResult({ status: 'analysing' }, { progress: { isStorageFull: true } });

    expect(screen.getByText(/The result is ready/)).toBeOnTheScreen();
    expect(screen.queryByRole('listitem', { busy: true })).toBeNull();
  });

  test('shows the running step of the analysis', async () => {
    await renderResult({ status: 'analysing' }, { progress: { step: 'detecting' } });

    expect(screen.getByRole('listitem', { busy: true })).toHaveTextContent('Finding the trees');
  });
});

describe('a failed result', () => {
  test('says what to do, and offers a retake', async () => {
    await renderResult({ status: 'failed', errorCode: 'too_dark' });

    expect(screen.getByText(/Record again in daylight/)).toBeOnTheScreen();
    expect(getButton('Retake')).toBeOnTheScreen();
  });

  test('is queued again by Retry', async () => {
    await renderResult({ status: 'failed', errorCode: 'analysis_failed' });

    await pressButton('Retry');

    expect(await screen.findByText('Queued')).toBeOnTheScreen();
  });

  test('can be confirmed as a treeless spot', async () => {
    await renderResult({ status: 'failed', errorCode: 'no_trees' });

    await pressButton('Yes, count it as zero');

    expect(await screen.findByText('0 m³/ha')).toBeOnTheScreen();
  });
});
