import { act, screen } from '@testing-library/react-native';

import { buildMeasurement, buildPoint } from '@/testing/builders';
import { renderWithProviders } from '@/testing/renderWithProviders';

import { VideoScreen } from './VideoScreen';

const renderVideo = (overrides) =>
  renderWithProviders(<VideoScreen measurementId="measurement-1" />, {
    seed: { points: [buildPoint()], measurements: [buildMeasurement(overrides)] },
  });

test('a queued measurement plays from the phone', async () => {
  const { services } = await renderVideo({ status: 'queued' });
  expect(services.videoPlayback.Player.mock.lastCall[0].source.uri).toMatch(/^file:/);
});

test('a playback error offers a retry', async () => {
  const { services } = await renderVideo({ status: 'queued' });
  act(() => services.videoPlayback.Player.mock.lastCall[0].onError());
  expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

test('an analysed measurement without a backup explains why it has no video', async () => {
  await renderVideo({ status: 'done' });
  expect(screen.getByText('This video is not stored')).toBeOnTheScreen();
});
