import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { RaceDetail } from '../../api/generated';
import { formatDateTime, formatTimeRange, getForeignTimeZoneName, parseLocalWindow } from '../../domain/dates';
import { t } from '../../i18n';
import { AppText, ListCard, type Metric, MetricRow } from '../common';

function buildWindowMetrics(race: RaceDetail): Metric[] {
  const { start, end, isSingleDay } = parseLocalWindow(race);
  if (isSingleDay) {
    return [
      { value: formatDateTime(start, 'dayMonth'), label: formatDateTime(start, 'weekday') },
      { value: formatTimeRange(start, end), label: t('races.detail.startWindow') },
    ];
  }
  return [
    {
      value: formatDateTime(start, 'dayMonth'),
      label: t('races.detail.windowFrom', { time: formatDateTime(start, 'time') }),
    },
    {
      value: formatDateTime(end, 'dayMonth'),
      label: t('races.detail.windowUntil', { time: formatDateTime(end, 'time') }),
    },
  ];
}

/** The date, start window and athlete count. */
export function RaceFactsCard({ race }: { race: RaceDetail }): ReactElement {
  const city = getForeignTimeZoneName(race);
  const athleteMetric = {
    value: t('races.detail.athleteCount', { count: race.registrationCount, limit: race.effectiveAthleteLimit }),
    label: t('races.detail.athletes'),
  };
  return (
    <ListCard>
      <MetricRow variant="metricSm" metrics={[...buildWindowMetrics(race), athleteMetric]} />
      {city !== null && (
        <AppText variant="caption" color="textMuted" align="center" style={styles.timeZone}>
          {t('races.detail.timeZone', { city })}
        </AppText>
      )}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  timeZone: { padding: 8 },
});
