import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { parseApiFailure } from '../../api/apiFailure';
import type { Units } from '../../api/generated';
import { formatDistanceWithUnit } from '../../domain/format';
import type { MeasuredWorkout } from '../../domain/workout';
import type { ImportRace } from '../../domain/workoutEligibility';
import { useProfile } from '../../hooks/useProfile';
import type { WorkoutImportMutation } from '../../hooks/useWorkoutImport';
import { t } from '../../i18n';
import { ActionButton, ActionFooter, AppText, ErrorNotice, InlineNotice } from '../common';
import { ReplaceFinishSheet } from '../running/ReplaceFinishSheet';

interface ImportFooterProps {
  workout: MeasuredWorkout | undefined;
  race: ImportRace | null;
  isRouteWithheld: boolean;
  workoutImport: WorkoutImportMutation;
}

function getRaceNote({ status, mode, courseDistanceM }: ImportRace, units: Units): string | null {
  if (status === 'closed') return t('workoutImport.closedRaceNote');
  if (mode === 'live' || courseDistanceM === null) return null;
  return t('workoutImport.virtualRaceNote', { distance: formatDistanceWithUnit(courseDistanceM, units) });
}

export function ImportFooter({ workout, race, isRouteWithheld, workoutImport }: ImportFooterProps): ReactElement {
  const navigation = useNavigation();
  const { consentAt, units } = useProfile();
  const failure = parseApiFailure(workoutImport.error);
  const raceNote = workout && race && getRaceNote(race, units);

  function submitWorkout({ replaceFinish }: { replaceFinish: boolean }): void {
    if (consentAt === null) navigation.navigate('Consent');
    else if (workout) workoutImport.mutate({ ...workout.upload, raceId: race?.id ?? null, replaceFinish });
  }

  return (
    <ActionFooter>
      {isRouteWithheld && (
        <InlineNotice
          tone="warning"
          icon="lock-closed-outline"
          title={t('workoutImport.route.notSharedTitle')}
          message={t('workoutImport.route.notSharedMessage')}
        />
      )}
      {failure.code === 'finish_exists' ? (
        <ReplaceFinishSheet
          details={failure.details}
          onConfirm={() => submitWorkout({ replaceFinish: true })}
          onClose={workoutImport.reset}
        />
      ) : (
        <ErrorNotice title={t('workoutImport.importFailed')} error={workoutImport.error} />
      )}
      {raceNote ? (
        <AppText variant="caption" color="textMuted" align="center">
          {raceNote}
        </AppText>
      ) : null}
      <ActionButton
        icon={race ? 'flag' : 'bookmark'}
        label={t(race ? 'workoutImport.submit' : 'workoutImport.save')}
        isDisabled={!workout}
        isBusy={workoutImport.isPending}
        onPress={() => submitWorkout({ replaceFinish: false })}
      />
    </ActionFooter>
  );
}
