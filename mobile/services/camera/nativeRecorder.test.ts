import { createNativeRecorder } from './nativeRecorder';

jest.useFakeTimers();
jest.mock('expo-video', () => ({}));

function startRecording({ canPause = true } = {}) {
  const camera = {
    getSupportedFeatures: () => ({ toggleRecordingAsyncAvailable: canPause }),
    recordAsync: jest.fn(() => new Promise(() => {})),
    toggleRecordingAsync: jest.fn(async () => {}),
    stopRecording: jest.fn(),
  };
  const recorder = createNativeRecorder(camera);
  recorder.record();
  return { camera, recorder };
}

test('it names the codec, without which iOS ignores the bit rate', () => {
  expect(startRecording().camera.recordAsync).toHaveBeenCalledWith({
    maxDuration: 90,
    codec: 'avc1',
  });
});

test('it pauses the camera one second after a release', () => {
  const { camera, recorder } = startRecording();
  recorder.pause();
  jest.advanceTimersByTime(999);
  expect(recorder.isCapturing()).toBe(true);

  jest.advanceTimersByTime(1);
  expect(recorder.isCapturing()).toBe(false);
  expect(camera.toggleRecordingAsync).toHaveBeenCalledTimes(1);
});

test('a brief release does not toggle the camera', () => {
  const { camera, recorder } = startRecording();
  recorder.pause();
  jest.advanceTimersByTime(300);
  recorder.resume();
  jest.runAllTimers();
  expect(camera.toggleRecordingAsync).not.toHaveBeenCalled();
});

test('it leaves half a second between a pause and the resume', () => {
  const { recorder } = startRecording();
  recorder.pause();
  jest.advanceTimersByTime(1100);
  recorder.resume();
  jest.advanceTimersByTime(399);
  expect(recorder.isCapturing()).toBe(false);

  jest.advanceTimersByTime(1);
  expect(recorder.isCapturing()).toBe(true);
});

test('a camera that cannot pause keeps capturing', () => {
  const { camera, recorder } = startRecording({ canPause: false });
  recorder.pause();
  jest.runAllTimers();
  expect(recorder.isCapturing()).toBe(true);
  expect(camera.toggleRecordingAsync).not.toHaveBeenCalled();
});

test('stopping cancels a pending pause', () => {
  const { camera, recorder } = startRecording();
  recorder.pause();
  recorder.stop();
  jest.runAllTimers();
  expect(camera.toggleRecordingAsync).not.toHaveBeenCalled();
});

test('a failed toggle stops the recording', async () => {
  const { camera, recorder } = startRecording();
  camera.toggleRecordingAsync.mockRejectedValue(new Error('Toggle failed'));
  recorder.pause();
  await jest.runAllTimersAsync();
  expect(camera.stopRecording).toHaveBeenCalled();
});
