import type { ReactElement, Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatDistanceValue, formatElapsedTime, formatPaceValue } from '../../domain/format';
import { getHeadlineFigures, type SummaryRun } from '../../domain/runSummary';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { useUnits } from '../../hooks/useProfile';
import { t } from '../../i18n';
import { darkColors, radius, type Theme, ThemeContext, themes } from '../../theme';
import { AppText, Column, Row, Wordmark } from '../common';
import { RouteOutline } from '../map/RouteOutline';
import { Checkerboard } from './Checkerboard';

export const STICKER_COLORS = ['orange', 'white', 'black'] as const;
export const STICKER_PIXEL_SIZE = { width: 1080, height: 1440 };

export type StickerColor = (typeof STICKER_COLORS)[number];

// The sticker has one layout on every phone. Only its parent is scaled to fit, and the parent is not captured.
const LAYOUT_SIZE = { width: 360, height: 480 };
const ROUTE_VIEWPORT = { width: 300, height: 204, padding: 12 };
const DISTANCE_FIT_LENGTH = 5;
const WHITE_TEXT_THEME: Theme = { scheme: 'dark', colors: { ...darkColors, textPrimary: darkColors.bibPaper } };

interface StickerProps {
  /** Receives the view to capture, which has no background. */
  ref: Ref<View>;
  color: StickerColor;
  run: SummaryRun;
}

function StickerMetric({ value, label }: { value: string; label: string }): ReactElement {
  return (
    <Column align="center">
      <AppText variant="metricLg" allowFontScaling={false}>
        {value}
      </AppText>
      <AppText variant="label" allowFontScaling={false}>
        {label}
      </AppText>
    </Column>
  );
}

/** The sticker on a checkerboard that stands for transparency. */
export function Sticker({ ref, color, run }: StickerProps): ReactElement {
  const units = useUnits();
  const { width, height, onLayout } = useLayoutSize();
  const scale = Math.min(width / LAYOUT_SIZE.width, height / LAYOUT_SIZE.height);
  const theme = color === 'black' ? themes.light : WHITE_TEXT_THEME;
  const { colors } = theme;
  const hasRoute = run.segments.length > 0;
  // Without a route, the distance carries the orange.
  const distanceColor = color === 'orange' && !hasRoute ? 'brand' : 'textPrimary';
  const figures = getHeadlineFigures(run);
  const distance = formatDistanceValue(figures.distanceM, units);
  const time = formatElapsedTime(figures.timeS);
  const isManualTime = run.race?.isManual && run.race.raceTimeS !== null;
  const pace = formatPaceValue(figures.paceSPerKm, units);

  return (
    <View
      accessible
      role="img"
      aria-label={t('summary.sticker.label', { distance, time, pace, units })}
      onLayout={onLayout}
      style={[styles.frame, { backgroundColor: colors.surfaceInset }]}
    >
      <Checkerboard cellSize={14} color={colors.borderSubtle} style={StyleSheet.absoluteFill} />
      <View style={[styles.scaledParent, { transform: [{ scale }] }]}>
        <View ref={ref} collapsable={false} style={styles.sticker}>
          <ThemeContext value={theme}>
            {hasRoute && (
              <RouteOutline
                segments={run.segments}
                viewport={ROUTE_VIEWPORT}
                strokeWidth={6.5}
                strokeColor={color === 'orange' ? colors.brand : colors.textPrimary}
                startDotColor={colors.textPrimary}
              />
            )}
            <Row align="baseline">
              <AppText
                variant="numeralXl"
                color={distanceColor}
                fitLength={DISTANCE_FIT_LENGTH}
                allowFontScaling={false}
              >
                {distance}
              </AppText>
              <AppText variant="metricMd" allowFontScaling={false}>
                {units}
              </AppText>
            </Row>
            <Row gap={32} style={styles.metrics}>
              <StickerMetric
                value={time}
                label={t(isManualTime ? 'summary.card.manualTime' : 'summary.metrics.time')}
              />
              <StickerMetric value={pace} label={t('summary.sticker.pace', { units })} />
            </Row>
            <Wordmark logoSize={24} />
          </ThemeContext>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexGrow: 1,
    minHeight: 220,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.panel,
    overflow: 'hidden',
  },
  scaledParent: { position: 'absolute' },
  sticker: { ...LAYOUT_SIZE, alignItems: 'center', justifyContent: 'center' },
  metrics: { marginBottom: 24 },
});
