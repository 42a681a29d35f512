import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { z } from 'zod';

import { isRetryableError } from '../../api/apiFailure';
import { confirmCode, resetPassword } from '../../api/generated';
import { NewPasswordField } from '../../components/auth/AccountFields';
import { AuthPage } from '../../components/auth/AuthPage';
import { BusyNotice } from '../../components/auth/BusyNotice';
import { codeSchema, newPasswordSchema } from '../../components/auth/fieldSchemas';
import { ResendCodeButton } from '../../components/auth/ResendCodeButton';
import { ActionButton, CodeInput, ErrorNotice } from '../../components/common';
import { DiscardChangesGuard } from '../../components/common/DiscardChangesGuard';
import { useBusyRetry } from '../../hooks/useBusyRetry';
import { useServices } from '../../hooks/useServices';
import { t } from '../../i18n';
import { getErrorText } from '../../i18n/errorText';
import type { StackScreenProps } from '../../navigation/stack';

const CODE_LENGTH = 6;

const signInSchema = z.object({ code: codeSchema, password: z.string() });
const passwordResetSchema = z.object({ code: codeSchema, password: newPasswordSchema });

export function EnterCodeScreen({ route }: StackScreenProps<'EnterCode'>): ReactElement {
  const { verificationId, email, isPasswordReset } = route.params;
  const { session } = useServices();
  const { control, formState, handleSubmit, setFocus, resetField } = useForm({
    resolver: zodResolver(isPasswordReset ? passwordResetSchema : signInSchema),
    defaultValues: { code: '', password: '' },
  });
  const { field: codeField, fieldState: codeState } = useController({ control, name: 'code' });
  const confirmation = useMutation({
    ...useBusyRetry(),
    async mutationFn({ code, password }: z.infer<typeof signInSchema>) {
      const response = isPasswordReset
        ? await resetPassword({ body: { verificationId, code, password } })
        : await confirmCode({ body: { verificationId, code } });
      await session.startSession(response.data);
    },
    onError(error) {
      if (!isRetryableError(error)) resetField('code');
    },
  });
  const isCodeRefused = confirmation.isError && !isRetryableError(confirmation.error);

  const submitForm = handleSubmit((values) => {
    if (!confirmation.isPending) confirmation.mutate(values);
  });

  function changeCode(code: string): void {
    codeField.onChange(code);
    if (confirmation.isError) confirmation.reset();
    if (code.length < CODE_LENGTH) return;
    if (isPasswordReset) setFocus('password');
    else void submitForm();
  }

  function clearCode(): void {
    resetField('code');
    confirmation.reset();
  }

  return (
    <AuthPage title={t('auth.enterCode.title')} message={t('auth.enterCode.message', { email })}>
      <CodeInput
        autoFocus
        label={t('auth.fields.code')}
        length={CODE_LENGTH}
        inputMode="numeric"
        autoComplete="one-time-code"
        value={codeField.value}
        onChangeText={changeCode}
        error={isCodeRefused ? getErrorText(confirmation.error) : codeState.error?.message}
      />
      {isPasswordReset && (
        <NewPasswordField
          control={control}
          name="password"
          label={t('auth.fields.newPassword')}
          onSubmitEditing={() => submitForm()}
        />
      )}
      {!isCodeRefused && <ErrorNotice title={t('auth.enterCode.failed')} error={confirmation.error} />}
      <BusyNotice mutation={confirmation} />
      <ActionButton
        label={t(isPasswordReset ? 'auth.enterCode.submitPassword' : 'auth.enterCode.submit')}
        isBusy={confirmation.isPending}
        onPress={submitForm}
      />
      <ResendCodeButton verificationId={verificationId} onSent={clearCode} />
      <DiscardChangesGuard hasUnsavedChanges={formState.isDirty} />
    </AuthPage>
  );
}
