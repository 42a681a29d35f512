/** Connects typed text to the rules that the server declares, and server refusals to fields. */

import { z } from 'zod';

import { parseApiFailure } from '../../api/apiFailure';
import { parseWholeNumber } from '../../domain/parseInput';
import { t } from '../../i18n';
import { getErrorText } from '../../i18n/errorText';

/** Builds a text field whose value is the result of `parseText`. It fails with `message` unless `rule` accepts that. */
export function buildParsedField<Value>(
  parseText: (text: string) => unknown,
  rule: z.ZodType<Value>,
  message: string,
): z.ZodType<Value, string> {
  return z.string().transform((text, context) => {
    const result = rule.safeParse(parseText(text));
    if (result.success) return result.data;
    context.addIssue({ code: 'custom', message });
    return z.NEVER;
  });
}

export function buildWholeNumberField(rule: z.ZodNumber): z.ZodType<number, string> {
  const message = t('common.wholeNumberInvalid', { min: Number(rule.minValue), max: Number(rule.maxValue) });
  return buildParsedField(parseWholeNumber, rule, message);
}

export function collapseWhitespace(text: string): string {
  return text.trim().replace(/\s+/g, ' ');
}

/** Assigns a failed save to a field when its code is one of `fieldCodes`, and to the whole form otherwise. */
export function splitSaveError(error: unknown, fieldCodes: string[]): { fieldError?: string; formError?: unknown } {
  return fieldCodes.includes(parseApiFailure(error).code) ? { fieldError: getErrorText(error) } : { formError: error };
}
