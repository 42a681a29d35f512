import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { OwnRegistration, RaceDetail } from '../../api/generated';
import { formatElapsedTime, formatPaceWithUnit } from '../../domain/format';
import { calculatePaceSPerKm } from '../../domain/units';
import { useUnits } from '../../hooks/useProfile';
import { t } from '../../i18n';
import { formatSpokenDuration } from '../../i18n/labels';
import { space } from '../../theme';
import { AppText, Column, InlineNotice, ListCard, ListRow, Row } from '../common';
import { FinishTag } from './RaceTags';

const NOTICE_STYLES = {
  started: { tone: 'brand', icon: 'stopwatch-outline' },
  dnf: { tone: 'warning', icon: 'alert-circle' },
  dq: { tone: 'danger', icon: 'ban-outline' },
} as const;

interface OwnResultProps {
  race: RaceDetail;
  registration: OwnRegistration;
}

/** The viewer's time or status. It renders nothing before they start. */
export function OwnResult({ race, registration }: OwnResultProps): ReactElement | null {
  const navigation = useNavigation();
  const units = useUnits();
  const { status, raceTimeS, isUnderReview, isManual, dqReason, bib } = registration;

  if (status === 'started' || status === 'dnf' || status === 'dq') {
    return (
      <InlineNotice
        {...NOTICE_STYLES[status]}
        title={t(`races.result.${status}Title`)}
        message={t(`races.result.${status}Message`, { reason: dqReason ?? '' })}
      />
    );
  }
  if (raceTimeS === null) return null;

  return (
    <ListCard>
      <Column gap={6} style={styles.result}>
        <Row justify="space-between" style={styles.line}>
          <AppText role="heading" variant="label" color="textMuted">
            {t('races.result.title')}
          </AppText>
          <FinishTag registration={registration} />
        </Row>
        <Row align="baseline" justify="space-between" style={styles.line}>
          <AppText variant="numeralMd" aria-label={formatSpokenDuration(raceTimeS)}>
            {formatElapsedTime(raceTimeS)}
          </AppText>
          <AppText variant="metricSm" color="textMuted">
            {formatPaceWithUnit(calculatePaceSPerKm(raceTimeS, race.courseDistanceM ?? 0), units)}
          </AppText>
        </Row>
        {(isUnderReview || isManual) && (
          <AppText variant="caption" color="textMuted">
            {t(isManual ? 'races.result.manual' : 'races.result.underReview')}
          </AppText>
        )}
      </Column>
      <ListRow
        title={t('races.result.splits')}
        onPress={() => navigation.navigate('AthleteSplits', { raceId: race.id, bib })}
      />
    </ListCard>
  );
}

const styles = StyleSheet.create({
  result: { padding: space.cardPadding },
  line: { flexWrap: 'wrap', columnGap: 12 },
});
