import type { ComponentType, ReactElement } from 'react';

import type { Coordinate } from '../../domain/geo';
import type { Viewport } from '../../domain/projection';

export interface MapOverlay {
  /** Changes whenever `icon` changes. */
  key: string;
  coordinate: Coordinate;
  icon: ReactElement;
}

export interface MapViewProps {
  viewport: Viewport;
  /** The coordinates that must be visible. */
  bounds: Coordinate[];
  solidLines: Coordinate[][];
  dottedLines: Coordinate[][];
  overlays: MapOverlay[];
  /** Allows panning and zooming. Leave it off inside a scroll view. */
  isInteractive: boolean;
}

export interface MapViewAdapter {
  /** Null when the build has no map key. */
  TileMap: ComponentType<MapViewProps> | null;
}
