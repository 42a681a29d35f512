import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { disqualifyAthleteMutation } from '../../api/generated/@tanstack/react-query.gen';
import { t } from '../../i18n';
import { ConfirmationSheet, FormTextField, useDiscardConfirmation } from '../common';
import type { EntrySheetProps } from './entrySheetProps';
import { disqualificationFormSchema, MAX_REASON_LENGTH } from './rosterForms';

export function DisqualifySheet({ raceId, entry: { bib, name }, onSaved, onClose }: EntrySheetProps): ReactElement {
  const form = useForm({ resolver: zodResolver(disqualificationFormSchema), defaultValues: { reason: '' } });
  const disqualification = useMutation({ ...disqualifyAthleteMutation(), onSuccess: onSaved });
  const { requestClose, confirmationSheet } = useDiscardConfirmation(form.formState.isDirty, onClose);
  const submitForm = form.handleSubmit((body) => disqualification.mutate({ path: { race_id: raceId, bib }, body }));

  return (
    <ConfirmationSheet
      icon="ban-outline"
      tone="danger"
      title={t('organizer.entry.disqualifyTitle', { name })}
      message={t('organizer.entry.disqualifyMessage')}
      confirmLabel={t('organizer.entry.disqualifyConfirm')}
      isBusy={disqualification.isPending}
      error={disqualification.error}
      onConfirm={submitForm}
      onClose={requestClose}
    >
      <FormTextField
        control={form.control}
        name="reason"
        label={t('organizer.entry.reason')}
        placeholder={t('organizer.entry.disqualifyPlaceholder')}
        maxLength={MAX_REASON_LENGTH}
        returnKeyType="done"
      />
      {confirmationSheet}
    </ConfirmationSheet>
  );
}
