import { Fragment, type ReactElement, type ReactNode } from 'react';
import Svg, { G, Line, Text } from 'react-native-svg';

import { fontFamilies, useTheme } from '../../theme';

export const AXIS_FONT_SIZE = 11;
// Leaves room above and below the grid for half of a label or a dot.
const VERTICAL_PADDING = 8;
const LABEL_GAP = 6;
const LABEL_BASELINE_OFFSET = 4;

/** The horizontal layout that both plots and the week axis share. */
export interface WeekScale {
  width: number;
  axisWidth: number;
  columnWidth: number;
}

export function calculateColumnCenterX({ axisWidth, columnWidth }: WeekScale, weekIndex: number): number {
  return axisWidth + (weekIndex + 0.5) * columnWidth;
}

interface PlotFrameProps {
  scale: WeekScale;
  /** From the top grid line, where y is 0, to the bottom one. */
  height: number;
  tickLabels: string[];
  children: ReactNode;
}

/** Labelled grid lines behind the marks of a plot. */
export function PlotFrame({ scale: { width, axisWidth }, height, tickLabels, children }: PlotFrameProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width={width} height={height + 2 * VERTICAL_PADDING}>
      <G transform={`translate(0 ${VERTICAL_PADDING})`}>
        {tickLabels.map((label, index) => {
          const y = (index * height) / (tickLabels.length - 1);
          return (
            <Fragment key={index}>
              <Line x1={axisWidth} x2={width} y1={y} y2={y} stroke={colors.borderSubtle} />
              <Text
                x={axisWidth - LABEL_GAP}
                y={y + LABEL_BASELINE_OFFSET}
                textAnchor="end"
                fontFamily={fontFamilies.medium}
                fontSize={AXIS_FONT_SIZE}
                fill={colors.textMuted}
              >
                {label}
              </Text>
            </Fragment>
          );
        })}
        {children}
      </G>
    </Svg>
  );
}
