import { type ReactElement, useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import type { WeekTotals } from '../../api/generated';
import { formatDistanceValue, formatElapsedTime, formatPaceValue } from '../../domain/format';
import { buildDistancePlot, buildPacePlot } from '../../domain/weeklyChart';
import { calculateWeekPaceSPerKm } from '../../domain/weeks';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { useUnits } from '../../hooks/useProfile';
import { t } from '../../i18n';
import { describeWeek, formatWeekDates, summarizeWeeks } from '../../i18n/progressLabels';
import { createThemedStyles, radius } from '../../theme';
import { Card, Row } from '../common';
import { ChartFigure } from './ChartFigure';
import { DistanceBars } from './DistanceBars';
import { PaceLine } from './PaceLine';
import { PaceTrend } from './PaceTrend';
import type { WeekScale } from './PlotFrame';
import { WeekAxis } from './WeekAxis';

const MIN_AXIS_WIDTH = 32;
const AXIS_CHARACTER_WIDTH = 8;

function buildWeekScale(width: number, weekCount: number, tickLabels: string[]): WeekScale {
  const axisWidth = Math.max(MIN_AXIS_WIDTH, ...tickLabels.map(({ length }) => length * AXIS_CHARACTER_WIDTH));
  return { width, axisWidth, columnWidth: (width - axisWidth) / weekCount };
}

/** Weekly distance and pace. It shows the current week until another is tapped; a second tap clears the choice. */
export function WeeklyChart({ weeks }: { weeks: WeekTotals[] }): ReactElement | null {
  const styles = useStyles();
  const units = useUnits();
  const { width, onLayout } = useLayoutSize();
  const [tappedIndex, setTappedIndex] = useState<number | null>(null);

  const selectedIndex = tappedIndex ?? weeks.length - 1;
  const isCurrentWeek = selectedIndex === weeks.length - 1;
  const week = weeks[selectedIndex];
  const previousWeek = weeks[selectedIndex - 1];
  if (!week) return null;

  const distancePlot = buildDistancePlot(weeks, units);
  const pacePlot = buildPacePlot(weeks, units);
  const scale = buildWeekScale(width, weeks.length, [...distancePlot.tickLabels, ...pacePlot.tickLabels]);
  const totalDistanceM = weeks.reduce((sumM, { distanceM }) => sumM + distanceM, 0);
  const secondaryFigure =
    tappedIndex === null
      ? { label: t('progress.chart.total'), value: formatDistanceValue(totalDistanceM, units, 1), unit: units }
      : { label: t('progress.chart.runCount', { count: week.runCount }), value: formatElapsedTime(week.movingTimeS) };

  return (
    <Card style={styles.card}>
      <Row align="stretch" justify="space-between" style={styles.distanceHeader}>
        <ChartFigure
          variant="metricLg"
          label={isCurrentWeek ? t('progress.chart.thisWeek') : formatWeekDates(week)}
          value={formatDistanceValue(week.distanceM, units, 1)}
          unit={units}
        />
        <ChartFigure variant="metricSm" align="flex-end" {...secondaryFigure} />
      </Row>
      <View onLayout={onLayout}>
        <View accessible role="img" aria-label={summarizeWeeks(weeks, units)}>
          <DistanceBars plot={distancePlot} scale={scale} selectedIndex={selectedIndex} />
        </View>
        <Row gap={8} style={styles.paceHeader}>
          <ChartFigure
            variant="metricMd"
            label={t('progress.chart.averagePace')}
            value={formatPaceValue(calculateWeekPaceSPerKm(week), units)}
            unit={`/${units}`}
          />
          {previousWeek && <PaceTrend week={week} previousWeek={previousWeek} isCurrentWeek={isCurrentWeek} />}
        </Row>
        <PaceLine plot={pacePlot} scale={scale} selectedIndex={selectedIndex} />
        <WeekAxis weeks={weeks} scale={scale} selectedIndex={selectedIndex} />
        <Row align="stretch" style={[StyleSheet.absoluteFill, { left: scale.axisWidth }]}>
          {weeks.map((columnWeek, index) => (
            <Pressable
              key={columnWeek.startDate}
              role="button"
              aria-label={describeWeek(columnWeek, units)}
              aria-selected={index === selectedIndex}
              onPress={() => setTappedIndex(index === tappedIndex ? null : index)}
              style={({ pressed }) => [styles.column, pressed && styles.pressedColumn]}
            />
          ))}
        </Row>
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { paddingBottom: 12 },
  distanceHeader: { flexWrap: 'wrap', columnGap: 12, marginBottom: 8 },
  paceHeader: { marginTop: 22, marginBottom: 12 },
  column: { flex: 1, borderRadius: radius.tag },
  pressedColumn: { opacity: 0.12, backgroundColor: colors.brand },
}));
