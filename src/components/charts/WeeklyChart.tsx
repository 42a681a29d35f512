import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { WeekTotals } from '../../api/generated';
import { formatDistanceValue, formatElapsedTime, formatPaceValue } from '../../domain/format';
import { buildDistancePlot, buildPacePlot } from '../../domain/weeklyChart';
import { calculateWeekPaceSPerKm } from '../../domain/weeks';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { useUnits } from '../../hooks/useProfile';
import { t } from '../../i18n';
import { formatWeekDates } from '../../i18n/progressLabels';
import { Card, Row } from '../common';
import { ChartFigure } from './ChartFigure';
import { DistanceBars } from './DistanceBars';
import { PaceLine } from './PaceLine';
import { PaceTrend } from './PaceTrend';
import type { WeekScale } from './PlotFrame';
import { WeekAxis } from './WeekAxis';
import { WeekSelector } from './WeekSelector';

const MIN_AXIS_WIDTH = 32;
const AXIS_CHARACTER_WIDTH = 8;

function buildWeekScale(width: number, weekCount: number, tickLabels: string[]): WeekScale {
  const axisWidth = Math.max(MIN_AXIS_WIDTH, ...tickLabels.map(({ length }) => length * AXIS_CHARACTER_WIDTH));
  return { width, axisWidth, columnWidth: (width - axisWidth) / weekCount };
}

/** Weekly distance and pace. It shows the current week until another is chosen; a second tap clears the choice. */
export function WeeklyChart({ weeks }: { weeks: WeekTotals[] }): ReactElement | null {
  const units = useUnits();
  const hasLargeText = useHasLargeText();
  const { width, onLayout } = useLayoutSize();
  const [chosenIndex, setChosenIndex] = useState<number | null>(null);

  const selectedIndex = chosenIndex ?? weeks.length - 1;
  const isCurrentWeek = selectedIndex === weeks.length - 1;
  const week = weeks[selectedIndex];
  const previousWeek = weeks[selectedIndex - 1];
  if (!week) return null;

  const distancePlot = buildDistancePlot(weeks, units);
  const pacePlot = buildPacePlot(weeks, units);
  const scale = buildWeekScale(width, weeks.length, [...distancePlot.tickLabels, ...pacePlot.tickLabels]);
  const totalDistanceM = weeks.reduce((sumM, { distanceM }) => sumM + distanceM, 0);
  const secondaryFigure =
    chosenIndex === null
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
        <ChartFigure variant="metricSm" align={hasLargeText ? 'flex-start' : 'flex-end'} {...secondaryFigure} />
      </Row>
      <View testID="weekly-plots" onLayout={onLayout}>
        <DistanceBars plot={distancePlot} scale={scale} selectedIndex={selectedIndex} />
        <Row gap={8} justify="space-between" style={[styles.paceHeader, hasLargeText && styles.stacked]}>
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
        <WeekSelector
          weeks={weeks}
          scale={scale}
          selectedIndex={selectedIndex}
          onTap={(index) => setChosenIndex(index === chosenIndex ? null : index)}
          onChange={setChosenIndex}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: 12 },
  distanceHeader: { flexWrap: 'wrap', columnGap: 12, marginBottom: 8 },
  paceHeader: { marginTop: 22, marginBottom: 12 },
  stacked: { flexDirection: 'column', alignItems: 'flex-start' },
});
