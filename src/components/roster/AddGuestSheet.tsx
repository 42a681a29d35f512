import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';

import { addGuestMutation } from '../../api/generated/@tanstack/react-query.gen';
import { t } from '../../i18n';
import { ActionButton, BottomSheet, ErrorNotice, FormTextField, InlineNotice } from '../common';
import { useDiscardPrompt } from '../common/useDiscardPrompt';
import { AthleteFields, isBirthDateError } from '../races/AthleteFields';
import { guestFormSchema, MAX_GUEST_NAME_LENGTH } from './rosterForms';

/** Stays open after a save, to show the new bib and take the next entrant. */
export function AddGuestSheet({ raceId, onClose }: { raceId: string; onClose: () => void }): ReactElement {
  const form = useForm({
    resolver: zodResolver(guestFormSchema),
    defaultValues: { name: '', birthDate: undefined, sex: undefined },
  });
  const addition = useMutation({ ...addGuestMutation(), onSuccess: () => form.reset() });
  const { requestClose, prompt } = useDiscardPrompt(form.formState.isDirty, onClose);

  return (
    <BottomSheet title={t('organizer.guest.add')} subtitle={t('organizer.guest.subtitle')} onClose={requestClose}>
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
      {!isBirthDateError(addition.error) && (
        <ErrorNotice title={t('organizer.guest.addFailed')} error={addition.error} />
      )}
      <ActionButton
        label={t('organizer.guest.submit')}
        isBusy={addition.isPending}
        onPress={form.handleSubmit((body) => addition.mutate({ path: { race_id: raceId }, body }))}
      />
      {prompt}
    </BottomSheet>
  );
}
