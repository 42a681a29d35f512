import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { z } from 'zod';

import {
  addCheckpoint,
  type NewCheckpoint,
  type RaceCheckpoint,
  type RaceDetail,
  type Units,
  updateCheckpoint,
} from '../../api/generated';
import { removeCheckpointMutation } from '../../api/generated/@tanstack/react-query.gen';
import { zCheckpointUpdate, zNewCheckpoint } from '../../api/generated/zod.gen';
import { formatDistanceValue, formatDistanceWithUnit } from '../../domain/format';
import { formatNearDistance, formatNearDistanceParts, SMALL_UNITS } from '../../domain/nearDistance';
import {
  isMovableCheckpoint,
  parseDistanceM,
  parseRadiusM,
  suggestCheckpointDistanceM,
} from '../../domain/raceEditing';
import { useUnits } from '../../hooks/useProfile';
import { useRaceMutation } from '../../hooks/useRaceMutation';
import { t } from '../../i18n';
import { formatCheckpointName } from '../../i18n/labels';
import { radius } from '../../theme';
import { ActionButton, FormSheet, FormTextField } from '../common';
import { buildParsedField, splitSaveError } from '../common/formFields';
import { CoursePreview } from './CoursePreview';
import { NumberStepper } from './NumberStepper';

// In kilometers or miles.
const DISTANCE_STEP = 0.05;
const DISTANCE_ERROR_CODES = ['checkpoint_too_close', 'checkpoint_past_finish'];
const RADIUS_ERROR_CODES = ['checkpoint_radius_too_large'];

function buildRadiusField(units: Units): z.ZodType<number, string> {
  const rule = zCheckpointUpdate.shape.radiusM;
  const message = t('raceEditor.checkpoints.radiusInvalid', {
    min: formatNearDistance(Number(rule.minValue), units),
    max: formatNearDistance(Number(rule.maxValue), units),
  });
  return buildParsedField((text) => parseRadiusM(text, units), rule, message);
}

async function saveCheckpoint(
  raceId: string,
  checkpointId: string | undefined,
  body: Required<NewCheckpoint>,
): Promise<RaceDetail> {
  const { data } = await (checkpointId
    ? updateCheckpoint({ path: { race_id: raceId, checkpoint_id: checkpointId }, body })
    : addCheckpoint({ path: { race_id: raceId }, body }));
  return data;
}

interface CheckpointSheetProps {
  race: RaceDetail;
  courseDistanceM: number;
  /** Undefined adds a checkpoint. */
  checkpoint: RaceCheckpoint | undefined;
  onClose: () => void;
}

export function CheckpointSheet({ race, courseDistanceM, checkpoint, onClose }: CheckpointSheetProps): ReactElement {
  const units = useUnits();
  const courseDistance = formatDistanceWithUnit(courseDistanceM, units);
  const isMovable = !checkpoint || isMovableCheckpoint(race, checkpoint);
  // Parsing fills in the server's default radius.
  const initialValues =
    checkpoint ?? zNewCheckpoint.parse({ distanceFromStartM: suggestCheckpointDistanceM(race.checkpoints) });
  const distanceField = buildParsedField(
    (text) => parseDistanceM(text, units, [initialValues.distanceFromStartM]),
    z.number().max(courseDistanceM),
    t('raceEditor.checkpoints.distanceInvalid', { distance: courseDistance }),
  );
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(z.object({ distanceFromStartM: distanceField, radiusM: buildRadiusField(units) })),
    defaultValues: {
      distanceFromStartM: formatDistanceValue(initialValues.distanceFromStartM, units),
      radiusM: formatNearDistanceParts(initialValues.radiusM, units).value,
    },
  });
  const distanceM = distanceField.safeParse(useWatch({ control, name: 'distanceFromStartM' })).data;
  const save = useRaceMutation({
    mutationFn: (body: Required<NewCheckpoint>) => saveCheckpoint(race.id, checkpoint?.id, body),
  });
  const removal = useRaceMutation(removeCheckpointMutation());
  const { fieldError: distanceError, formError: otherError } = splitSaveError(save.error, DISTANCE_ERROR_CODES);
  const { fieldError: radiusError, formError } = splitSaveError(otherError, RADIUS_ERROR_CODES);

  const removeButton = checkpoint && isMovable && (
    <ActionButton
      isCompact
      variant="danger"
      label={t('raceEditor.checkpoints.remove')}
      isBusy={removal.isPending}
      onPress={() =>
        removal.mutate({ path: { race_id: race.id, checkpoint_id: checkpoint.id } }, { onSuccess: onClose })
      }
    />
  );

  return (
    <FormSheet
      title={
        checkpoint
          ? formatCheckpointName(race.checkpoints, checkpoint.order, units)
          : t('raceEditor.checkpoints.newTitle')
      }
      subtitle={
        isMovable
          ? t('raceEditor.checkpoints.movable', { distance: courseDistance })
          : t('raceEditor.checkpoints.fixed')
      }
      hasUnsavedChanges={formState.isDirty}
      isSaving={save.isPending}
      error={removal.error ?? formError}
      secondaryAction={removeButton}
      onSave={handleSubmit((body) => save.mutate(body, { onSuccess: onClose }))}
      onClose={onClose}
    >
      {isMovable && (
        <>
          <CoursePreview
            race={race}
            highlightedDistanceM={distanceM}
            hiddenOrder={checkpoint?.order}
            style={styles.map}
          />
          <NumberStepper
            control={control}
            name="distanceFromStartM"
            label={t('raceEditor.checkpoints.distance')}
            unit={t('raceEditor.checkpoints.distanceUnit', { units })}
            min={DISTANCE_STEP}
            max={Number(formatDistanceValue(courseDistanceM, units)) - DISTANCE_STEP}
            step={DISTANCE_STEP}
            decimalCount={2}
            error={distanceError}
          />
        </>
      )}
      {race.mode === 'live' && (
        <FormTextField
          control={control}
          name="radiusM"
          label={t('raceEditor.checkpoints.radius', { unit: SMALL_UNITS[units].unit })}
          hint={t('raceEditor.checkpoints.radiusHint')}
          error={radiusError}
          selectTextOnFocus
          inputMode="numeric"
          enterKeyHint="done"
        />
      )}
    </FormSheet>
  );
}

const styles = StyleSheet.create({ map: { height: 150, borderRadius: radius.card } });
