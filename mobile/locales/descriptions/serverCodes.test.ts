import { describeFailure } from './serverCodes';

test('a failure code from a newer server reads as a failed analysis', () => {
  expect(describeFailure('future_code')).toEqual(describeFailure('analysis_failed'));
});
