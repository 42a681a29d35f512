import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { fontFamilies, MAX_COMPACT_FONT_SCALE, radius, type Tone, toneTokens, useTheme } from '../../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './Layout';

const SOLID_TOKENS = { foreground: 'onBrand', background: 'brand' } as const;

export interface StatusTagProps {
  label: string;
  /** `solid` is the orange fill of LIVE and OPEN NOW. */
  tone: Tone | 'solid';
  hasDot?: boolean;
}

export function StatusTag({ label, tone, hasDot }: StatusTagProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = tone === 'solid' ? SOLID_TOKENS : toneTokens[tone];
  return (
    <Row gap={4} style={[styles.tag, { backgroundColor: colors[background] }]}>
      {hasDot && <Icon name="ellipse" size={7} color={foreground} />}
      <AppText variant="label" color={foreground} maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE} style={styles.label}>
        {label}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  tag: { minHeight: 22, paddingHorizontal: 8, borderRadius: radius.tag },
  label: { fontFamily: fontFamilies.bold, letterSpacing: 0.4 },
});
