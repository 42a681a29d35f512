import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { startSignUpMutation } from '../../api/generated/@tanstack/react-query.gen';
import { buildNextKeyProps, EmailField, NameField, NewPasswordField } from '../../components/auth/AccountFields';
import { AuthPage } from '../../components/auth/AuthPage';
import { BusyNotice } from '../../components/auth/BusyNotice';
import { emailSchema, nameSchema, newPasswordSchema } from '../../components/auth/fieldSchemas';
import { ActionButton, ErrorNotice } from '../../components/common';
import { DiscardChangesGuard } from '../../components/common/DiscardChangesGuard';
import { useBusyRetry } from '../../hooks/useBusyRetry';
import { t } from '../../i18n';
import type { StackScreenProps } from '../../navigation/stack';

const formSchema = z.object({ displayName: nameSchema, email: emailSchema, password: newPasswordSchema });

export function CreateAccountScreen({ navigation, route }: StackScreenProps<'CreateAccount'>): ReactElement {
  const { control, formState, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { displayName: '', email: route.params.email, password: '' },
  });
  const signUp = useMutation({ ...startSignUpMutation(), ...useBusyRetry() });

  const submitForm = handleSubmit((body) => {
    if (signUp.isPending) return;
    signUp.mutate({ body }, { onSuccess: (verification) => navigation.navigate('EnterCode', verification) });
  });

  return (
    <AuthPage title={t('auth.createAccount.title')} message={t('auth.createAccount.message')}>
      <NameField control={control} name="displayName" {...buildNextKeyProps(() => setFocus('email'))} />
      <EmailField control={control} name="email" {...buildNextKeyProps(() => setFocus('password'))} />
      <NewPasswordField control={control} name="password" onSubmitEditing={() => submitForm()} />
      <ErrorNotice title={t('auth.createAccount.failed')} error={signUp.error} />
      <BusyNotice mutation={signUp} />
      <ActionButton label={t('auth.createAccount.submit')} isBusy={signUp.isPending} onPress={submitForm} />
      <DiscardChangesGuard hasUnsavedChanges={formState.isDirty} />
    </AuthPage>
  );
}
