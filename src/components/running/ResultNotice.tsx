import type { ReactElement } from 'react';

import type { Units } from '../../api/generated';
import { formatDistanceWithUnit } from '../../domain/format';
import { formatNearDistance } from '../../domain/nearDistance';
import { getRaceOutcome, type SummaryRace } from '../../domain/runSummary';
import { useUnits } from '../../hooks/useProfile';
import { t } from '../../i18n';
import { formatCheckpointName } from '../../i18n/labels';
import { InlineNotice } from '../common';

function describeDnf(race: SummaryRace, units: Units): { title: string; message: string } {
  const { checkpoints, passageTimesS, courseDistanceM, missingDistanceM } = race;
  if (missingDistanceM !== null) {
    return {
      title: t('summary.notices.shortfall', { distance: formatNearDistance(missingDistanceM, units) }),
      message: t('summary.notices.fullDistance', { distance: formatDistanceWithUnit(courseDistanceM, units) }),
    };
  }
  const title = t('summary.notices.finishNotPassed');
  const lastCheckpoint = checkpoints[passageTimesS.length - 1];
  if (!lastCheckpoint) return { title, message: t('summary.notices.noPassage') };
  const message = t('summary.notices.lastCheckpoint', {
    checkpoint: formatCheckpointName(checkpoints, lastCheckpoint.order, units),
    distance: formatNearDistance(courseDistanceM - lastCheckpoint.distanceFromStartM, units),
  });
  return { title, message };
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
  if (outcome === 'dnf') return <InlineNotice tone="warning" icon="flag-outline" {...describeDnf(race, units)} />;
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
