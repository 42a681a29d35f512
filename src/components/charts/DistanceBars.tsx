import type { ReactElement } from 'react';
import { Rect } from 'react-native-svg';

import type { Plot } from '../../domain/weeklyChart';
import { useTheme } from '../../theme';
import { calculateColumnCenterX, PlotFrame, type WeekScale } from './PlotFrame';

const PLOT_HEIGHT = 90;
const BAR_WIDTH = 16;
const BAR_RADIUS = 4;
// Keeps an empty week visible.
const MIN_BAR_HEIGHT = 2;

interface DistanceBarsProps {
  plot: Plot<number>;
  scale: WeekScale;
  selectedIndex: number;
}

export function DistanceBars({ plot, scale, selectedIndex }: DistanceBarsProps): ReactElement {
  const { colors } = useTheme();
  return (
    <PlotFrame scale={scale} height={PLOT_HEIGHT} tickLabels={plot.tickLabels}>
      {plot.heights.map((height, index) => {
        const barHeight = Math.max(MIN_BAR_HEIGHT, height * PLOT_HEIGHT);
        return (
          <Rect
            key={index}
            x={calculateColumnCenterX(scale, index) - BAR_WIDTH / 2}
            y={PLOT_HEIGHT - barHeight}
            width={BAR_WIDTH}
            height={barHeight}
            rx={Math.min(BAR_RADIUS, barHeight / 2)}
            fill={index === selectedIndex ? colors.brandStroke : colors.borderControl}
          />
        );
      })}
    </PlotFrame>
  );
}
