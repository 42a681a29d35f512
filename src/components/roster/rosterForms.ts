/** The organizer's forms. Each field applies the server's rule and adds a message in the user's words. */

import { z } from 'zod';

import { zDisqualification, zManualTime, zNewGuest } from '../../api/generated/zod.gen';
import { parseDurationS } from '../../domain/parseInput';
import { t } from '../../i18n';
import { athleteFormSchema } from '../races/AthleteFields';

export const MAX_REASON_LENGTH = zDisqualification.shape.reason.maxLength ?? undefined;
export const MAX_GUEST_NAME_LENGTH = zNewGuest.shape.name.maxLength ?? undefined;

function buildField<Value>(
  parseText: (text: string) => unknown,
  serverRule: z.ZodType<Value>,
  message: string,
): z.ZodType<Value, string> {
  return z
    .string()
    .transform(parseText)
    .pipe(z.custom<Value>((value) => serverRule.safeParse(value).success, message));
}

function trimText(text: string): string {
  return text.trim();
}

export const disqualificationFormSchema = z.object({
  reason: buildField(trimText, zDisqualification.shape.reason, t('organizer.entry.reasonInvalid')),
});

export const manualTimeFormSchema = z.object({
  timeS: buildField(parseDurationS, zManualTime.shape.timeS, t('organizer.entry.timeInvalid')),
  reason: buildField(trimText, zManualTime.shape.reason, t('organizer.entry.reasonInvalid')),
});

export const guestFormSchema = athleteFormSchema.extend({
  name: buildField(trimText, zNewGuest.shape.name, t('organizer.guest.nameInvalid')),
});
