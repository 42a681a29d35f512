import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import type { MapOverlay } from '../../adapters/mapView/types';
import type { Coordinate } from '../../domain/geo';
import { type MapMarker, removeOverlappingMarkers } from '../../domain/mapMarkers';
import { createProjection } from '../../domain/projection';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { useServices } from '../../hooks/useServices';
import { useTheme } from '../../theme';
import { CheckpointIcon } from './CheckpointIcon';
import { GridMap } from './GridMap';
import { PositionDot } from './PositionDot';

const MAX_PADDING = 30;

interface CourseMapProps {
  /** The text summary for screen readers. */
  label: string;
  /** Drawn solid, or dotted when there is a `track`. */
  course?: Coordinate[];
  /** The segments that the runner covered. */
  track?: Coordinate[][];
  markers?: MapMarker[];
  position?: Coordinate | null;
  isPositionStale?: boolean;
  isInteractive?: boolean;
  /** Must give the map a height. */
  style: StyleProp<ViewStyle>;
  /** Drawn over the map. Keep the bottom-left corner clear for the provider's attribution. */
  children?: ReactNode;
}

/** Draws a course or a track on map tiles, or on the grid when the phone is offline or the build has no map key. */
export function CourseMap({
  label,
  course = [],
  track,
  markers = [],
  position,
  isPositionStale = false,
  isInteractive = false,
  style,
  children,
}: CourseMapProps): ReactElement {
  const { colors } = useTheme();
  const { TileMap } = useServices().adapters.mapView;
  const isOnline = useIsOnline();
  const { width, height, onLayout } = useLayoutSize();

  const viewport = { width, height, padding: Math.min(MAX_PADDING, height / 6) };
  const bounds = [...course, ...(track ?? []).flat(), ...(position ? [position] : [])];
  const MapView = TileMap && isOnline && bounds.length > 0 ? TileMap : GridMap;

  const overlays: MapOverlay[] = removeOverlappingMarkers(markers, createProjection(bounds, viewport)).map(
    ({ order, kind, coordinate }) => ({
      key: `${kind}-${order}`,
      coordinate,
      icon: <CheckpointIcon kind={kind} order={order} />,
    }),
  );
  if (position) {
    overlays.push({
      key: `position-${isPositionStale}`,
      coordinate: position,
      icon: <PositionDot isStale={isPositionStale} />,
    });
  }

  return (
    <View onLayout={onLayout} style={[{ overflow: 'hidden', backgroundColor: colors.mapLand }, style]}>
      <View accessible role="img" aria-label={label} style={StyleSheet.absoluteFill}>
        {width > 0 && height > 0 && (
          <MapView
            {...{ viewport, bounds, overlays, isInteractive }}
            solidLines={track ?? [course]}
            dottedLines={track ? [course] : []}
          />
        )}
      </View>
      {children}
    </View>
  );
}
