import { act, screen } from '@testing-library/react-native';
import { useEffect } from 'react';
import { Text } from 'react-native';

import { buildMeasurement } from '@/testing/builders';
import { renderWithProviders } from '@/testing/renderWithProviders';

import { useActions } from './useActions';
import { useAnalyses } from './useAnalysis';

const IDS = ['first', 'second'];

function TreeCounts({ onActions }) {
  const actions = useActions();
  const { analyses } = useAnalyses(IDS);
  useEffect(() => void onActions(actions), [actions, onActions]);
  const treeLists = IDS.map((id) => analyses.get(id)?.correction ?? analyses.get(id)?.result);
  return <Text>{treeLists.map((list) => list?.trees.length).join(' and ')}</Text>;
}

test('an edit rereads only the edited analysis', async () => {
  const onActions = jest.fn();
  const seed = { measurements: IDS.map((id) => buildMeasurement({ id })) };
  const { services } = await renderWithProviders(<TreeCounts onActions={onActions} />, { seed });
  await screen.findByText('20 and 20');
  const readText = jest.spyOn(services.files, 'readText');

  await act(() => onActions.mock.lastCall[0].saveCorrection('first', { trees: [] }));

  expect(await screen.findByText('0 and 20')).toBeOnTheScreen();
  expect(readText).not.toHaveBeenCalledWith(expect.stringContaining('second'));
});
