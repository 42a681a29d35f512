import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { calculateCompletedFraction, getChallengeStatus } from '../../domain/challenges';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { useUnits } from '../../hooks/useProfile';
import { t } from '../../i18n';
import {
  formatAccumulatedValue,
  formatChallengeDates,
  formatChallengeProgress,
  formatCompletedPercent,
  formatTarget,
} from '../../i18n/challengeLabels';
import { AppText, Card, Column, IconDisc, ProgressBar, Row } from '../common';
import { type ChallengeProps, ChallengeTag } from './ChallengeTag';
import { STATUS_STYLES } from './statusStyles';

export function ChallengeCard({ challenge, today }: ChallengeProps): ReactElement {
  const units = useUnits();
  const hasLargeText = useHasLargeText();
  const { icon, tone, barColor } = STATUS_STYLES[getChallengeStatus(challenge, today)];

  return (
    <Card>
      <Row gap={12}>
        <IconDisc icon={icon} tone={tone} size={40} />
        <Column flex={1} gap={2}>
          <Row gap={8} align="flex-start" style={hasLargeText && styles.stackedTitle}>
            <AppText variant="bodyStrong" numberOfLines={2} style={!hasLargeText && styles.name}>
              {challenge.name}
            </AppText>
            <ChallengeTag challenge={challenge} today={today} activeTone="neutral" />
          </Row>
          <AppText variant="caption" color="textMuted">
            {formatChallengeDates(challenge, today)}
          </AppText>
        </Column>
      </Row>
      <Row align="baseline" style={styles.figures}>
        <AppText variant="metricMd">{formatAccumulatedValue(challenge, units)}</AppText>
        <AppText variant="caption" color="textMuted" style={styles.target}>
          {t('challenges.progress.ofTarget', { target: formatTarget(challenge.targetKm, units) })}
        </AppText>
        <AppText variant="captionStrong" color="textMuted">
          {formatCompletedPercent(challenge)}
        </AppText>
      </Row>
      <ProgressBar
        label={formatChallengeProgress(challenge, units)}
        fraction={calculateCompletedFraction(challenge)}
        color={barColor}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  stackedTitle: { flexDirection: 'column-reverse' },
  name: { flex: 1 },
  figures: { flexWrap: 'wrap', columnGap: 6, marginTop: 12, marginBottom: 8 },
  target: { flexGrow: 1 },
});
