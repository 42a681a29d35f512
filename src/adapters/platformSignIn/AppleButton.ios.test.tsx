import { fireEvent, render, screen } from '@testing-library/react-native';
import { AppleAuthenticationButtonStyle } from 'expo-apple-authentication';

import { ThemeContext, themes } from '../../theme';
import { AppleButton } from './AppleButton';

test('reports a press of the system button', () => {
  const onPress = jest.fn();
  render(<AppleButton onPress={onPress} />);

  fireEvent(screen.root, 'buttonPress');

  expect(onPress).toHaveBeenCalledTimes(1);
});

test.each([
  { scheme: 'dark', expected: AppleAuthenticationButtonStyle.WHITE },
  { scheme: 'light', expected: AppleAuthenticationButtonStyle.BLACK },
] as const)('contrasts with the $scheme theme', ({ scheme, expected }) => {
  render(
    <ThemeContext value={themes[scheme]}>
      <AppleButton onPress={jest.fn()} />
    </ThemeContext>,
  );

  expect(screen.root).toHaveProp('buttonStyle', expected);
});
