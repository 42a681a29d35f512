/** The organizer's forms. Each field applies the server's rule and adds a message in the user's words. */

import { z } from 'zod';

import { zDisqualification, zManualTime, zNewGuest } from '../../api/generated/zod.gen';
import { parseDurationS } from '../../domain/parseInput';
import { t } from '../../i18n';
import { buildParsedField, collapseWhitespace } from '../common/formFields';
import { athleteFormSchema } from '../races/AthleteFields';

export const MAX_REASON_LENGTH = zDisqualification.shape.reason.maxLength ?? undefined;
export const MAX_GUEST_NAME_LENGTH = zNewGuest.shape.name.maxLength ?? undefined;

export const disqualificationFormSchema = z.object({
  reason: buildParsedField(collapseWhitespace, zDisqualification.shape.reason, t('organizer.entry.reasonInvalid')),
});

export const manualTimeFormSchema = z.object({
  timeS: buildParsedField(parseDurationS, zManualTime.shape.timeS, t('organizer.entry.timeInvalid')),
  reason: buildParsedField(collapseWhitespace, zManualTime.shape.reason, t('organizer.entry.reasonInvalid')),
});

export const guestFormSchema = athleteFormSchema.extend({
  name: buildParsedField(collapseWhitespace, zNewGuest.shape.name, t('organizer.guest.nameInvalid')),
});
