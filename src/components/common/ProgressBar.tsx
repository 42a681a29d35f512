import type { ReactElement } from 'react';
import { View } from 'react-native';

import { type ColorToken, radius, useTheme } from '../../theme';

interface ProgressBarProps {
  label: string;
  /** Clamped to the range 0 to 1. */
  fraction: number;
  color?: ColorToken;
  height?: number;
}

export function ProgressBar({ label, fraction, color = 'brandStroke', height = 8 }: ProgressBarProps): ReactElement {
  const { colors } = useTheme();
  const percent = Math.min(100, Math.max(0, fraction * 100));
  const shape = { height, borderRadius: radius.pill };
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.floor(percent)}
      style={[shape, { overflow: 'hidden', backgroundColor: colors.borderSubtle }]}
    >
      <View style={[shape, { width: `${percent}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}
