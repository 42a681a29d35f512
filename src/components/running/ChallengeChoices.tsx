import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { ChallengeSummary, Units } from '../../api/generated';
import { calculateCompletedFraction } from '../../domain/challenges';
import { formatDateTime, parseLocalDateTime } from '../../domain/dates';
import { joinDetails } from '../../domain/format';
import { METERS_PER_UNIT } from '../../domain/units';
import { useUnits } from '../../hooks/useProfile';
import { t } from '../../i18n';
import { formatChallengeProgress } from '../../i18n/challengeLabels';
import { space } from '../../theme';
import { ActionButton, AppText, Column, IconDisc, ProgressBar } from '../common';
import { ChoiceCard } from './ChoiceCard';
import { EmptyChoice } from './EmptyChoice';
import { TrackArtwork } from './TrackArtwork';

interface ChallengeChoicesProps {
  challenges: ChallengeSummary[];
  selectedChallenge: ChallengeSummary | undefined;
  onSelect: (challengeId: string) => void;
}

function describeChallenge(challenge: ChallengeSummary, units: Units): string {
  return joinDetails(
    formatChallengeProgress(challenge, units),
    t('run.setup.challenge.ends', { date: formatDateTime(parseLocalDateTime(challenge.endDate), 'dayMonth') }),
  );
}

export function ChallengeChoices({ challenges, selectedChallenge, onSelect }: ChallengeChoicesProps): ReactElement {
  const navigation = useNavigation();
  const units = useUnits();

  if (!selectedChallenge) {
    return (
      <EmptyChoice
        icon="trophy-outline"
        title={t('run.setup.challenge.emptyTitle')}
        message={t('run.setup.challenge.emptyMessage')}
      >
        <ActionButton
          isCompact
          label={t('run.setup.challenge.find')}
          onPress={() => navigation.navigate('Home', { screen: 'Challenges' })}
        />
      </EmptyChoice>
    );
  }
  return (
    <Column role="radiogroup" aria-label={t('run.setup.challenge.list')} gap={space.cardGap} style={styles.list}>
      {challenges.map((challenge) => (
        <ChoiceCard
          key={challenge.id}
          title={challenge.name}
          subtitle={describeChallenge(challenge, units)}
          leading={<IconDisc icon="trophy-outline" tone="brand" />}
          header={
            challenge === selectedChallenge && <TrackArtwork distanceM={challenge.accumulatedKm * METERS_PER_UNIT.km} />
          }
          isSelected={challenge === selectedChallenge}
          onSelect={() => onSelect(challenge.id)}
        >
          <ProgressBar label={challenge.name} fraction={calculateCompletedFraction(challenge)} />
        </ChoiceCard>
      ))}
      <AppText variant="caption" color="textMuted" align="center">
        {t('run.setup.challenge.hint')}
      </AppText>
    </Column>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1 },
});
