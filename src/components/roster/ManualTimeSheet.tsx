import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { setManualTimeMutation } from '../../api/generated/@tanstack/react-query.gen';
import { formatElapsedTime, joinDetails } from '../../domain/format';
import { t } from '../../i18n';
import { FormSheet, FormTextField } from '../common';
import { splitSaveError } from '../common/formFields';
import type { EntrySheetProps } from './entrySheetProps';
import { manualTimeFormSchema, MAX_REASON_LENGTH } from './rosterForms';

export function ManualTimeSheet({ raceId, entry, onSaved, onClose }: EntrySheetProps): ReactElement {
  const { bib, manualTimeReason, raceTimeS } = entry;
  const form = useForm({
    resolver: zodResolver(manualTimeFormSchema),
    defaultValues: {
      timeS: manualTimeReason && raceTimeS ? formatElapsedTime(raceTimeS) : '',
      reason: manualTimeReason ?? (entry.isGuest ? t('organizer.roster.noPhone') : ''),
    },
  });
  const save = useMutation({ ...setManualTimeMutation(), onSuccess: onSaved });
  const submitForm = form.handleSubmit(
    (body) => save.mutate({ path: { race_id: raceId, bib }, body }),
    () => save.reset(),
  );
  const { fieldError, formError } = splitSaveError(save.error, ['manual_time_too_fast']);

  return (
    <FormSheet
      title={t('organizer.entry.enterTime')}
      subtitle={joinDetails(t('common.bib', { bib }), entry.name)}
      hasUnsavedChanges={form.formState.isDirty}
      isSaving={save.isPending}
      error={formError}
      onSave={submitForm}
      onClose={onClose}
    >
      <FormTextField
        autoFocus
        control={form.control}
        name="timeS"
        label={t('organizer.entry.timeLabel')}
        hint={t('organizer.entry.timeHint')}
        error={fieldError}
        // No numeric keypad has a colon. Android does not know this type, and shows its full keyboard.
        keyboardType="numbers-and-punctuation"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('reason')}
      />
      <FormTextField
        control={form.control}
        name="reason"
        label={t('organizer.entry.reason')}
        hint={t('organizer.entry.timeReasonHint')}
        placeholder={t('organizer.entry.timeReasonPlaceholder')}
        maxLength={MAX_REASON_LENGTH}
        returnKeyType="done"
        onSubmitEditing={() => submitForm()}
      />
    </FormSheet>
  );
}
