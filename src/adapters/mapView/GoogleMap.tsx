import { memo, type ReactElement, useRef, useState } from 'react';
import { PixelRatio, Platform, StyleSheet, View } from 'react-native';
import MapView, { type LatLng, Marker, Polyline, PROVIDER_GOOGLE, type Region } from 'react-native-maps';

import { IconButton } from '../../components/common';
import type { Coordinate } from '../../domain/geo';
import { fitMapArea } from '../../domain/projection';
import { t } from '../../i18n';
import { useTheme } from '../../theme';
import { buildMapStyle } from './mapStyle';
import type { MapViewProps } from './types';

const METERS_PER_DEGREE = 111_195;
const DOT_SPACING = 4;
const CENTER_ANCHOR = { x: 0.5, y: 0.5 };
// Ascending in child order. The renderer sorts children by zIndex, and the iOS map can lose a child that moves.
const Z_INDEX = { dottedLine: 1, lineCasing: 2, solidLine: 3, firstMarker: 4 };

interface MapLineProps {
  line: Coordinate[];
  strokeColor: string;
  strokeWidth: number;
  zIndex: number;
  dashLength?: number;
}

function convertToLatLng({ lat, lon }: Coordinate): LatLng {
  return { latitude: lat, longitude: lon };
}

// Memoized, because each change of `coordinates` rebuilds the whole native polyline.
const MapLine = memo(function MapLine({ line, dashLength, ...strokeProps }: MapLineProps): ReactElement | null {
  if (line.length < 2) return null;
  const lineDashPattern = dashLength ? [dashLength, dashLength] : undefined;
  return (
    <Polyline
      {...strokeProps}
      lineCap="round"
      coordinates={line.map(convertToLatLng)}
      lineDashPattern={lineDashPattern}
    />
  );
});

export function GoogleMap({
  viewport,
  bounds,
  solidLines,
  dottedLines,
  overlays,
  isInteractive,
}: MapViewProps): ReactElement {
  const { colors } = useTheme();
  const mapView = useRef<MapView>(null);
  // After a gesture the region prop is frozen, not removed: iOS reads a removed region as 0°, 0°.
  const [frozenRegion, setFrozenRegion] = useState<Region | null>(null);
  const { center, latSpan, lonSpan } = fitMapArea(bounds, viewport);
  const region = { ...convertToLatLng(center), latitudeDelta: latSpan, longitudeDelta: lonSpan };
  // Google Maps measures a dash in meters on iOS and in pixels on Android.
  const dashUnitsPerPoint = Platform.OS === 'ios' ? (latSpan * METERS_PER_DEGREE) / viewport.height : PixelRatio.get();
  const casingStroke = { strokeColor: colors.background, strokeWidth: 9, zIndex: Z_INDEX.lineCasing };
  const solidStroke = { strokeColor: colors.brandStroke, strokeWidth: 4.5, zIndex: Z_INDEX.solidLine };

  function recenterMap(): void {
    setFrozenRegion(null);
    mapView.current?.animateToRegion(region);
  }

  return (
    <View style={[StyleSheet.absoluteFill, { pointerEvents: isInteractive ? 'auto' : 'none' }]}>
      {/* showsUserLocation stays off: it would read the position outside a run. */}
      <MapView
        ref={mapView}
        provider={PROVIDER_GOOGLE}
        customMapStyle={buildMapStyle(colors)}
        initialRegion={region}
        region={frozenRegion ?? region}
        onRegionChangeStart={(_region, { isGesture }) => isGesture && setFrozenRegion(frozenRegion ?? region)}
        moveOnMarkerPress={false}
        pitchEnabled={false}
        rotateEnabled={false}
        toolbarEnabled={false}
        style={StyleSheet.absoluteFill}
      >
        {dottedLines.map((line, index) => (
          <MapLine
            key={index}
            line={line}
            strokeColor={colors.textMuted}
            strokeWidth={3}
            zIndex={Z_INDEX.dottedLine}
            dashLength={Math.ceil(DOT_SPACING * dashUnitsPerPoint)}
          />
        ))}
        {solidLines.map((line, index) => (
          <MapLine key={index} line={line} {...casingStroke} />
        ))}
        {solidLines.map((line, index) => (
          <MapLine key={index} line={line} {...solidStroke} />
        ))}
        {overlays.map(({ key, coordinate, icon }, index) => (
          <Marker
            key={key}
            coordinate={convertToLatLng(coordinate)}
            anchor={CENTER_ANCHOR}
            zIndex={Z_INDEX.firstMarker + index}
          >
            {icon}
          </Marker>
        ))}
      </MapView>
      {frozenRegion && (
        <View style={styles.recenterButton}>
          <IconButton isFilled icon="locate-outline" label={t('common.map.recenter')} onPress={recenterMap} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  recenterButton: { position: 'absolute', right: 12, bottom: 12 },
});
