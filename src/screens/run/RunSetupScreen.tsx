import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { QueryContent, Screen, SegmentedControl, SkeletonBlock, TabScroll, TabTitleBar } from '../../components/common';
import { ChallengeChoices } from '../../components/running/ChallengeChoices';
import { FreeRunChoice } from '../../components/running/FreeRunChoice';
import { NoRaceToRun } from '../../components/running/NoRaceToRun';
import { PermissionSheet } from '../../components/running/PermissionSheet';
import { RaceChoices } from '../../components/running/RaceChoices';
import { RunSetupActions } from '../../components/running/RunSetupActions';
import { UnsentRunsNotice } from '../../components/running/UnsentRunsNotice';
import { WeekDistancePill } from '../../components/running/WeekDistancePill';
import { useRunPreparation } from '../../hooks/useRunPreparation';
import { useRunSelection } from '../../hooks/useRunSelection';
import { t } from '../../i18n';
import type { TabScreenProps } from '../../navigation/stack';
import { radius } from '../../theme';

const RUN_KINDS = ['free', 'race', 'challenge'] as const;

interface ChoiceContentProps<Data> {
  query: UseQueryResult<Data>;
  errorTitle: string;
  children: (data: Data) => ReactNode;
}

/** Stored choices get no notice that they are stale: a run starts just as well offline. */
function ChoiceContent<Data>({ query, errorTitle, children }: ChoiceContentProps<Data>): ReactElement {
  return (
    <QueryContent
      query={{ ...query, error: query.data === undefined ? query.error : null }}
      errorTitle={errorTitle}
      skeleton={<SkeletonBlock height={280} borderRadius={radius.panel} />}
    >
      {children}
    </QueryContent>
  );
}

export function RunSetupScreen({ navigation, route }: TabScreenProps<'Run'>): ReactElement {
  const selection = useRunSelection(route.params);
  const { kind, plan, nowMs, races, selectedRace, select } = selection;
  const { prepareRun, isPreparing, prompt, closePrompt } = useRunPreparation();

  return (
    <Screen isTabRoot>
      <TabTitleBar
        title={t('common.tabs.Run')}
        trailing={<WeekDistancePill onPress={() => navigation.navigate('Progress')} />}
      />
      <TabScroll onRefresh={selection.refetchChoices} contentContainerStyle={styles.content}>
        <SegmentedControl
          label={t('run.setup.kind')}
          options={RUN_KINDS.map((value) => ({ value, label: t(`run.kinds.${value}`) }))}
          value={kind}
          onChange={(chosenKind) => select({ kind: chosenKind })}
        />
        <UnsentRunsNotice />
        {kind === 'free' && <FreeRunChoice />}
        {kind === 'race' && (
          <ChoiceContent query={selection.racesQuery} errorTitle={t('races.list.loadFailed')}>
            {({ details }) =>
              selectedRace ? (
                <RaceChoices
                  races={races}
                  selectedRace={selectedRace}
                  nowMs={nowMs}
                  onSelect={(raceId) => select({ kind, raceId })}
                />
              ) : (
                <NoRaceToRun nextRace={details.find((race) => Date.parse(race.windowStart) > nowMs)} />
              )
            }
          </ChoiceContent>
        )}
        {kind === 'challenge' && (
          <ChoiceContent query={selection.challengesQuery} errorTitle={t('challenges.loadFailed')}>
            {() => (
              <ChallengeChoices
                challenges={selection.challenges}
                selectedChallenge={selection.selectedChallenge}
                onSelect={(challengeId) => select({ kind, challengeId })}
              />
            )}
          </ChoiceContent>
        )}
      </TabScroll>
      <RunSetupActions
        canStart={plan !== null}
        isStarting={isPreparing}
        onStart={() => plan && prepareRun(plan)}
        onImport={() =>
          navigation.navigate('ImportWorkout', { raceId: kind === 'race' ? selectedRace?.id : undefined })
        }
        onJoinByCode={() => navigation.navigate(kind === 'challenge' ? 'JoinChallenge' : 'JoinRace')}
      />
      {prompt && <PermissionSheet {...prompt} onClose={closePrompt} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: 12 },
});
