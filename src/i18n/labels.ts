/** Wording that several features share. */

import type { RunRace, Units } from '../api/generated';
import { formatDistanceValue } from '../domain/format';
import { t } from '.';

export interface CheckpointDistance {
  distanceFromStartM: number;
}

/** Formats "Km 3", "Km 2.5" or "Mi 1.86". */
export function formatDistanceMark(distanceM: number, units: Units): string {
  return t(`common.checkpoint.${units}`, { distance: Number(formatDistanceValue(distanceM, units)) });
}

export function formatCheckpointName(checkpoints: CheckpointDistance[], order: number, units: Units): string {
  const checkpoint = checkpoints[order];
  if (order === 0) return t('common.checkpoint.start');
  if (!checkpoint || order === checkpoints.length - 1) return t('common.checkpoint.finish');
  return formatDistanceMark(checkpoint.distanceFromStartM, units);
}

export function formatOrdinal(position: number): string {
  return t('common.position', { count: position, ordinal: true });
}

/** Formats "11th of 40". Returns null for a result without a position. */
export function formatStanding({ position, athleteCount }: Pick<RunRace, 'position' | 'athleteCount'>): string | null {
  if (position === null || athleteCount === null) return null;
  return t('summary.card.position', { position: formatOrdinal(position), count: athleteCount });
}

/** Formats "14 minutes 39 seconds", for speech and screen readers. */
export function formatSpokenDuration(durationS: number): string {
  const hours = Math.floor(durationS / 3600);
  const minutes = Math.floor(durationS / 60) % 60;
  const seconds = Math.floor(durationS) % 60;
  return [
    hours > 0 && t('common.hours', { count: hours }),
    minutes > 0 && t('common.minutes', { count: minutes }),
    (seconds > 0 || durationS < 60) && t('common.seconds', { count: seconds }),
  ]
    .filter(Boolean)
    .join(' ');
}
