import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { z } from 'zod';

import { parseApiFailure } from '../../api/apiFailure';
import { type CodeRequest, type PasswordSignIn, signInWithPassword } from '../../api/generated';
import { useBusyRetry } from '../../hooks/useBusyRetry';
import { useServices } from '../../hooks/useServices';
import { t } from '../../i18n';
import { MIN_TARGET_SIZE } from '../../theme';
import { ActionButton, AppText, Column, ErrorNotice, Row, TextLink } from '../common';
import { buildNextKeyProps, EmailField, PasswordField } from './AccountFields';
import { BusyNotice } from './BusyNotice';
import { emailSchema, passwordSchema } from './fieldSchemas';
import { PlatformSignInButton } from './PlatformSignInButton';

const formSchema = z.object({ email: emailSchema, password: passwordSchema });

export function SignInForm(): ReactElement {
  const navigation = useNavigation();
  const { session } = useServices();
  const { control, handleSubmit, getValues, setFocus } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { email: '', password: '' },
  });
  const signIn = useMutation({
    ...useBusyRetry(),
    mutationFn: async (body: PasswordSignIn) => session.startSession((await signInWithPassword({ body })).data),
  });
  const isPasswordRefused = parseApiFailure(signIn.error).code === 'invalid_credentials';

  const submitForm = handleSubmit((values) => {
    if (!signIn.isPending) signIn.mutate(values);
  });

  function openCodeRequest(purpose: CodeRequest['purpose']): void {
    navigation.navigate('RequestCode', { email: getValues('email'), purpose });
  }

  return (
    <Column gap={12}>
      <EmailField control={control} name="email" {...buildNextKeyProps(() => setFocus('password'))} />
      <PasswordField
        control={control}
        name="password"
        error={isPasswordRefused ? t('errors.invalid_credentials') : undefined}
        labelAccessory={<TextLink label={t('auth.signIn.requestCode')} onPress={() => openCodeRequest('sign_in')} />}
        onSubmitEditing={() => submitForm()}
      />
      {isPasswordRefused ? (
        <TextLink label={t('auth.signIn.forgotPassword')} onPress={() => openCodeRequest('password_reset')} />
      ) : (
        <ErrorNotice title={t('auth.signIn.failed')} error={signIn.error} />
      )}
      <BusyNotice mutation={signIn} />
      <Column gap={8} style={styles.actions}>
        <ActionButton label={t('auth.signIn.submit')} isBusy={signIn.isPending} onPress={submitForm} />
        <PlatformSignInButton />
        <Row gap={6} justify="center" style={styles.signUpRow}>
          <AppText color="textMuted">{t('auth.signIn.newHere')}</AppText>
          <TextLink
            variant="bodyStrong"
            label={t('auth.signIn.createAccount')}
            onPress={() => navigation.navigate('CreateAccount', { email: getValues('email') })}
          />
        </Row>
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  actions: { marginTop: 4 },
  signUpRow: { minHeight: MIN_TARGET_SIZE, flexWrap: 'wrap', alignContent: 'center' },
});
