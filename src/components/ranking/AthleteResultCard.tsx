import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { AthleteSplits, RaceCheckpoint } from '../../api/generated';
import { formatElapsedTime, formatPaceValue, joinDetails } from '../../domain/format';
import { useUnits } from '../../hooks/useProfile';
import { t } from '../../i18n';
import { formatOrdinal } from '../../i18n/labels';
import { formatLastCheckpoint } from '../../i18n/rankingLabels';
import { space } from '../../theme';
import { AppText, BibTag, Column, ListCard, type Metric, MetricRow, Row } from '../common';
import { SectionTag } from './SectionTag';

const UNKNOWN_VALUE = '--';

interface AthleteResultCardProps {
  splits: AthleteSplits;
  checkpoints: RaceCheckpoint[];
}

function formatCategory({ row, categoryPosition }: AthleteSplits): string | null {
  if (categoryPosition === null || row.categoryName === null) return row.categoryName;
  return t('ranking.splits.categoryPosition', {
    position: formatOrdinal(categoryPosition),
    category: row.categoryName,
  });
}

export function AthleteResultCard({ splits, checkpoints }: AthleteResultCardProps): ReactElement {
  const units = useUnits();
  const { row, source, rankedCount } = splits;
  const checkpoint = formatLastCheckpoint(row, checkpoints, units);
  const isPartialTime = checkpoint !== null && row.lastCheckpointOrder !== checkpoints.length - 1;
  const metrics: Metric[] = [
    {
      label: isPartialTime ? t('ranking.splits.timeAt', { checkpoint }) : t('ranking.splits.time'),
      value: row.timeS === null ? UNKNOWN_VALUE : formatElapsedTime(row.timeS),
    },
    { label: t('ranking.splits.averagePace'), value: formatPaceValue(row.paceSPerKm, units), unit: `/${units}` },
    {
      label: t('ranking.overall'),
      value: String(row.position ?? UNKNOWN_VALUE),
      unit: row.position === null ? undefined : t('ranking.splits.ofCount', { count: rankedCount }),
    },
  ];

  return (
    <ListCard>
      <Row gap={12} style={styles.athlete}>
        <BibTag bib={row.bib} />
        <Column flex={1}>
          <AppText variant="heading" numberOfLines={3}>
            {row.name}
          </AppText>
          <AppText variant="caption" color="textMuted">
            {joinDetails(formatCategory(splits), source && t(`ranking.splits.sources.${source}`))}
          </AppText>
        </Column>
        <SectionTag section={row.section} />
      </Row>
      <MetricRow metrics={metrics} />
    </ListCard>
  );
}

const styles = StyleSheet.create({
  athlete: { padding: space.cardPadding },
});
