import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Units } from '../../api/generated';
import {
  calculateCompletedFraction,
  calculateDailyDistanceM,
  calculateRemainingDistanceM,
  getChallengeStatus,
  isChallengeOpen,
} from '../../domain/challenges';
import { joinDetails } from '../../domain/format';
import { useUnits } from '../../hooks/useProfile';
import { t } from '../../i18n';
import {
  formatAccumulatedValue,
  formatChallengeDates,
  formatChallengeProgress,
  formatRequiredDistance,
  formatTarget,
} from '../../i18n/challengeLabels';
import { radius, ThemeContext, themes, useTheme } from '../../theme';
import { AppText, Card, Column, Row } from '../common';
import { type ChallengeProps, ChallengeTag } from './ChallengeTag';
import { SlantedProgressBar } from './SlantedProgressBar';
import { STATUS_STYLES } from './statusStyles';

function describeRemainder({ challenge, today }: ChallengeProps, units: Units): { text: string; hint?: string } {
  const status = getChallengeStatus(challenge, today);
  if (status === 'completed') {
    const hint = isChallengeOpen(challenge, today) ? t('challenges.progress.stillOpen') : undefined;
    return { text: t('challenges.progress.reached'), hint };
  }

  const distance = formatRequiredDistance(calculateRemainingDistanceM(challenge), units);
  if (status === 'ended') return { text: t('challenges.progress.shortfall', { distance }) };

  const text = t('challenges.progress.remaining', { distance });
  if (today === challenge.endDate) return { text, hint: t('challenges.progress.lastDay') };

  const dailyDistance = formatRequiredDistance(calculateDailyDistanceM(challenge, today), units);
  return { text, hint: t('challenges.progress.daily', { distance: dailyDistance }) };
}

/** The user's progress in one challenge, dark in both themes. */
export function ChallengeFeatureCard({ challenge, today }: ChallengeProps): ReactElement {
  const { scheme } = useTheme();
  const units = useUnits();
  const { text, hint } = describeRemainder({ challenge, today }, units);

  return (
    <ThemeContext value={themes.dark}>
      <Card style={[styles.card, scheme === 'light' && styles.borderless]}>
        <Column gap={2}>
          <Row gap={8} justify="space-between" style={styles.title}>
            <AppText variant="heading" style={styles.name}>
              {challenge.name}
            </AppText>
            <ChallengeTag challenge={challenge} today={today} activeTone="brand" />
          </Row>
          <AppText variant="caption" color="textMuted">
            {joinDetails(
              formatChallengeDates(challenge, today),
              t('challenges.memberCount', { count: challenge.memberCount }),
            )}
          </AppText>
        </Column>
        <Row align="baseline" style={styles.total}>
          <AppText variant="numeralLg">{formatAccumulatedValue(challenge, units)}</AppText>
          <AppText variant="metricSm" color="textMuted">
            {t('challenges.progress.ofTarget', { target: formatTarget(challenge.targetKm, units) })}
          </AppText>
        </Row>
        <SlantedProgressBar
          label={formatChallengeProgress(challenge, units)}
          fraction={calculateCompletedFraction(challenge)}
          color={STATUS_STYLES[getChallengeStatus(challenge, today)].barColor}
        />
        <Row justify="space-between" style={styles.remainder}>
          <AppText variant="captionStrong">{text}</AppText>
          {hint ? (
            <AppText variant="caption" color="textMuted">
              {hint}
            </AppText>
          ) : null}
        </Row>
      </Card>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  card: { padding: 19, borderRadius: radius.panel },
  borderless: { borderColor: themes.dark.colors.surfaceRaised },
  // A long name takes the full width, under the tag.
  title: { flexWrap: 'wrap-reverse' },
  name: { flexShrink: 1 },
  total: { flexWrap: 'wrap', columnGap: 4, marginTop: 12, marginBottom: 12 },
  remainder: { flexWrap: 'wrap', columnGap: 12, marginTop: 12 },
});
