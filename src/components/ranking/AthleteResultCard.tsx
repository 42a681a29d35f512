import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { AthleteSplits, RaceCheckpoint } from '../../api/generated';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { useUnits } from '../../hooks/useProfile';
import { formatAthleteDetails, formatResultMetrics } from '../../i18n/rankingLabels';
import { space } from '../../theme';
import { AppText, BibTag, Column, ListCard, MetricRow, Row } from '../common';
import { SectionTag } from './SectionTag';

interface AthleteResultCardProps {
  splits: AthleteSplits;
  checkpoints: RaceCheckpoint[];
}

export function AthleteResultCard({ splits, checkpoints }: AthleteResultCardProps): ReactElement {
  const units = useUnits();
  const hasLargeText = useHasLargeText();
  const { row } = splits;

  return (
    <ListCard>
      <Row gap={12} style={[styles.athlete, hasLargeText && styles.stacked]}>
        <BibTag bib={row.bib} />
        <Column style={hasLargeText ? styles.stackedText : styles.text}>
          <AppText variant="heading" numberOfLines={3}>
            {row.name}
          </AppText>
          <AppText variant="caption" color="textMuted">
            {formatAthleteDetails(splits)}
          </AppText>
        </Column>
        <SectionTag section={row.section} />
      </Row>
      <MetricRow metrics={formatResultMetrics(splits, checkpoints, units)} />
    </ListCard>
  );
}

const styles = StyleSheet.create({
  athlete: { padding: space.cardPadding },
  text: { flex: 1 },
  stackedText: { alignSelf: 'stretch' },
  stacked: { flexDirection: 'column', alignItems: 'flex-start' },
});
