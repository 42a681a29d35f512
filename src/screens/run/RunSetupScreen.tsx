import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import {
  QueryContent,
  Screen,
  ScreenScroll,
  SegmentedControl,
  SkeletonBlock,
  TabTitleBar,
} from '../../components/common';
import { FreeRunChoice } from '../../components/running/FreeRunChoice';
import { PermissionSheet } from '../../components/running/PermissionSheet';
import { NoRaceToRun, RaceChoices } from '../../components/running/RaceChoices';
import { RunSetupActions } from '../../components/running/RunSetupActions';
import { UnsentRunsNotice } from '../../components/running/UnsentRunsNotice';
import { useRunPreparation } from '../../hooks/useRunPreparation';
import { useRunSelection } from '../../hooks/useRunSelection';
import { t } from '../../i18n';
import type { TabScreenProps } from '../../navigation/stack';
import { radius } from '../../theme';

const RUN_KINDS = ['free', 'race'] as const;
const SKELETON = <SkeletonBlock height={240} borderRadius={radius.panel} />;

export function RunSetupScreen({ navigation, route }: TabScreenProps<'Run'>): ReactElement {
  const selection = useRunSelection(route.params);
  const { kind, plan, nowMs, races, selectedRace, select } = selection;
  const { prepareRun, isPreparing, prompt, closePrompt } = useRunPreparation();

  return (
    <Screen isTabRoot>
      <TabTitleBar title={t('common.tabs.Run')} />
      <ScreenScroll onRefresh={selection.refetchChoices} contentContainerStyle={styles.content}>
        <SegmentedControl
          label={t('run.setup.kind')}
          options={RUN_KINDS.map((value) => ({ value, label: t(`run.kinds.${value}`) }))}
          value={kind}
          onChange={(chosenKind) => select({ kind: chosenKind })}
        />
        <UnsentRunsNotice />
        {kind === 'free' && <FreeRunChoice />}
        {kind === 'race' && (
          <QueryContent query={selection.racesQuery} errorTitle={t('run.setup.race.loadFailed')} skeleton={SKELETON}>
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
          </QueryContent>
        )}
      </ScreenScroll>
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
