import { zodResolver } from '@hookform/resolvers/zod';
import { nextSaturday } from 'date-fns';
import { getCalendars } from 'expo-localization';
import { type ReactElement, useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { z } from 'zod';

import { createRace, type RaceDetail, type RaceMode, updateRace } from '../../api/generated';
import { zRaceBasics } from '../../api/generated/zod.gen';
import { formatDateTime, getForeignTimeZoneName } from '../../domain/dates';
import { getCourseLockReason } from '../../domain/raceEditing';
import { changeDate, createDefaultSchedule, type RaceSchedule, readSchedule } from '../../domain/raceSchedule';
import { useRaceMutation } from '../../hooks/useRaceMutation';
import { useServices } from '../../hooks/useServices';
import { t } from '../../i18n';
import { space } from '../../theme';
import { ActionButton, AppText, Column, ErrorNotice, FormTextField } from '../common';
import { buildParsedField, collapseWhitespace, splitSaveError } from '../common/formFields';
import { LockNotice } from './LockNotice';
import { ModeCards } from './ModeCards';
import { ScheduleFields } from './ScheduleFields';
import { StepLayout } from './StepLayout';

const WINDOW_ERROR_CODES = ['window_in_past', 'window_empty', 'window_too_long'];

const detailsSchema = z.object({
  name: buildParsedField(collapseWhitespace, zRaceBasics.shape.name, t('raceEditor.details.nameRequired')),
  mode: zRaceBasics.shape.mode,
  schedule: zRaceBasics.pick({ date: true, startTime: true, endDate: true, endTime: true }),
});

type Details = z.output<typeof detailsSchema>;

function buildInitialDetails(race: RaceDetail | undefined, nowMs: number): Details {
  if (race) return { name: race.name, mode: race.mode, schedule: readSchedule(race) };
  const date = formatDateTime(nextSaturday(nowMs), 'iso');
  return { name: '', mode: 'live', schedule: createDefaultSchedule('live', date) };
}

async function saveDetails(race: RaceDetail | undefined, { name, mode, schedule }: Details): Promise<RaceDetail> {
  // A race keeps its time zone when the organizer edits it from another one.
  const body = { name, mode, ...schedule, timeZone: race?.timeZone ?? getCalendars()[0].timeZone ?? 'UTC' };
  const { data } = await (race ? updateRace({ path: { race_id: race.id }, body }) : createRace({ body }));
  return data;
}

interface DetailsStepProps {
  /** Undefined for a new race. */
  race: RaceDetail | undefined;
  onSaved: (race: RaceDetail) => void;
}

export function DetailsStep({ race, onSaved }: DetailsStepProps): ReactElement {
  const { clock } = useServices().adapters;
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(detailsSchema),
    defaultValues: buildInitialDetails(race, clock.getTimeMs()),
  });
  const { value: mode, onChange: setMode } = useController({ control, name: 'mode' }).field;
  const { value: schedule, onChange: setSchedule } = useController({ control, name: 'schedule' }).field;
  // Switching back to a mode restores the window that it had.
  const [otherModeSchedule, setOtherModeSchedule] = useState<RaceSchedule | null>(null);
  const save = useRaceMutation({ mutationFn: (details: Details) => saveDetails(race, details) });
  const { fieldError, formError } = splitSaveError(save.error, WINDOW_ERROR_CODES);
  const lockReason = race ? getCourseLockReason(race) : null;

  function changeSchedule(newSchedule: RaceSchedule): void {
    if (save.isError) save.reset();
    setSchedule(newSchedule);
  }

  function changeMode(newMode: RaceMode): void {
    if (newMode === mode) return;
    setMode(newMode);
    setOtherModeSchedule(schedule);
    changeSchedule(
      otherModeSchedule ? changeDate(otherModeSchedule, schedule.date) : createDefaultSchedule(newMode, schedule.date),
    );
  }

  const submitDetails = handleSubmit((details) => {
    // The keyboard would cover a refusal of the window.
    Keyboard.dismiss();
    save.mutate(details, { onSuccess: onSaved });
  });

  const footer = (
    <>
      <ErrorNotice title={t('common.saveFailed')} error={formError} />
      <ActionButton
        label={t('raceEditor.details.next')}
        isBusy={formState.isSubmitting || save.isPending}
        onPress={submitDetails}
      />
    </>
  );

  return (
    <StepLayout step="details" race={race} hasUnsavedChanges={formState.isDirty} footer={footer}>
      <Column gap={space.sectionGap}>
        <AppText role="heading" variant="title">
          {t('raceEditor.details.title')}
        </AppText>
        <FormTextField
          control={control}
          name="name"
          label={t('raceEditor.details.name')}
          placeholder={t('raceEditor.details.namePlaceholder')}
          maxLength={Number(zRaceBasics.shape.name.maxLength)}
          autoCapitalize="words"
          autoComplete="off"
          enterKeyHint="done"
        />
        {lockReason !== 'closed' && (
          <ScheduleFields
            mode={mode}
            schedule={schedule}
            timeZoneCity={race ? getForeignTimeZoneName(race) : null}
            error={fieldError}
            onChange={changeSchedule}
          />
        )}
        {lockReason === null && <ModeCards value={mode} onChange={changeMode} />}
        {lockReason && <LockNotice reason={lockReason} subject={lockReason === 'closed' ? 'schedule' : 'mode'} />}
      </Column>
    </StepLayout>
  );
}
