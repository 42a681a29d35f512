import {
  AppleAuthenticationButton,
  AppleAuthenticationButtonStyle,
  AppleAuthenticationButtonType,
} from 'expo-apple-authentication';
import type { ReactElement } from 'react';

import { useTheme } from '../../theme';
import type { SignInButtonProps } from './types';

const BUTTON_HEIGHT = 56;

export function AppleButton({ onPress }: SignInButtonProps): ReactElement {
  const isDark = useTheme().scheme === 'dark';
  return (
    <AppleAuthenticationButton
      buttonType={AppleAuthenticationButtonType.CONTINUE}
      buttonStyle={isDark ? AppleAuthenticationButtonStyle.WHITE : AppleAuthenticationButtonStyle.BLACK}
      cornerRadius={BUTTON_HEIGHT / 2}
      onPress={onPress}
      style={{ width: '100%', height: BUTTON_HEIGHT }}
    />
  );
}
