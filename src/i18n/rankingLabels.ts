/** Ranking wording that the app and the public page share. */
import type { RankingRow, Units } from '../api/generated';
import { formatElapsedTime } from '../domain/format';
import { t } from '.';
import { type CheckpointDistance, formatCheckpointName, formatOrdinal, formatSpokenDuration } from './labels';

export function formatGap(gapS: number): string {
  return `+${formatElapsedTime(gapS)}`;
}

export function formatDataAge(ageMs: number): string {
  const ageS = Math.floor(ageMs / 1000);
  if (ageS < 1) return t('ranking.age.now');
  if (ageS < 60) return t('ranking.age.seconds', { count: ageS });
  if (ageS < 3600) return t('ranking.age.minutes', { count: Math.floor(ageS / 60) });
  return t('ranking.age.hours', { count: Math.floor(ageS / 3600) });
}

export function formatLastCheckpoint(row: RankingRow, checkpoints: CheckpointDistance[], units: Units): string | null {
  return row.lastCheckpointOrder === null ? null : formatCheckpointName(checkpoints, row.lastCheckpointOrder, units);
}

/** Formats "11th, bib 27, Nora Velde, Km 3, 14 minutes 39 seconds", for screen readers. */
export function formatSpokenRow(row: RankingRow, checkpoints: CheckpointDistance[], units: Units): string {
  return [
    row.position === null ? t(`ranking.sections.${row.section}`) : formatOrdinal(row.position),
    t('ranking.spoken.bib', { bib: row.bib }),
    row.name,
    formatLastCheckpoint(row, checkpoints, units),
    row.timeS !== null && formatSpokenDuration(row.timeS),
    row.isManual && t('ranking.spoken.manual'),
    row.positionChange > 0 && t('ranking.spoken.gained', { count: row.positionChange }),
    row.positionChange < 0 && t('ranking.spoken.lost', { count: -row.positionChange }),
  ]
    .filter(Boolean)
    .join(', ');
}
