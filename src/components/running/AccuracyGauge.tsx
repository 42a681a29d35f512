import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { MAX_ACCURACY_M } from '../../domain/trackFilter';
import { t } from '../../i18n';
import { createThemedStyles, radius, toneTokens, useTheme } from '../../theme';
import { AppText, Column, Icon, Row } from '../common';

const VIEW_BOX_SIZE = 312;
const VIEW_BOX = '-156 -156 312 312';
const TICKS_PATH = 'M0-156v12M0 156v-12M-156 0h12M156 0h-12';
const GUIDE_RADII = [120, 150];
const THRESHOLD_RADIUS = 88;
const MIN_DISC_RADIUS = 62;
const MAX_DISC_RADIUS = 134;
const RADIUS_PER_METER = 1.4;
const THRESHOLD_TAG_HEIGHT = 22;

interface AccuracyGaugeProps {
  /** Null while there is no fix. */
  accuracyM: number | null;
  isReady: boolean;
  size: number;
}

function calculateDiscRadius(accuracyM: number | null): number {
  if (accuracyM === null) return MAX_DISC_RADIUS;
  const discRadius = THRESHOLD_RADIUS + (accuracyM - MAX_ACCURACY_M) * RADIUS_PER_METER;
  return Math.min(MAX_DISC_RADIUS, Math.max(MIN_DISC_RADIUS, discRadius));
}

/** A disc that shrinks as accuracy improves. It fits inside the dashed ring at MAX_ACCURACY_M. */
export function AccuracyGauge({ accuracyM, isReady, size }: AccuracyGaugeProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { foreground, background } = toneTokens[isReady ? 'success' : 'warning'];
  // Rounding up keeps 30.4 m from reading as the threshold.
  const meters = accuracyM === null ? null : Math.ceil(accuracyM);
  const tagTop = size / 2 - (THRESHOLD_RADIUS * size) / VIEW_BOX_SIZE - THRESHOLD_TAG_HEIGHT / 2;

  return (
    <Column
      accessible
      role="img"
      aria-label={meters === null ? t('run.gps.searchingLabel') : t('run.gps.accuracyLabel', { meters })}
      align="center"
      justify="center"
      style={{ width: size, height: size }}
    >
      <Svg width={size} height={size} viewBox={VIEW_BOX} style={StyleSheet.absoluteFill}>
        <G fill="none" stroke={colors.borderSubtle}>
          {GUIDE_RADII.map((guideRadius) => (
            <Circle key={guideRadius} r={guideRadius} />
          ))}
        </G>
        <Path d={TICKS_PATH} stroke={colors.borderControl} strokeWidth={2} />
        <Circle
          r={calculateDiscRadius(accuracyM)}
          fill={colors[background]}
          stroke={colors[foreground]}
          strokeWidth={2}
        />
        <Circle r={THRESHOLD_RADIUS} fill="none" stroke={colors.textPrimary} strokeWidth={1.5} strokeDasharray="3 5" />
      </Svg>
      <View style={[styles.thresholdTag, { top: tagTop }]}>
        <AppText variant="footnote" color="background" allowFontScaling={false}>
          {t('run.gps.needed', { meters: MAX_ACCURACY_M })}
        </AppText>
      </View>
      {meters === null ? (
        <Icon name="locate-outline" size={40} />
      ) : (
        <Row gap={4} align="baseline">
          <AppText variant="metricLg">±{meters}</AppText>
          <AppText variant="bodyStrong" maxFontSizeMultiplier={1.2}>
            {t('run.gps.meterSymbol')}
          </AppText>
        </Row>
      )}
      <AppText variant="label" color={foreground} maxFontSizeMultiplier={1.2}>
        {t(meters === null ? 'run.gps.searching' : 'run.gps.accuracy')}
      </AppText>
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  thresholdTag: {
    position: 'absolute',
    height: THRESHOLD_TAG_HEIGHT,
    justifyContent: 'center',
    paddingHorizontal: 10,
    borderRadius: radius.pill,
    backgroundColor: colors.textPrimary,
  },
}));
