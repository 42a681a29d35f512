import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';

import { addGuestMutation } from '../../api/generated/@tanstack/react-query.gen';
import type { RaceWithRoster } from '../../hooks/useRoster';
import { t } from '../../i18n';
import { FormSheet, FormTextField, InlineNotice } from '../common';
import { AthleteFields, isBirthDateError } from '../races/AthleteFields';
import { guestFormSchema, MAX_GUEST_NAME_LENGTH } from './rosterForms';

/** Stays open after a save, to show the new bib and take the next entrant. */
export function AddGuestSheet({ race, entries, onClose }: RaceWithRoster & { onClose: () => void }): ReactElement {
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
      onSave={form.handleSubmit((body) => addition.mutate({ path: { race_id: race.id }, body }))}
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
      {entries.length >= race.effectiveAthleteLimit && (
        <InlineNotice
          tone="warning"
          icon="people-outline"
          title={t('organizer.guest.fullTitle', { limit: race.effectiveAthleteLimit })}
          message={t('organizer.guest.fullMessage')}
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
