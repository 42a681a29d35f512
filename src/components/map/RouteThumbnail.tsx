import type { ReactElement } from 'react';

import type { Coordinate } from '../../domain/geo';
import { radius, useTheme } from '../../theme';
import { Column, Icon, type IconName } from '../common';
import { RouteOutline } from './RouteOutline';

interface RouteThumbnailProps {
  segments: Coordinate[][];
  /** Shown when there is no line to draw. */
  fallbackIcon: IconName;
  size?: number;
}

export function RouteThumbnail({ segments, fallbackIcon, size = 48 }: RouteThumbnailProps): ReactElement {
  const { colors } = useTheme();
  const box = { width: size, height: size };
  return (
    <Column
      aria-hidden
      align="center"
      justify="center"
      style={[box, { borderRadius: radius.control, backgroundColor: colors.surfaceInset }]}
    >
      {segments.some((segment) => segment.length > 1) ? (
        <RouteOutline
          segments={segments}
          viewport={{ ...box, padding: 10 }}
          strokeWidth={2.5}
          strokeColor={colors.brandStroke}
          startDotColor={colors.textPrimary}
        />
      ) : (
        <Icon name={fallbackIcon} size={22} color="textMuted" />
      )}
    </Column>
  );
}
