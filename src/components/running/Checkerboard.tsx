import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useLayoutSize } from '../../hooks/useLayoutSize';

interface CheckerboardProps {
  cellSize: number;
  color: string;
  /** Must give the board a size. */
  style: StyleProp<ViewStyle>;
}

/** Fills every second cell with `color`. Each row is one dashed line. */
export function Checkerboard({ cellSize, color, style }: CheckerboardProps): ReactElement {
  const { width, height, onLayout } = useLayoutSize();
  const rows = Array.from(
    { length: Math.ceil(height / cellSize) },
    (_, rowIndex) => `M${(rowIndex % 2) * cellSize} ${(rowIndex + 0.5) * cellSize}H${width}`,
  );
  return (
    <View aria-hidden onLayout={onLayout} style={style}>
      <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
        <Path d={rows.join('')} stroke={color} strokeWidth={cellSize} strokeDasharray={[cellSize, cellSize]} />
      </Svg>
    </View>
  );
}
