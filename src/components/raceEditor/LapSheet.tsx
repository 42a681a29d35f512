import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';

import { setLapCountMutation } from '../../api/generated/@tanstack/react-query.gen';
import { zCourseLaps } from '../../api/generated/zod.gen';
import { formatDistanceWithUnit } from '../../domain/format';
import { parseWholeNumber } from '../../domain/parseInput';
import { useUnits } from '../../hooks/useProfile';
import { useRaceMutation } from '../../hooks/useRaceMutation';
import { t } from '../../i18n';
import { AppText, FormSheet, ListCard, ListRow } from '../common';
import { buildWholeNumberField, splitSaveError } from '../common/formFields';
import { NumberStepper } from './NumberStepper';

const lapCountRule = zCourseLaps.shape.lapCount;
const lapSchema = z.object({ lapCount: buildWholeNumberField(lapCountRule) });

interface LapSheetProps {
  raceId: string;
  savedLapCount: number;
  courseDistanceM: number;
  onClose: () => void;
}

export function LapSheet({ raceId, savedLapCount, courseDistanceM, onClose }: LapSheetProps): ReactElement {
  const units = useUnits();
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(lapSchema),
    defaultValues: { lapCount: String(savedLapCount) },
  });
  const save = useRaceMutation(setLapCountMutation());
  const { fieldError, formError } = splitSaveError(save.error, ['course_too_long']);
  const lapCount = parseWholeNumber(useWatch({ control, name: 'lapCount' })) ?? 0;
  const lapDistanceM = courseDistanceM / savedLapCount;

  return (
    <FormSheet
      title={t('raceEditor.laps.title')}
      subtitle={t('raceEditor.laps.loop', { distance: formatDistanceWithUnit(lapDistanceM, units) })}
      saveHint={t('raceEditor.checkpoints.resetHint')}
      hasUnsavedChanges={formState.isDirty}
      isSaving={save.isPending}
      error={formError}
      onSave={handleSubmit((body) => save.mutate({ path: { race_id: raceId }, body }, { onSuccess: onClose }))}
      onClose={onClose}
    >
      <NumberStepper
        control={control}
        name="lapCount"
        label={t('raceEditor.laps.field')}
        unit={t('raceEditor.laps.unit', { count: lapCount })}
        min={Number(lapCountRule.minValue)}
        max={Number(lapCountRule.maxValue)}
        error={fieldError}
      />
      <ListCard>
        <ListRow
          title={t('raceEditor.laps.total')}
          trailing={<AppText variant="metricSm">{formatDistanceWithUnit(lapDistanceM * lapCount, units)}</AppText>}
        />
      </ListCard>
    </FormSheet>
  );
}
