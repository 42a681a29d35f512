import type { ReactElement } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';

import type { Coordinate } from '../../domain/geo';
import { buildPathData, createProjection, type Viewport } from '../../domain/projection';

interface RouteOutlineProps {
  segments: Coordinate[][];
  viewport: Viewport;
  strokeWidth: number;
  strokeColor: string;
  startDotColor: string;
}

/** A route and its start dot on a transparent background. */
export function RouteOutline({
  segments,
  viewport,
  strokeWidth,
  strokeColor,
  startDotColor,
}: RouteOutlineProps): ReactElement {
  const coordinates = segments.flat();
  const project = createProjection(coordinates, viewport);
  const start = coordinates[0] && project(coordinates[0]);
  return (
    <Svg width={viewport.width} height={viewport.height}>
      <Path
        d={buildPathData(segments, project)}
        fill="none"
        stroke={strokeColor}
        strokeWidth={strokeWidth}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      {start && <Circle cx={start.x} cy={start.y} r={strokeWidth * 1.2} fill={startDotColor} />}
    </Svg>
  );
}
