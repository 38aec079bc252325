import { render } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';

import { TextField } from './TextField';

test('VoiceOver reads the error of a field', () => {
  jest.replaceProperty(Platform, 'OS', 'ios');

  render(<TextField label="Name" error="Enter a name." />);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Enter a name.');
});
