import { useCallback } from 'react';
import { AccessibilityInfo } from 'react-native';
import { showMessage } from 'react-native-flash-message';

import { radius, type Tone, toneTokens, useTheme } from '../theme';

interface Banner {
  tone: Tone;
  title: string;
  message?: string;
  onPress?: () => void;
}

/** Returns a function that shows a transient banner at the top of the screen. */
export function useBanner(): (banner: Banner) => void {
  const { colors } = useTheme();
  return useCallback(
    ({ tone, title, message, onPress }) => {
      const { foreground, background } = toneTokens[tone];
      AccessibilityInfo.announceForAccessibility(message ? `${title}. ${message}` : title);
      showMessage({
        message: title,
        description: message,
        color: colors[foreground],
        backgroundColor: colors[background],
        style: { borderWidth: 1, borderColor: colors[foreground], borderRadius: radius.control },
        onPress,
      });
    },
    [colors],
  );
}
