import { parseApiFailure } from '../api/apiFailure';
import { t } from '.';

/** Describes a failed request in the user's words. */
export function getErrorText(error: unknown): string {
  const { code, details } = parseApiFailure(error);
  return getErrorCodeText(code, details);
}

export function getErrorCodeText(code: string, details: Record<string, string | number> = {}): string {
  return t(`errors.${code}`, { defaultValue: t('errors.unknown'), replace: details });
}
