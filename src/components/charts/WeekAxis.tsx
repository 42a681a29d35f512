import { parseISO } from 'date-fns';
import type { ReactElement } from 'react';
import Svg, { Text, type TextProps } from 'react-native-svg';

import type { WeekTotals } from '../../api/generated';
import { formatDateTime } from '../../domain/dates';
import { fontFamilies, useTheme } from '../../theme';
import { AXIS_FONT_SIZE, calculateColumnCenterX, type WeekScale } from './PlotFrame';

const HEIGHT = 24;
const BASELINE_Y = 18;
const LABEL_INTERVAL_WEEKS = 4;
// A label that is nearer to the selected week would touch that week's label.
const MIN_LABEL_DISTANCE_WEEKS = 3;

interface WeekAxisProps {
  weeks: WeekTotals[];
  scale: WeekScale;
  selectedIndex: number;
}

export function WeekAxis({ weeks, scale, selectedIndex }: WeekAxisProps): ReactElement {
  const { colors } = useTheme();
  const lastIndex = weeks.length - 1;

  function hasLabel(index: number): boolean {
    const isTick = index % LABEL_INTERVAL_WEEKS === 0 || index === lastIndex;
    return index === selectedIndex || (isTick && Math.abs(index - selectedIndex) >= MIN_LABEL_DISTANCE_WEEKS);
  }

  function alignLabel(index: number): Pick<TextProps, 'x' | 'textAnchor'> {
    if (index === 0) return { x: scale.axisWidth, textAnchor: 'start' };
    if (index === lastIndex) return { x: scale.width, textAnchor: 'end' };
    return { x: calculateColumnCenterX(scale, index), textAnchor: 'middle' };
  }

  return (
    <Svg aria-hidden width={scale.width} height={HEIGHT}>
      {weeks.map(
        ({ startDate }, index) =>
          hasLabel(index) && (
            <Text
              key={startDate}
              {...alignLabel(index)}
              y={BASELINE_Y}
              fontFamily={index === selectedIndex ? fontFamilies.bold : fontFamilies.medium}
              fontSize={AXIS_FONT_SIZE}
              fill={index === selectedIndex ? colors.textPrimary : colors.textMuted}
            >
              {formatDateTime(parseISO(startDate), 'dayMonth')}
            </Text>
          ),
      )}
    </Svg>
  );
}
