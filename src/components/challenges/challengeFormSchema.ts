import { z } from 'zod';

import type { NewChallenge, Units } from '../../api/generated';
import { zNewChallenge } from '../../api/generated/zod.gen';
import { parseTargetKm } from '../../domain/challengeForm';
import type { ChallengeDates } from '../../domain/challenges';
import { METERS_PER_UNIT } from '../../domain/units';
import { t } from '../../i18n';
import { formatRequiredDistance, formatTarget } from '../../i18n/challengeLabels';
import { buildParsedField, collapseWhitespace } from '../common/formFields';

interface ChallengeFormValues {
  name: string;
  target: string;
  dates: ChallengeDates;
}

export function buildChallengeFormSchema(units: Units, today: string): z.ZodType<NewChallenge, ChallengeFormValues> {
  const { name: nameRule, targetKm: targetRule } = zNewChallenge.shape;
  const targetError = t('challenges.create.targetInvalid', {
    min: formatRequiredDistance(Number(targetRule.minValue) * METERS_PER_UNIT.km, units),
    max: formatTarget(Number(targetRule.maxValue), units),
  });

  return z
    .object({
      name: buildParsedField(collapseWhitespace, nameRule, t('challenges.create.nameRequired')),
      target: buildParsedField((text) => parseTargetKm(text, units), targetRule, targetError),
      dates: zNewChallenge
        .pick({ startDate: true, endDate: true })
        .refine(({ startDate, endDate }) => startDate <= endDate, t('challenges.create.endBeforeStart'))
        .refine(({ endDate }) => today <= endDate, t('challenges.create.endInPast')),
    })
    .transform(({ name, target, dates }) => ({ name, targetKm: target, ...dates }));
}
