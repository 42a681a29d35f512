import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';

import { addGuestMutation } from '../../api/generated/@tanstack/react-query.gen';
import { t } from '../../i18n';
import { FormTextField, InlineNotice } from '../common';
import { FormSheet } from '../raceEditor/FormSheet';
import { AthleteFields, isBirthDateError } from '../races/AthleteFields';
import { guestFormSchema, MAX_GUEST_NAME_LENGTH } from './rosterForms';

/** Stays open after a save, to show the new bib and take the next entrant. */
export function AddGuestSheet({ raceId, onClose }: { raceId: string; onClose: () => void }): ReactElement {
  const form = useForm({
    resolver: zodResolver(guestFormSchema),
    defaultValues: { name: '', birthDate: undefined, sex: undefined },
  });
  const addition = useMutation({ ...addGuestMutation(), onSuccess: () => form.reset() });

  return (
    <FormSheet
      title={t('organizer.guest.add')}
      subtitle={t('organizer.guest.subtitle')}
      hasUnsavedChanges={form.formState.isDirty}
      isSaving={addition.isPending}
      error={isBirthDateError(addition.error) ? null : addition.error}
      onSave={form.handleSubmit((body) => addition.mutate({ path: { race_id: raceId }, body }))}
      onClose={onClose}
    >
      {addition.data && (
        <InlineNotice
          tone="success"
          icon="checkmark-circle"
          title={t('organizer.guest.addedTitle', { name: addition.data.name, bib: addition.data.bib })}
          message={t('organizer.guest.addedMessage')}
        />
      )}
      <FormTextField
        control={form.control}
        name="name"
        label={t('organizer.guest.name')}
        maxLength={MAX_GUEST_NAME_LENGTH}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
      />
      <FormProvider {...form}>
        <AthleteFields requestError={addition.error} />
      </FormProvider>
    </FormSheet>
  );
}
