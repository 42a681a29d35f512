import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { useProfile } from '../../hooks/useProfile';
import { useProfileUpdate } from '../../hooks/useProfileUpdate';
import { t } from '../../i18n';
import { NameField } from '../auth/AccountFields';
import { nameSchema } from '../auth/fieldSchemas';
import { FormSheet } from '../common';

const formSchema = z.object({ displayName: nameSchema });

export function EditNameSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { displayName } = useProfile();
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { displayName },
  });
  const update = useProfileUpdate();
  const submitForm = handleSubmit((values) => update.mutate(values, { onSuccess: onClose }));

  return (
    <FormSheet
      title={t('profile.editName.title')}
      hasUnsavedChanges={formState.isDirty}
      isSaving={update.isPending}
      error={update.error}
      onSave={submitForm}
      onClose={onClose}
    >
      <NameField
        autoFocus
        control={control}
        name="displayName"
        returnKeyType="done"
        onSubmitEditing={() => submitForm()}
      />
    </FormSheet>
  );
}
