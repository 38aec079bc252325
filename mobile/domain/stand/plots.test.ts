import { buildResult, buildStoredMeasurement, buildTree, TEST_TIME } from '@/testing/builders';
import { buildPlot, TREELESS } from '@/testing/stands';
import type { Measurement } from '@/types/api';

import { attachTrees, needsSpeciesAnswer, selectPlots, summarizeConfirmation } from './plots';

/** Selects from one point's measurements, given newest first. */
function selectFromPoint(...measurements: Partial<Measurement>[]) {
  const history = {
    point: buildPlot().point,
    measurements: measurements.map(buildStoredMeasurement),
  };
  const { plots, exclusions } = selectPlots([history], new Date(TEST_TIME));
  return {
    ids: plots.map(({ measurement }) => measurement.id),
    reasons: exclusions.map(({ reason }) => reason),
  };
}

describe('selectPlots', () => {
  test('takes only the latest result of a point', () => {
    expect(selectFromPoint({ id: 'new' }, { id: 'old' })).toEqual({ ids: ['new'], reasons: [] });
  });

  test('keeps the previous result while a newer recording is queued', () => {
    expect(selectFromPoint({ status: 'queued' }, { id: 'old' })).toEqual({
      ids: ['old'],
      reasons: [],
    });
  });

  test('keeps a result that is exactly two years old', () => {
    expect(selectFromPoint({ recordedAt: '2025-01-09T10:00:00Z' }).ids).toHaveLength(1);
  });

  test.each<[string, Partial<Measurement>]>([
    ['outdated', { recordedAt: '2025-01-09T09:59:59Z' }],
    ['pending', { status: 'analysing' }],
    ['failed', { status: 'failed', errorCode: 'too_dark' }],
    ['treeless', TREELESS],
  ])('excludes a point as %s', (reason, measurement) => {
    expect(selectFromPoint(measurement)).toEqual({ ids: [], reasons: [reason] });
  });

  test('a confirmed treeless measurement replaces the result from before a felling', () => {
    const felled = { ...TREELESS, id: 'felled', isTreelessConfirmed: true };
    expect(selectFromPoint(felled, { id: 'old' })).toEqual({ ids: ['felled'], reasons: [] });
  });

  test('reports an unconfirmed treeless measurement beside the earlier result', () => {
    expect(selectFromPoint(TREELESS, { id: 'old' })).toEqual({
      ids: ['old'],
      reasons: ['treeless'],
    });
  });

  test('a treeless confirmation does not turn another failure into zero', () => {
    expect(
      selectFromPoint({ status: 'failed', errorCode: 'too_dark', isTreelessConfirmed: true }).ids,
    ).toEqual([]);
  });
});

describe('attachTrees', () => {
  const selection = { plots: [buildPlot()], exclusions: [] };

  test('takes the counted trees of the corrected result', () => {
    const trees = [buildTree({ id: 1, tallyWeight: 0.5 }), buildTree({ id: 2, tallyWeight: 0 })];
    const analyses = new Map([
      ['measurement-1', { result: buildResult(), correctedResult: buildResult({ trees }) }],
    ]);
    expect(attachTrees(selection, analyses).plots[0].trees).toEqual([trees[0]]);
  });

  test('excludes a plot whose tree list is unreadable', () => {
    expect(attachTrees(selection, new Map())).toMatchObject({
      plots: [],
      exclusions: [{ reason: 'unreadable' }],
    });
  });
});

describe('species confirmation', () => {
  test('a treeless plot needs no answer', () => {
    expect(needsSpeciesAnswer(buildPlot(TREELESS))).toBe(false);
  });

  test('lists each confirmed species once', () => {
    const plots = [
      buildPlot({ correction: { trees: [], confirmedSpecies: ['pine', 'birch'] } }),
      buildPlot({ correction: { trees: [], confirmedSpecies: ['pine'] } }),
      buildPlot(),
      buildPlot(TREELESS),
    ];
    expect(summarizeConfirmation(plots)).toEqual({
      plotCount: 3,
      confirmedPlotCount: 2,
      species: ['pine', 'birch'],
    });
  });
});
