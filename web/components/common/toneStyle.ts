import type { CSSProperties } from 'react';

import { type Tone, toneTokens } from '../../../src/theme/colors';

const SOLID_TOKENS = { foreground: 'onBrand', background: 'brand' };

export function getToneStyle(tone: Tone | 'solid'): CSSProperties {
  const { foreground, background } = tone === 'solid' ? SOLID_TOKENS : toneTokens[tone];
  return { color: `var(--${foreground})`, backgroundColor: `var(--${background})` };
}
