import type { ReactElement } from 'react';

import { joinChallenge } from '../../api/generated';
import { Screen, ScreenScroll, StatePanel, TopBar } from '../../components/common';
import { JoinCodeForm } from '../../components/races/JoinCodeForm';
import { t } from '../../i18n';
import type { StackScreenProps } from '../../navigation/stack';

/** A link only fills in the code: joining shows the user's name and distance to others, so it takes a tap. */
export function JoinChallengeScreen({ navigation, route }: StackScreenProps<'JoinChallenge'>): ReactElement {
  const linkCode = route.params?.code;
  return (
    <Screen>
      <TopBar title={t('challenges.join.title')} />
      <ScreenScroll>
        <StatePanel
          icon="trophy-outline"
          title={t('common.joinByCode')}
          message={t(linkCode ? 'challenges.join.linkMessage' : 'challenges.join.message')}
        >
          <JoinCodeForm
            key={linkCode}
            label={t('challenges.join.codeLabel')}
            submitLabel={t('challenges.join.submit')}
            initialCode={linkCode}
            submitCode={(code) => joinChallenge({ body: { code } })}
            onSuccess={({ data }) => navigation.replace('ChallengeDetail', { challengeId: data.id })}
          />
        </StatePanel>
      </ScreenScroll>
    </Screen>
  );
}
