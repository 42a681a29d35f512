import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { type ColorToken, useTheme } from '../../theme';

const SEGMENT_COUNT = 20;
const HEIGHT = 20;
const SEGMENT_PITCH = 15.4;
const SEGMENT_WIDTH = 8.4;
const SLANT = 3;
// A stroke with round joins around each segment rounds its corners.
const CORNER_RADIUS = 2;
const VIEW_WIDTH = SEGMENT_COUNT * SEGMENT_PITCH;

/** Outlines `segmentCount` segments. A fractional count narrows the last one. */
function buildSegmentsPath(segmentCount: number): string {
  return Array.from({ length: Math.ceil(segmentCount) }, (_, index) => {
    const width = SEGMENT_WIDTH * Math.min(1, segmentCount - index);
    const topLeftX = index * SEGMENT_PITCH + CORNER_RADIUS + SLANT;
    return `M${topLeftX} ${CORNER_RADIUS}h${width}l${-SLANT} ${HEIGHT - 2 * CORNER_RADIUS}h${-width}z`;
  }).join('');
}

function Segments({ count, color }: { count: number; color: string }): ReactElement {
  return (
    <Path
      d={buildSegmentsPath(count)}
      fill={color}
      stroke={color}
      strokeWidth={2 * CORNER_RADIUS}
      strokeLinejoin="round"
    />
  );
}

interface SlantedProgressBarProps {
  label: string;
  /** From 0 to 1. */
  fraction: number;
  color: ColorToken;
}

export function SlantedProgressBar({ label, fraction, color }: SlantedProgressBarProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View accessible role="img" aria-label={label}>
      <Svg width="100%" height={HEIGHT} viewBox={`0 0 ${VIEW_WIDTH} ${HEIGHT}`} preserveAspectRatio="none">
        <Segments count={SEGMENT_COUNT} color={colors.borderSubtle} />
        {fraction > 0 && <Segments count={fraction * SEGMENT_COUNT} color={colors[color]} />}
      </Svg>
    </View>
  );
}
