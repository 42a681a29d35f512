import { formatDistanceStrict } from 'date-fns';

import type { RunReviewFlag, Units } from '../api/generated';
import { formatElapsedTime, formatPaceWithUnit } from '../domain/format';
import { formatNearDistance } from '../domain/nearDistance';
import { calculatePaceSPerKm } from '../domain/units';
import { t } from '.';
import { type CheckpointDistance, formatCheckpointName } from './labels';

interface FlagDescription {
  title: string;
  message: string;
}

/** Explains to the organizer why a result is under review. */
export function describeReviewFlag(
  flag: RunReviewFlag,
  checkpoints: CheckpointDistance[],
  units: Units,
): FlagDescription {
  const distanceM = flag.distanceM ?? 0;
  const durationS = flag.durationS ?? 0;
  const figures = {
    distance: formatNearDistance(distanceM, units),
    duration: formatElapsedTime(durationS),
    pace: formatPaceWithUnit(calculatePaceSPerKm(durationS, distanceM), units),
    checkpoint: formatCheckpointName(checkpoints, flag.afterCheckpointIndex ?? 0, units),
  };

  switch (flag.kind) {
    case 'moved_while_paused':
      return { title: t('organizer.review.movedTitle', figures), message: t('organizer.review.movedMessage', figures) };
    case 'short_distance':
      return { title: t('organizer.review.shortTitle', figures), message: t('organizer.review.shortMessage', figures) };
    case 'implausible_pace':
      return { title: t('organizer.review.paceTitle', figures), message: t('organizer.review.paceMessage', figures) };
    case 'mock_location':
      return {
        title: t('organizer.review.mockTitle'),
        message: t('organizer.review.mockMessage', { count: flag.pointCount ?? 0 }),
      };
    case 'late_upload':
      return {
        title: t('organizer.review.lateTitle'),
        message: t('organizer.review.lateMessage', { duration: formatDistanceStrict(0, durationS * 1000) }),
      };
  }
}
