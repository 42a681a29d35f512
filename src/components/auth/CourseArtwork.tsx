import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Defs, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import { useTheme } from '../../theme';
import { CheckpointIcon } from '../map/CheckpointIcon';
import { BOULEVARD_PATH, RIVER_BANK_PATH, ROUTE_MARKERS, ROUTE_PATH, STREET_GRID } from './cityMap';

// The part of the city that must stay visible.
const COURSE_FRAME = { width: 390, height: 300, centerY: 205 };
const MIN_SCALE = 0.4;
// The map fades out behind the headline.
const BOTTOM_OVERLAP = 32;
const MARKER_SIZE = 24;
const MIN_MARKER_SIZE = 17;

interface CourseArtworkProps {
  /** The free area between the status bar and the headline. */
  width: number;
  height: number;
}

function CityLayers(): ReactElement {
  const { colors } = useTheme();
  return (
    <>
      <G transform={STREET_GRID.transform}>
        <Path d={STREET_GRID.buildings} fill={colors.mapLabel} fillOpacity={0.07} />
        <Path d={STREET_GRID.streets} stroke={colors.mapRoad} strokeWidth={1.5} strokeOpacity={0.8} />
        <Path d={STREET_GRID.parks} fill={colors.mapPark} />
        <Path d={STREET_GRID.avenues} stroke={colors.mapRoad} strokeWidth={4.5} />
      </G>
      <Path d={BOULEVARD_PATH} stroke={colors.mapRoad} strokeWidth={4.5} />
      <G transform="translate(0 -19)">
        <Path d={RIVER_BANK_PATH} stroke={colors.mapRoad} strokeWidth={41} />
        <Path d={RIVER_BANK_PATH} stroke={colors.mapPark} strokeWidth={34} />
        <Path d={RIVER_BANK_PATH} stroke={colors.mapWater} strokeWidth={27} />
      </G>
      <Path d={ROUTE_PATH} stroke={colors.background} strokeWidth={9} />
      <Path d={ROUTE_PATH} stroke={colors.brandStroke} strokeWidth={5} />
    </>
  );
}

/** A decorative course map behind the top of a Screen. It shrinks to the free area, and hides when that is too low. */
export const CourseArtwork = memo(function CourseArtwork({ width, height }: CourseArtworkProps): ReactElement | null {
  const { colors } = useTheme();
  const topInset = useSafeAreaInsets().top;
  const scale = Math.min(width / COURSE_FRAME.width, height / COURSE_FRAME.height);
  if (scale < MIN_SCALE) return null;

  const size = { width, height: topInset + height + BOTTOM_OVERLAP };
  // Aligning to the right keeps a shrunken course clear of the wordmark.
  const offsetX = width - COURSE_FRAME.width * scale;
  const offsetY = topInset + height / 2 - COURSE_FRAME.centerY * scale;
  const markerSize = Math.max(MIN_MARKER_SIZE, MARKER_SIZE * scale);

  return (
    <View aria-hidden style={[styles.layer, { top: -topInset }]}>
      <Svg {...size}>
        <Defs>
          <LinearGradient id="artworkFade" x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor={colors.background} stopOpacity={0.9} />
            <Stop offset={0.36} stopColor={colors.background} stopOpacity={0} />
            <Stop offset={0.76} stopColor={colors.background} stopOpacity={0} />
            <Stop offset={0.99} stopColor={colors.background} stopOpacity={1} />
          </LinearGradient>
        </Defs>
        <Rect {...size} fill={colors.mapLand} />
        <G transform={`translate(${offsetX} ${offsetY}) scale(${scale})`} fill="none" strokeLinejoin="round">
          <CityLayers />
        </G>
        <Rect {...size} fill="url(#artworkFade)" />
      </Svg>
      {ROUTE_MARKERS.map(({ kind, x, y }, order) => (
        <View
          key={order}
          style={[styles.layer, { left: offsetX + x * scale, top: offsetY + y * scale, margin: -markerSize / 2 }]}
        >
          <CheckpointIcon kind={kind} order={order} size={markerSize} />
        </View>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  layer: { position: 'absolute' },
});
