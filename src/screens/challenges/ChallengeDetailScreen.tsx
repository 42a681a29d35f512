import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { parseApiFailure } from '../../api/apiFailure';
import { getChallengeOptions } from '../../api/generated/@tanstack/react-query.gen';
import { ChallengeFeatureCard } from '../../components/challenges/ChallengeFeatureCard';
import { CountedRuns } from '../../components/challenges/CountedRuns';
import { InvitationCard } from '../../components/challenges/InvitationCard';
import { Leaderboard } from '../../components/challenges/Leaderboard';
import { LeaveChallengeButton } from '../../components/challenges/LeaveChallengeButton';
import {
  ActionButton,
  ActionFooter,
  QueryContent,
  Screen,
  ScreenScroll,
  SkeletonBlock,
  SkeletonGroup,
  SkeletonHeadlineCard,
  SkeletonSection,
  StatePanel,
  TopBar,
} from '../../components/common';
import { isChallengeOpen } from '../../domain/challenges';
import { useChallenges } from '../../hooks/useChallenges';
import { useToday } from '../../hooks/useToday';
import { t } from '../../i18n';
import { getErrorText } from '../../i18n/errorText';
import type { StackScreenProps } from '../../navigation/stack';

const LEADERBOARD_SKELETON = <SkeletonSection rowCount={3} />;

const SKELETON = (
  <>
    <SkeletonHeadlineCard height={228} />
    <SkeletonBlock height={74} />
    {LEADERBOARD_SKELETON}
  </>
);

export function ChallengeDetailScreen({ navigation, route }: StackScreenProps<'ChallengeDetail'>): ReactElement {
  const { challengeId } = route.params;
  const today = useToday();
  const query = useQuery(getChallengeOptions({ path: { challenge_id: challengeId } }));
  const { data: detail, error, isFetching, refetch } = query;
  // The stored list supplies the progress and the code offline.
  const storedSummary = useChallenges().data?.find(({ id }) => id === challengeId);
  const summary = detail ?? storedSummary;

  if (parseApiFailure(error).code === 'challenge_not_found') {
    return (
      <Screen>
        <TopBar title={t('challenges.detail.title')} />
        <ScreenScroll>
          <StatePanel icon="lock-closed-outline" title={t('challenges.detail.notMember')} message={getErrorText(error)}>
            <ActionButton label={t('common.joinByCode')} onPress={() => navigation.replace('JoinChallenge')} />
          </StatePanel>
        </ScreenScroll>
      </Screen>
    );
  }

  return (
    <Screen>
      <TopBar title={t('challenges.detail.title')} />
      <ScreenScroll onRefresh={refetch}>
        <QueryContent
          query={{ data: summary, error, isFetching, refetch }}
          errorTitle={t('challenges.detail.loadFailed')}
          skeleton={SKELETON}
        >
          {(challenge) => (
            <>
              <ChallengeFeatureCard challenge={challenge} today={today} />
              {today <= challenge.endDate && <InvitationCard challenge={challenge} today={today} />}
              {query.isPending && <SkeletonGroup>{LEADERBOARD_SKELETON}</SkeletonGroup>}
              {query.isLoadingError && (
                <ActionButton
                  variant="outline"
                  icon="refresh"
                  label={t('challenges.leaderboard.retry')}
                  onPress={refetch}
                />
              )}
              {detail && (
                <>
                  <Leaderboard challenge={detail} />
                  {today >= detail.startDate && <CountedRuns challenge={detail} today={today} />}
                  <LeaveChallengeButton
                    challenge={detail}
                    today={today}
                    onLeft={() => navigation.popTo('Home', { screen: 'Challenges' })}
                  />
                </>
              )}
            </>
          )}
        </QueryContent>
      </ScreenScroll>
      {summary && isChallengeOpen(summary, today) && (
        <ActionFooter>
          <ActionButton
            icon="play"
            label={t('challenges.detail.startRun')}
            onPress={() => navigation.popTo('Home', { screen: 'Run', params: { challengeId } })}
          />
        </ActionFooter>
      )}
    </Screen>
  );
}
