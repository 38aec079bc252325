import { act, screen, userEvent } from '@testing-library/react-native';

import { goBack } from '@/app/navigation';
import { TEST_POSITION, TEST_VIDEO_URI } from '@/testing/fakeHardware';
import { getOpenedTab, getTopScreen, renderWithProviders } from '@/testing/renderWithProviders';
import { createTestServices } from '@/testing/services';

import { RecordingScreen } from './RecordingScreen';

let services;
beforeEach(() => {
  services = createTestServices();
});

const renderRecording = ({ phoneHeightCm = 130 } = {}) =>
  renderWithProviders(<RecordingScreen target={{ position: TEST_POSITION, gpsAccuracyM: 4 }} />, {
    services,
    seed: { settings: { phoneHeightCm } },
  });
const pressButton = (name) => userEvent.press(screen.getByRole('button', { name }));

async function recordTurn(angleDeg, options) {
  await act(async () => services.motion.emitSample());
  await pressButton('Record hands-free');
  await act(async () => services.motion.emitTurn(angleDeg, options));
}

describe('before recording', () => {
  test('the first recording says that the server analyses the video', async () => {
    await renderRecording({ phoneHeightCm: null });
    expect(screen.getByText('The video is analysed on Hahlo’s server')).toBeOnTheScreen();
  });

  test('the phone height that the user gives reaches the saved motion track', async () => {
    await renderRecording({ phoneHeightCm: null });
    await userEvent.paste(screen.getByDisplayValue('130'), '142 cm');
    await pressButton('Continue');
    await recordTurn(360);
    await pressButton('Save');

    const motionPath = (await services.listFiles()).find((path) => path.includes('motion'));
    expect(await services.files.readText(motionPath)).toContain('"cameraHeightM":1.42');
  });

  test('a denied camera permission offers the settings', async () => {
    services.camera.permission.status = 'denied';
    await renderRecording();
    await pressButton('Open settings');
    expect(services.camera.permission.openSettings).toHaveBeenCalled();
  });

  test('the camera opens when the user returns from the settings with the permission', async () => {
    services.camera.permission.status = 'denied';
    await renderRecording();
    await act(async () => services.foreground.set(false));
    services.camera.permission.status = 'granted';
    await act(async () => services.foreground.set(true));
    expect(screen.getByRole('switch', { name: 'Left strap' })).toBeOnTheScreen();
  });

  test('a phone without a compass is unsupported', async () => {
    services.motion.isAvailable.mockResolvedValue(false);
    await renderRecording();
    expect(screen.getByText('This phone is not supported')).toBeOnTheScreen();
  });

  test('too little storage is reported before the turn', async () => {
    services.camera.getFreeBytes.mockReturnValue(100e6);
    await renderRecording();
    expect(screen.getByText(/needs 150 MB of free space/)).toBeOnTheScreen();
  });

  test('a camera that failed to start can be retried', async () => {
    await renderRecording();
    act(() => services.camera.Preview.mock.lastCall[0].onError());
    await pressButton('Retry');
    expect(screen.getByRole('switch', { name: 'Left strap' })).toBeOnTheScreen();
  });
});

describe('Record', () => {
  test('samples fill the ring without re-rendering the screen', async () => {
    await renderRecording();
    await recordTurn(10);
    services.camera.Preview.mockClear();
    await act(async () => services.motion.emitTurn(189));

    expect(screen.getByRole('progressbar', { name: 'Coverage' })).toHaveAccessibilityValue({
      now: 200,
    });
    expect(services.camera.Preview).not.toHaveBeenCalled();
  });

  test('the screen stays awake until Review', async () => {
    await renderRecording();
    const releaseLock = services.keepAwake.acquireLock.mock.results[0].value;
    expect(releaseLock).not.toHaveBeenCalled();
    await recordTurn(360);
    expect(releaseLock).toHaveBeenCalled();
  });

  test('a full turn gives haptic feedback', async () => {
    await renderRecording();
    await recordTurn(360);
    expect(services.haptics.play).toHaveBeenLastCalledWith('success');
  });

  test('Back pauses and asks before it discards the turn', async () => {
    await renderRecording();
    await recordTurn(100);
    await act(async () => goBack());
    expect(services.camera.recorder.pause).toHaveBeenCalled();
    expect(screen.getByText('Discard this recording?')).toBeOnTheScreen();
  });

  test('leaving during a turn deletes the partial video', async () => {
    await renderRecording();
    await recordTurn(100);
    await act(async () => screen.unmount());
    expect(services.camera.discardVideo).toHaveBeenCalledWith(TEST_VIDEO_URI);
  });

  test('going to the background interrupts the turn', async () => {
    await renderRecording();
    await recordTurn(100);
    await act(async () => services.foreground.set(false));
    expect(screen.getByText('The recording was interrupted')).toBeOnTheScreen();
  });

  test('a camera error on a full disk names the storage', async () => {
    await renderRecording();
    await recordTurn(100);
    services.camera.getFreeBytes.mockReturnValue(0);
    await act(async () => services.camera.recorder.fail());
    expect(screen.getByText('The phone’s storage filled up')).toBeOnTheScreen();
  });
});

describe('Review', () => {
  test.each([
    ['Hold the phone upright at chest height', { tiltDeg: 70 }],
    ['Time ran out', { speedDegPerS: 3 }],
  ])('"%s" allows only a retake', async (message, turnOptions) => {
    await renderRecording();
    await recordTurn(360, turnOptions);
    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
  });

  test('Retake deletes the video and starts from 0°', async () => {
    await renderRecording();
    await recordTurn(360);
    await pressButton('Retake');
    await pressButton('Discard');
    expect(services.camera.discardVideo).toHaveBeenCalledWith(TEST_VIDEO_URI);
    expect(screen.getByRole('progressbar', { name: 'Coverage' })).toHaveAccessibilityValue({
      now: 0,
    });
  });

  test('weak GPS gives a warning and still allows saving', async () => {
    await renderRecording();
    services.location.setFix({ position: TEST_POSITION, accuracyM: 45 });
    await recordTurn(360);
    expect(screen.getByText('Weak GPS signal')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save' })).toBeEnabled();
  });

  test('saving offline opens History', async () => {
    await renderRecording();
    await recordTurn(360);
    await pressButton('Save');
    expect(getOpenedTab().name).toBe('History');
  });

  test('saving online opens Result', async () => {
    services.network.set(true);
    await renderRecording();
    await recordTurn(360);
    await pressButton('Save');
    expect(getTopScreen().name).toBe('Result');
  });

  test('a save that fails on a full disk can be repeated', async () => {
    await renderRecording();
    await recordTurn(360);
    services.controls.setState({ isDiskFull: true });
    await pressButton('Save');
    expect(screen.getByText(/storage is full/)).toBeOnTheScreen();

    services.controls.setState({ isDiskFull: false });
    await pressButton('Save');
    expect(getOpenedTab().name).toBe('History');
  });
});

test('a rendering error in Review keeps the unsaved recording', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  services.videoPlayback.Player.mockImplementation(() => {
    throw new Error('Injected rendering error.');
  });
  await renderRecording();
  await recordTurn(360);
  consoleError.mockRestore();

  services.videoPlayback.Player.mockImplementation(() => null);
  await pressButton('Retry');
  await pressButton('Save');

  expect(services.camera.discardVideo).not.toHaveBeenCalled();
  expect(getOpenedTab().name).toBe('History');
});
