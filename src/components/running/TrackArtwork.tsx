import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { formatDistanceValue } from '../../domain/format';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { useUnits } from '../../hooks/useProfile';
import { useTheme } from '../../theme';
import { AppText, Column, Row } from '../common';

const LANE_WIDTH = 16;
const LANE_OFFSETS = [-0.5, 0.5, 1.5, 2.5, 3.5, 4.5, 5.5].map((laneCount) => laneCount * LANE_WIDTH);
const TRACK_MARGIN = 26;
const MAX_BEND_RADIUS = 76;
const DISTANCE_FIT_LENGTH = 6;
const MIN_HEIGHT_FOR_LARGE_NUMERAL = 170;

/** A running track around `distanceM`. It takes the place of the map where a run has no course. */
export function TrackArtwork({ distanceM }: { distanceM: number }): ReactElement {
  const { colors } = useTheme();
  const units = useUnits();
  const { width, height, onLayout } = useLayoutSize();
  const bendRadius = Math.min(MAX_BEND_RADIUS, height / 2 - TRACK_MARGIN);
  const bendX = width / 2 - TRACK_MARGIN - bendRadius;
  const coveredPath = `M${-bendX} ${bendRadius}H${bendX}A${bendRadius} ${bendRadius} 0 0 0 ${bendX} ${-bendRadius}H0`;

  return (
    <Column aria-hidden onLayout={onLayout} style={[styles.artwork, { backgroundColor: colors.mapLand }]}>
      {height > 0 && (
        <Svg
          width={width}
          height={height}
          viewBox={`${-width / 2} ${-height / 2} ${width} ${height}`}
          style={StyleSheet.absoluteFill}
        >
          {LANE_OFFSETS.map((offset) => (
            <Rect
              key={offset}
              x={-(bendX + bendRadius + offset)}
              y={-(bendRadius + offset)}
              width={2 * (bendX + bendRadius + offset)}
              height={2 * (bendRadius + offset)}
              rx={bendRadius + offset}
              fill="none"
              stroke={colors.mapRoad}
              strokeWidth={2}
            />
          ))}
          <Path d={coveredPath} fill="none" stroke={colors.brandStroke} strokeWidth={5} />
          <Circle
            cx={-bendX}
            cy={bendRadius}
            r={7}
            fill={colors.surfaceRaised}
            stroke={colors.success}
            strokeWidth={4}
          />
          <Circle cy={-bendRadius} r={18} fill={colors.brand} opacity={0.28} />
          <Circle cy={-bendRadius} r={8} fill={colors.brand} stroke={colors.bibPaper} strokeWidth={3} />
        </Svg>
      )}
      <Row align="baseline">
        <AppText
          variant={height < MIN_HEIGHT_FOR_LARGE_NUMERAL ? 'numeralMd' : 'numeralLg'}
          fitLength={DISTANCE_FIT_LENGTH}
          allowFontScaling={false}
        >
          {formatDistanceValue(distanceM, units)}
        </AppText>
        <AppText variant="metricSm" color="textMuted" allowFontScaling={false}>
          {units}
        </AppText>
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  artwork: { flexGrow: 1, minHeight: 140, alignItems: 'center', justifyContent: 'center' },
});
