/** The server's rule for each account field, with its message in the user's words. */

import { z } from 'zod';

import { zCodeConfirmation, zPasswordSignIn, zSignUp } from '../../api/generated/zod.gen';
import { t } from '../../i18n';

const { displayName, email, password } = zSignUp.shape;

export const PASSWORD_LIMITS = { minLength: Number(password.minLength), maxLength: Number(password.maxLength) };

function buildFieldSchema(rule: z.ZodType, message: string): z.ZodString {
  return z.string().refine((value) => rule.safeParse(value).success, message);
}

const trimmedText = z.string().trim();

export const nameSchema = trimmedText.pipe(
  buildFieldSchema(displayName, t('auth.fields.nameInvalid', { maxLength: Number(displayName.maxLength) })),
);
export const emailSchema = trimmedText.pipe(buildFieldSchema(email, t('auth.fields.emailInvalid')));
export const passwordSchema = buildFieldSchema(zPasswordSignIn.shape.password, t('auth.fields.passwordMissing'));
export const newPasswordSchema = buildFieldSchema(password, t('auth.fields.newPasswordInvalid', PASSWORD_LIMITS));
export const codeSchema = buildFieldSchema(zCodeConfirmation.shape.code, t('auth.fields.codeInvalid'));
