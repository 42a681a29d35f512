import type { ReactElement } from 'react';

import type { Units } from '../../api/generated';
import { formatDistanceWithUnit } from '../../domain/format';
import { formatNearDistance } from '../../domain/nearDistance';
import { calculateShortfallM, getRaceOutcome, type SummaryRace } from '../../domain/runSummary';
import { useUnits } from '../../hooks/useProfile';
import { t } from '../../i18n';
import { formatCheckpointName } from '../../i18n/labels';
import { InlineNotice } from '../common';

function describeShortfall(race: SummaryRace, units: Units): string {
  if (race.mode === 'virtual') {
    return t('summary.notices.virtualShortfall', { distance: formatDistanceWithUnit(race.courseDistanceM, units) });
  }
  if (race.passageTimesS.length === 0) return t('summary.notices.noPassage');
  const checkpoint = formatCheckpointName(race.checkpoints, race.passageTimesS.length - 1, units);
  return t('summary.notices.liveShortfall', { checkpoint });
}

/** Explains why a race run has no position. It renders nothing for a ranked or pending result. */
export function ResultNotice({ race }: { race: SummaryRace }): ReactElement | null {
  const units = useUnits();
  const outcome = getRaceOutcome(race);

  if (outcome === 'pending') return null;
  if (outcome === 'dq') {
    return (
      <InlineNotice tone="danger" icon="ban-outline" title={t('summary.notices.dq')} message={race.dqReason ?? ''} />
    );
  }
  if (outcome === 'dnf') {
    const title = t('summary.notices.shortfall', { distance: formatNearDistance(calculateShortfallM(race), units) });
    return <InlineNotice tone="warning" icon="flag-outline" title={title} message={describeShortfall(race, units)} />;
  }
  if (!race.isCounted) {
    return (
      <InlineNotice
        tone="neutral"
        icon="information-circle-outline"
        title={t('summary.notices.notCounted.title')}
        message={t('summary.notices.notCounted.message')}
      />
    );
  }
  if (outcome === 'finished') return null;
  const reasons = race.reviewFlags.map(({ kind }) => t(`summary.notices.reviewFlags.${kind}`));
  return (
    <InlineNotice
      tone="neutral"
      icon="eye-outline"
      title={t('summary.notices.underReview')}
      message={reasons.join(' ')}
    />
  );
}
