import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { ChallengeSummary } from '../../api/generated';
import { getChallengeStatus, sortChallenges } from '../../domain/challenges';
import { useToday } from '../../hooks/useToday';
import { t } from '../../i18n';
import { ActionButton, StatePanel, Touchable } from '../common';
import { ChallengeCard } from './ChallengeCard';
import { ChallengeFeatureCard } from './ChallengeFeatureCard';

/** The active challenge that ends first leads, as a feature card. */
export function ChallengeList({ challenges }: { challenges: ChallengeSummary[] }): ReactElement {
  const navigation = useNavigation();
  const today = useToday();

  function openJoinScreen(): void {
    navigation.navigate('JoinChallenge');
  }

  if (challenges.length === 0) {
    return (
      <StatePanel icon="trophy-outline" title={t('challenges.empty.title')} message={t('challenges.empty.message')}>
        <ActionButton label={t('common.joinByCode')} onPress={openJoinScreen} />
        <ActionButton
          variant="text"
          label={t('challenges.empty.create')}
          onPress={() => navigation.navigate('CreateChallenge')}
        />
      </StatePanel>
    );
  }

  return (
    <>
      {sortChallenges(challenges, today).map((challenge, index) => (
        <Touchable
          key={challenge.id}
          onPress={() => navigation.navigate('ChallengeDetail', { challengeId: challenge.id })}
        >
          {index === 0 && getChallengeStatus(challenge, today) === 'active' ? (
            <ChallengeFeatureCard challenge={challenge} today={today} />
          ) : (
            <ChallengeCard challenge={challenge} today={today} />
          )}
        </Touchable>
      ))}
      <ActionButton variant="outline" icon="keypad-outline" label={t('common.joinByCode')} onPress={openJoinScreen} />
    </>
  );
}
