import { UPRIGHT_TILT_DEG } from '@/domain/orientation';
import { getCoverageDeg } from '@/domain/recording/coverage';
import { MIN_COVERAGE_DEG } from '@/domain/recording/limits';
import type { RecordingState } from '@/domain/recording/stateMachine';
import { isTiltValid } from '@/domain/recording/validity';

export const selectCoverageDeg = (state: RecordingState): number => getCoverageDeg(state.coverage);

export const selectHasEnoughCoverage = (state: RecordingState): boolean =>
  selectCoverageDeg(state) >= MIN_COVERAGE_DEG;

export const selectStartHeadingDeg = (state: RecordingState): number =>
  (state.samples[0] ?? state.orientation)?.headingDeg ?? 0;

/** The heading relative to the start of the turn. */
export const selectTurnDeg = (state: RecordingState): number =>
  (state.orientation?.headingDeg ?? 0) - selectStartHeadingDeg(state);

export const selectTiltDeg = (state: RecordingState): number =>
  state.orientation?.tiltDeg ?? UPRIGHT_TILT_DEG;

export const selectIsTiltValid = (state: RecordingState): boolean =>
  isTiltValid(selectTiltDeg(state));

export const selectRollDeg = (state: RecordingState): number => state.orientation?.rollDeg ?? 0;
