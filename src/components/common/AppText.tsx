import type { ReactElement } from 'react';
import { Text, type TextProps, type TextStyle } from 'react-native';

import { type ColorToken, type TextVariant, typography, useTheme } from '../../theme';

const MAX_FONT_SCALE = 2;
// Text of this size is already large, and would no longer fit on one line at MAX_FONT_SCALE.
const LARGE_FONT_SIZE = 40;
const MAX_LARGE_FONT_SCALE = 1.2;

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorToken;
  align?: TextStyle['textAlign'];
  /** Keeps a string on one line: the character count that fits at full size. Longer text shrinks. */
  fitLength?: number;
}

export function AppText({
  variant = 'body',
  color = 'textPrimary',
  align,
  fitLength,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const { colors } = useTheme();
  const variantStyle = typography[variant];
  const scale = fitLength ? Math.min(1, fitLength / String(textProps.children).length) : 1;

  return (
    <Text
      maxFontSizeMultiplier={variantStyle.fontSize >= LARGE_FONT_SIZE ? MAX_LARGE_FONT_SCALE : MAX_FONT_SCALE}
      {...(fitLength ? { numberOfLines: 1, adjustsFontSizeToFit: true } : null)}
      {...textProps}
      style={[variantStyle, { color: colors[color], textAlign: align, fontSize: variantStyle.fontSize * scale }, style]}
    />
  );
}
