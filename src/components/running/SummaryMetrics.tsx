import type { ReactElement } from 'react';

import { formatDistanceValue, formatElapsedTime, formatPaceValue } from '../../domain/format';
import { getHeadlineFigures, type RunFigures } from '../../domain/runSummary';
import { useUnits } from '../../hooks/useProfile';
import { t } from '../../i18n';
import { ListCard, type Metric, MetricRow } from '../common';

interface SummaryMetricsProps {
  run: RunFigures;
  bestPaceSPerKm: number | null;
}

/** The first metric is whichever of distance and time the finish card does not show. */
export function SummaryMetrics({ run, bestPaceSPerKm }: SummaryMetricsProps): ReactElement {
  const units = useUnits();
  const { distanceM, timeS, paceSPerKm } = getHeadlineFigures(run);
  const metrics: Metric[] = [
    run.race
      ? { label: t('summary.metrics.distance'), value: formatDistanceValue(distanceM, units), unit: units }
      : { label: t('summary.metrics.time'), value: formatElapsedTime(timeS) },
    { label: t('summary.metrics.averagePace'), value: formatPaceValue(paceSPerKm, units), unit: `/${units}` },
    { label: t(`summary.metrics.best.${units}`), value: formatPaceValue(bestPaceSPerKm, units) },
  ];
  return (
    <ListCard>
      <MetricRow metrics={metrics} />
    </ListCard>
  );
}
