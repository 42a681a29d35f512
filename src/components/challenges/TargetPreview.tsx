import type { ReactElement } from 'react';

import { zNewChallenge } from '../../api/generated/zod.gen';
import { parseTargetKm } from '../../domain/challengeForm';
import { type ChallengeDates, countChallengeDays } from '../../domain/challenges';
import { METERS_PER_UNIT } from '../../domain/units';
import { useUnits } from '../../hooks/useProfile';
import { t } from '../../i18n';
import { formatRequiredDistance, formatTarget } from '../../i18n/challengeLabels';
import { InlineNotice } from '../common';

/** Shows how the form's input was read. It renders nothing while the target or the dates are invalid. */
export function TargetPreview({ text, dates }: { text: string; dates: ChallengeDates }): ReactElement | null {
  const units = useUnits();
  const targetKm = zNewChallenge.shape.targetKm.safeParse(parseTargetKm(text, units)).data;
  const dayCount = countChallengeDays(dates);
  if (targetKm === undefined || dayCount < 1) return null;

  const distance = formatRequiredDistance((targetKm * METERS_PER_UNIT.km) / dayCount, units);
  return (
    <InlineNotice
      tone="brand"
      icon="flame"
      title={t('challenges.create.summary', { target: formatTarget(targetKm, units), count: dayCount })}
      message={t('challenges.create.summaryMessage', { distance })}
    />
  );
}
