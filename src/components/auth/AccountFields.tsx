/** Form fields with the keyboard and autofill hints of their content. */

import { type ComponentProps, type ReactElement, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import type { TextInputProps } from 'react-native';

import { t } from '../../i18n';
import { FormTextField, IconButton } from '../common';
import { PASSWORD_LIMITS } from './fieldSchemas';

type AccountFieldProps<Values extends FieldValues> = Omit<
  ComponentProps<typeof FormTextField<Values, Values>>,
  'label'
> & { label?: string };

/** Makes the return key move to the next field while the keyboard stays open. */
export function buildNextKeyProps(focusNextField: () => void): TextInputProps {
  return { returnKeyType: 'next', submitBehavior: 'submit', onSubmitEditing: focusNextField };
}

export function NameField<Values extends FieldValues>(props: AccountFieldProps<Values>): ReactElement {
  return (
    <FormTextField
      label={t('auth.fields.name')}
      hint={t('auth.fields.nameHint')}
      autoCapitalize="words"
      autoComplete="name"
      autoCorrect={false}
      {...props}
    />
  );
}

export function EmailField<Values extends FieldValues>(props: AccountFieldProps<Values>): ReactElement {
  return (
    <FormTextField
      label={t('auth.fields.email')}
      placeholder={t('auth.fields.emailPlaceholder')}
      inputMode="email"
      autoCapitalize="none"
      autoComplete="email"
      // iOS offers saved passwords for a username field only.
      textContentType="username"
      autoCorrect={false}
      {...props}
    />
  );
}

export function PasswordField<Values extends FieldValues>(props: AccountFieldProps<Values>): ReactElement {
  const [isVisible, setIsVisible] = useState(false);
  return (
    <FormTextField
      label={t('auth.fields.password')}
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoComplete="current-password"
      autoCorrect={false}
      returnKeyType="go"
      trailing={
        <IconButton
          icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
          iconSize={20}
          color="textMuted"
          label={t(isVisible ? 'auth.fields.hidePassword' : 'auth.fields.showPassword')}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...props}
    />
  );
}

export function NewPasswordField<Values extends FieldValues>(props: AccountFieldProps<Values>): ReactElement {
  return (
    <PasswordField autoComplete="new-password" hint={t('auth.fields.newPasswordHint', PASSWORD_LIMITS)} {...props} />
  );
}
