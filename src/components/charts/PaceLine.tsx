import type { ReactElement } from 'react';
import { Circle, Line } from 'react-native-svg';

import type { Plot } from '../../domain/weeklyChart';
import { useTheme } from '../../theme';
import { calculateColumnCenterX, PlotFrame, type WeekScale } from './PlotFrame';

const PLOT_HEIGHT = 50;

interface PaceLineProps {
  plot: Plot<number | null>;
  scale: WeekScale;
  selectedIndex: number;
}

/** Connects only consecutive weeks, so a week without a pace breaks the line. */
export function PaceLine({ plot, scale, selectedIndex }: PaceLineProps): ReactElement {
  const { colors } = useTheme();
  const points = plot.heights.map((height, index) =>
    height === null ? null : { x: calculateColumnCenterX(scale, index), y: (1 - height) * PLOT_HEIGHT },
  );

  return (
    <PlotFrame scale={scale} height={PLOT_HEIGHT} tickLabels={plot.tickLabels}>
      {points.map((start, index) => {
        const end = points[index + 1];
        if (!start || !end) return null;
        return (
          <Line
            key={index}
            testID="pace-segment"
            x1={start.x}
            y1={start.y}
            x2={end.x}
            y2={end.y}
            stroke={colors.brandStroke}
            strokeWidth={2.5}
          />
        );
      })}
      {points.map(
        (point, index) =>
          point && (
            <Circle
              key={index}
              cx={point.x}
              cy={point.y}
              r={index === selectedIndex ? 5 : 3}
              fill={index === selectedIndex ? colors.brandStroke : colors.surfaceRaised}
              stroke={colors.brandStroke}
              strokeWidth={2}
            />
          ),
      )}
    </PlotFrame>
  );
}
