import { createContext, type ReactElement, useContext } from 'react';
import { Text, type TextProps, type TextStyle } from 'react-native';

import { type ColorToken, MAX_FONT_SCALE, type TextVariant, typography, useTheme } from '../../theme';

// Text of this size is already large, and would no longer fit on one line at MAX_FONT_SCALE.
const LARGE_FONT_SIZE = 40;
const MAX_LARGE_FONT_SCALE = 1.2;
// Ascent plus descent of both typefaces, as a share of the font size.
const NATURAL_LINE_HEIGHT_RATIO = 1.2;

/** Nest a provider to limit how far the text of a subtree follows the system's text size. */
export const MaxFontScaleContext = createContext(MAX_FONT_SCALE);

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorToken;
  align?: TextStyle['textAlign'];
  /** Keeps a string on one line: the character count that fits at full size. Longer text shrinks. */
  fitLength?: number;
}

/**
 * Gives a single line the height of `lineHeight` through margins. With the lineHeight style, iOS shifts large numerals
 * upward, and adjustsFontSizeToFit drops to 4 pt when the frame is a fraction of a pixel lower than the line.
 */
function buildSingleLineStyle(variant: TextVariant, scale: number): TextStyle {
  const { lineHeight, ...variantStyle } = typography[variant];
  const fontSize = variantStyle.fontSize * scale;
  const marginVertical = (lineHeight - fontSize * NATURAL_LINE_HEIGHT_RATIO) / 2;
  return { ...variantStyle, fontSize, marginVertical, includeFontPadding: false };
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
  const maxFontScale = useContext(MaxFontScaleContext);
  const variantStyle = typography[variant];
  const scale = fitLength ? Math.min(1, fitLength / String(textProps.children).length) : 1;
  const isSingleLine = fitLength !== undefined || variant.startsWith('numeral');

  return (
    <Text
      maxFontSizeMultiplier={variantStyle.fontSize >= LARGE_FONT_SIZE ? MAX_LARGE_FONT_SCALE : maxFontScale}
      {...(fitLength ? { numberOfLines: 1, adjustsFontSizeToFit: true } : null)}
      {...textProps}
      style={[
        isSingleLine ? buildSingleLineStyle(variant, scale) : variantStyle,
        { color: colors[color], textAlign: align },
        style,
      ]}
    />
  );
}
