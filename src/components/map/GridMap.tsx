import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';

import type { MapViewProps } from '../../adapters/mapView/types';
import { buildPathData, createProjection, type Viewport } from '../../domain/projection';
import { useTheme } from '../../theme';

const GRID_SPACING = 24;
const OVERLAY_SIZE = 40;

function buildGridPathData({ width, height }: Viewport): string {
  const lineCount = Math.ceil(Math.max(width, height) / GRID_SPACING);
  const offsets = Array.from({ length: lineCount }, (_, index) => (index + 0.5) * GRID_SPACING);
  return offsets.map((offset) => `M${offset} 0V${height}M0 ${offset}H${width}`).join('');
}

/** The map that needs no tiles, key or network: the route on a blank grid. */
export function GridMap({ viewport, bounds, solidLines, dottedLines, overlays }: MapViewProps): ReactElement {
  const { colors } = useTheme();
  const project = createProjection(bounds, viewport);
  const solidPathData = buildPathData(solidLines, project);

  return (
    <>
      <Svg width={viewport.width} height={viewport.height}>
        <Path d={buildGridPathData(viewport)} stroke={colors.mapRoad} />
        <G fill="none" strokeLinecap="round" strokeLinejoin="round">
          <Path
            d={buildPathData(dottedLines, project)}
            stroke={colors.textMuted}
            strokeWidth={3}
            strokeDasharray="0.1 7"
          />
          <Path d={solidPathData} stroke={colors.background} strokeWidth={9} />
          <Path d={solidPathData} stroke={colors.brandStroke} strokeWidth={4.5} />
        </G>
      </Svg>
      {overlays.map(({ key, coordinate, icon }) => {
        const { x, y } = project(coordinate);
        return (
          <View key={key} style={[styles.overlay, { left: x - OVERLAY_SIZE / 2, top: y - OVERLAY_SIZE / 2 }]}>
            {icon}
          </View>
        );
      })}
    </>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    width: OVERLAY_SIZE,
    height: OVERLAY_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
