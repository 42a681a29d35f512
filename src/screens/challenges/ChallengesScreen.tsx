import type { ReactElement } from 'react';

import { ChallengeList } from '../../components/challenges/ChallengeList';
import {
  ActionButton,
  QueryContent,
  Screen,
  SkeletonHeadlineCard,
  TabScroll,
  TabTitleBar,
} from '../../components/common';
import { useChallenges } from '../../hooks/useChallenges';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import { t } from '../../i18n';
import type { TabScreenProps } from '../../navigation/stack';

const SKELETON = (
  <>
    <SkeletonHeadlineCard height={228} />
    <SkeletonHeadlineCard height={134} />
    <SkeletonHeadlineCard height={134} />
  </>
);

export function ChallengesScreen({ navigation }: TabScreenProps<'Challenges'>): ReactElement {
  const query = useChallenges();
  useRefetchOnFocus(query.refetch);

  return (
    <Screen isTabRoot>
      <TabTitleBar
        title={t('common.tabs.Challenges')}
        trailing={
          <ActionButton
            isCompact
            variant="secondary"
            icon="add"
            label={t('common.create')}
            onPress={() => navigation.navigate('CreateChallenge')}
          />
        }
      />
      <TabScroll onRefresh={query.refetch}>
        <QueryContent query={query} errorTitle={t('challenges.loadFailed')} skeleton={SKELETON}>
          {(challenges) => <ChallengeList challenges={challenges} />}
        </QueryContent>
      </TabScroll>
    </Screen>
  );
}
