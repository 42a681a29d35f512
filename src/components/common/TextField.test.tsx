import { render } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { TextField } from './TextField';

test('announces its error to VoiceOver', () => {
  render(<TextField label="Name" error="Enter a name." />);

  expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledWith('Enter a name.', { queue: true });
});
