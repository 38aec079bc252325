import { fireEvent, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, ScrollView, TextInput } from 'react-native';

import { FormScrollView } from './FormScrollView';

const showKeyboard = () => DeviceEventEmitter.emit('keyboardDidShow', {});
const resizeView = (height) =>
  fireEvent(screen.getByTestId('form'), 'layout', { nativeEvent: { layout: { height } } });
const shrinkView = () => resizeView(400);

afterEach(() => {
  DeviceEventEmitter.emit('keyboardDidHide', {});
  jest.clearAllMocks();
});

test.each([
  ['before', [shrinkView, showKeyboard]],
  ['after', [showKeyboard, shrinkView]],
])('the focused field is revealed when the view shrinks %s keyboardDidShow', (_order, steps) => {
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue({
    measureLayout: (_ancestor, onSuccess) => onSuccess(0, 600, 300, 50),
  });
  render(<FormScrollView testID="form" />);
  const scrollView = screen.UNSAFE_getByType(ScrollView).instance;
  scrollView.getNativeScrollRef.mockReturnValue({});
  resizeView(750);

  steps.forEach((runStep) => runStep());

  expect(scrollView.scrollTo.mock.calls).toEqual([[{ y: 306, animated: true }]]);
});
