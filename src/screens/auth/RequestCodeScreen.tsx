import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { requestCodeMutation } from '../../api/generated/@tanstack/react-query.gen';
import { zCodeRequest } from '../../api/generated/zod.gen';
import { EmailField } from '../../components/auth/AccountFields';
import { AuthPage } from '../../components/auth/AuthPage';
import { emailSchema } from '../../components/auth/fieldSchemas';
import { ActionButton, ErrorNotice, SegmentedControl } from '../../components/common';
import { t } from '../../i18n';
import type { StackScreenProps } from '../../navigation/stack';

const formSchema = z.object({ email: emailSchema });
const PURPOSE_OPTIONS = zCodeRequest.shape.purpose.options.map((value) => ({
  value,
  label: t(`auth.requestCode.${value}.option`),
}));

export function RequestCodeScreen({ navigation, route }: StackScreenProps<'RequestCode'>): ReactElement {
  const { email, purpose } = route.params;
  const { control, handleSubmit } = useForm({ resolver: zodResolver(formSchema), defaultValues: { email } });
  const request = useMutation(requestCodeMutation());

  const submitForm = handleSubmit((values) => {
    if (request.isPending) return;
    const isPasswordReset = purpose === 'password_reset';
    request.mutate(
      { body: { ...values, purpose } },
      { onSuccess: (verification) => navigation.navigate('EnterCode', { ...verification, isPasswordReset }) },
    );
  });

  return (
    <AuthPage title={t(`auth.requestCode.${purpose}.title`)} message={t(`auth.requestCode.${purpose}.message`)}>
      <SegmentedControl
        label={t('auth.requestCode.purpose')}
        options={PURPOSE_OPTIONS}
        value={purpose}
        onChange={(value) => navigation.setParams({ purpose: value })}
      />
      <EmailField
        control={control}
        name="email"
        autoFocus={!email}
        returnKeyType="send"
        onSubmitEditing={() => submitForm()}
      />
      <ErrorNotice title={t('auth.requestCode.failed')} error={request.error} />
      <ActionButton label={t('auth.requestCode.submit')} isBusy={request.isPending} onPress={submitForm} />
    </AuthPage>
  );
}
